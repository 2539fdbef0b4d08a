import { Column, Entity, JoinColumn, OneToOne, PrimaryColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { User } from '../users/user.entity.js';

/** Exists after a member's first successful sync, which separates "no contracts" from "not loaded". */
@Entity('contract_sync_states')
export class ContractSyncState {
  @PrimaryColumn('uuid')
  userId: string;

  @OneToOne(() => User)
  @JoinColumn()
  user: User;

  @Column(INSTANT_COLUMN)
  syncedAt: Date;
}
