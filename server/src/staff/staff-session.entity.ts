import { Column, Entity, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { StaffAccount } from './staff-account.entity.js';

@Entity('staff_sessions')
export class StaffSession {
  @PrimaryColumn('text')
  tokenHash: string;

  @Index()
  @Column('uuid')
  accountId: string;

  @ManyToOne(() => StaffAccount, { nullable: false })
  account: StaffAccount;

  @Column(INSTANT_COLUMN)
  createdAt: Date;

  @Column(INSTANT_COLUMN)
  lastUsedAt: Date;
}
