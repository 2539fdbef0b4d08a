import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { KRW_COLUMN } from '../database/columns.js';
import { User } from '../users/user.entity.js';
import { type Repeat, REPEATS } from './recurrence.js';

/** An item that the member entered. Contract items are not stored: they are derived from the synced contracts. */
@Entity('schedule_items')
export class ScheduleItem {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index()
  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('text')
  title: string;

  @Column('date')
  date: string;

  @Column({ ...KRW_COLUMN, nullable: true })
  amountKrw: string | null;

  @Column('enum', { enum: REPEATS })
  repeat: Repeat;
}
