import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { User } from '../users/user.entity.js';

export const NOTIFICATION_KINDS = [
  'claim_more_info',
  'claim_approved',
  'claim_rejected',
  'claim_paid',
  'claim_payout_refused',
  'irp_approved',
  'irp_rejected',
  'transaction_done',
  'transaction_failed',
  'device_added',
  'device_removed',
  'pin_changed',
  'pin_reset',
  'pin_locked',
  'biometrics_enabled',
  'certificate_registered',
  'certificate_removed',
  'security_device_registered',
  'security_device_suspended',
  'data_deleted',
  'account_closed',
  'account_frozen',
  'account_freeze_lifted',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

@Entity('notifications')
@Index(['userId', 'at'])
@Index('notifications_unread', ['userId'], { where: 'NOT is_read' })
export class Notification {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('enum', { enum: NOTIFICATION_KINDS })
  kind: NotificationKind;

  /** The claim, application or transaction; null for a security change. */
  @Column('uuid', { nullable: true })
  targetId: string | null;

  @Column('boolean', { default: false })
  isRead: boolean;

  @Column(INSTANT_COLUMN)
  at: Date;
}
