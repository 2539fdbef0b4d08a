import { Column, Entity, ManyToOne, PrimaryColumn } from 'typeorm';
import { User } from '../users/user.entity.js';

/** A member's net worth at the end of a day. The primary key's index includes the amount, for index-only scans. */
@Entity('net_worth_snapshots')
export class NetWorthSnapshot {
  @PrimaryColumn('uuid')
  userId: string;

  @ManyToOne(() => User)
  user: User;

  @PrimaryColumn('date')
  date: string;

  /** Without a precision, because a sum of converted assets can exceed that of `KRW_COLUMN`. */
  @Column('numeric')
  netWorthKrw: string;
}
