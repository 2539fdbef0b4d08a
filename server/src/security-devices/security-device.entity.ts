import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import type { CardChallenge } from '../gateways/core-system/core-security-cards.gateway.js';
import { Device } from '../sessions/device.entity.js';
import { User } from '../users/user.entity.js';

export const SECURITY_DEVICE_KINDS = ['digital_otp', 'security_card'] as const;
export type SecurityDeviceKind = (typeof SECURITY_DEVICE_KINDS)[number];

export const SECURITY_DEVICE_STATUSES = ['active', 'suspended'] as const;
type SecurityDeviceStatus = (typeof SECURITY_DEVICE_STATUSES)[number];

/** A card's row exists before registration and after replacement, so that failures and a suspension outlast both. */
@Entity('security_devices')
@Unique(['userId', 'kind', 'serial'])
@Index(['userId', 'kind'], { unique: true, where: 'registered_at IS NOT NULL' })
export class SecurityDevice {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('enum', { enum: SECURITY_DEVICE_KINDS })
  kind: SecurityDeviceKind;

  @Column('text')
  serial: string;

  @Column('enum', { enum: SECURITY_DEVICE_STATUSES, default: 'active' })
  status: SecurityDeviceStatus;

  @Column('integer', { default: 0 })
  failCount: number;

  /** Null unless this is the member's current device of its kind. */
  @Column({ ...INSTANT_COLUMN, nullable: true })
  registeredAt: Date | null;

  /** The phone that holds an OTP's secret; null for an authenticator app. */
  @Index()
  @Column('uuid', { nullable: true })
  deviceId: string | null;

  @ManyToOne(() => Device, { onDelete: 'CASCADE' })
  device: Device | null;

  @Column('text', { nullable: true })
  encryptedOtpSecret: string | null;

  /** The time step of the last accepted OTP code. */
  @Column('integer', { default: 0 })
  lastOtpCounter: number;

  @Column('integer', { nullable: true })
  cardCodeCount: number | null;

  /** Changes only after a correct answer, so abandoning an attempt never reveals other positions. */
  @Column('jsonb', { nullable: true })
  cardChallenge: CardChallenge | null;
}
