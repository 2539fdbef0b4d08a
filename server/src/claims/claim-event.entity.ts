import { Column, Entity, ManyToOne, PrimaryColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { CLAIM_STATES, type ClaimState } from './claim-state.js';
import { Claim } from './claim.entity.js';

/** One state change of a claim. */
@Entity('claim_events')
export class ClaimEvent {
  @PrimaryColumn('uuid')
  claimId: string;

  @ManyToOne(() => Claim)
  claim: Claim;

  /** The claim's version after the change. */
  @PrimaryColumn('integer')
  version: number;

  @Column('enum', { enum: CLAIM_STATES })
  state: ClaimState;

  /** The reviewer's message to the member. */
  @Column('text', { nullable: true })
  message: string | null;

  @Column('text', { nullable: true })
  staffName: string | null;

  @Column(INSTANT_COLUMN)
  at: Date;
}
