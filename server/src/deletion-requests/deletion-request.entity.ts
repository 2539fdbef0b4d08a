import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { User } from '../users/user.entity.js';

export const DELETION_STATES = ['received', 'done'] as const;

@Entity('deletion_requests')
@Index(['userId', 'requestedAt'])
@Index(['userId'], { unique: true, where: `state = 'received'` })
export class DeletionRequest {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('enum', { enum: DELETION_STATES })
  state: (typeof DELETION_STATES)[number];

  @Column('boolean')
  closesAccount: boolean;

  @Column(INSTANT_COLUMN)
  requestedAt: Date;

  /** When the request was last processed without an error. A waiting closure is processed each minute. */
  @Column({ ...INSTANT_COLUMN, nullable: true })
  checkedAt: Date | null;

  /** Earlier than `doneAt` when the closure had to wait. */
  @Column({ ...INSTANT_COLUMN, nullable: true })
  dataDeletedAt: Date | null;

  @Column({ ...INSTANT_COLUMN, nullable: true })
  doneAt: Date | null;
}
