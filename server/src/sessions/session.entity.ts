import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { User } from '../users/user.entity.js';
import { Device } from './device.entity.js';

/** One sign-in. Deleting the row revokes its access and refresh tokens. */
@Entity('sessions')
export class Session {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index()
  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Index()
  @Column('uuid')
  deviceId: string;

  @ManyToOne(() => Device, { nullable: false, onDelete: 'CASCADE' })
  device: Device;

  /** This refresh token and its direct successors are the only valid ones. */
  @Column('uuid', { nullable: true })
  lastUsedTokenId: string | null;

  @Column(INSTANT_COLUMN)
  expiresAt: Date;
}
