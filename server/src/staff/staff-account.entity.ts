import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { STAFF_ROLES, type StaffRole } from '../common/staff-roles.js';
import { INSTANT_COLUMN } from '../database/columns.js';

@Entity('staff_accounts')
export class StaffAccount {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  /** Lowercase. */
  @Column('text', { unique: true })
  email: string;

  @Column('text')
  name: string;

  @Column('enum', { enum: STAFF_ROLES, array: true })
  roles: StaffRole[];

  @Column('boolean', { default: true })
  isActive: boolean;

  /** Null until the setup is complete. */
  @Column('text', { nullable: true })
  passwordHash: string | null;

  @Column('text')
  encryptedTotpSecret: string;

  /** The time step of the last accepted TOTP code. */
  @Column('integer', { default: 0 })
  lastTotpCounter: number;

  @Column('text', { nullable: true, unique: true })
  setupTokenHash: string | null;

  @Column(INSTANT_COLUMN)
  setupExpiresAt: Date;
}
