import { Column, Entity, ManyToOne, PrimaryColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { Session } from '../sessions/session.entity.js';

/** A registration that passed the PIN. It ends with its session, so a PIN reset cancels it. */
@Entity('security_device_registrations')
export class SecurityDeviceRegistration {
  /** Equals the id of its deposit code. */
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid', { unique: true })
  sessionId: string;

  @ManyToOne(() => Session, { nullable: false, onDelete: 'CASCADE' })
  session: Session;

  /** Set when the deposit code is verified. */
  @Column({ ...INSTANT_COLUMN, nullable: true })
  authorizedUntil: Date | null;
}
