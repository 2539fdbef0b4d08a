import { Column, Entity, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { User } from '../users/user.entity.js';

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** A phone or browser on which the member passed identity verification. */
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

  @Column('text', { unique: true })
  tokenHash: string;

  @Column(INSTANT_COLUMN)
  registeredAt: Date;
}
