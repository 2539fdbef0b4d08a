import { Column, Entity, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { User } from '../users/user.entity.js';

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** A phone or browser on which the member has signed in. */
@Entity('devices')
@Unique(['userId', 'deviceId'])
export class Device {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  /** Reported by the client. It labels the device; only the token authenticates it. */
  @Column('text')
  deviceId: string;

  @Column('text')
  deviceName: string;

  @Column('enum', { enum: PLATFORMS })
  platform: Platform;

  /** Null on a device that only signed in by certificate, where the PIN cannot sign in. */
  @Column('text', { unique: true, nullable: true })
  tokenHash: string | null;

  @Column(INSTANT_COLUMN)
  registeredAt: Date;
}
