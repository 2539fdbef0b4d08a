import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { Contract } from '../contracts/contract.entity.js';
import { INSTANT_COLUMN, KRW_COLUMN } from '../database/columns.js';
import { PaymentAccount } from '../payment-accounts/payment-account.entity.js';
import { StaffAccount } from '../staff/staff-account.entity.js';
import { User } from '../users/user.entity.js';
import { CLAIM_STATES, type ClaimState } from './claim-state.js';
import { TREATMENT_TYPES, type TreatmentType } from './treatment-types.js';

@Entity('claims')
@Index('claims_search', { synchronize: false })
@Index('claims_short_search', { synchronize: false })
@Index(['userId', 'sequenceNumber'])
@Index('claims_due_date', ['dueDate', 'sequenceNumber'])
@Index(['state', 'dueDate', 'sequenceNumber'])
@Index(['dueDate', 'sequenceNumber'], { where: `state IN ('submitted', 'in_review')` })
export class Claim {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('integer', { generated: 'increment' })
  sequenceNumber: number;

  /** Assigned at the first submission. */
  @Column('text', { nullable: true, unique: true })
  claimNo: string | null;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Index()
  @Column('uuid')
  contractId: string;

  @ManyToOne(() => Contract, { nullable: false })
  contract: Contract;

  /** The draft's other selected policies. Submission makes a claim of each and empties the list. */
  @Column('uuid', { array: true, default: '{}' })
  additionalContractIds: string[];

  /** Shared by the claims that one draft became; null for a claim that was filed alone. */
  @Column('uuid', { nullable: true })
  filingId: string | null;

  @Column('enum', { enum: CLAIM_STATES })
  state: ClaimState;

  /** The number of state changes so far. A decision names the version that the reviewer saw. */
  @Column('integer', { default: 0 })
  version: number;

  @Column('date', { nullable: true })
  accidentDate: string | null;

  @Column('enum', { enum: TREATMENT_TYPES, nullable: true })
  treatmentType: TreatmentType | null;

  @Column('text', { default: '' })
  description: string;

  @Column('uuid', { nullable: true })
  payoutAccountId: string | null;

  @ManyToOne(() => PaymentAccount)
  payoutAccount: PaymentAccount | null;

  /** When payment is due, counted from the latest submission. */
  @Column('date', { nullable: true })
  dueDate: string | null;

  @Index({ where: `state IN ('submitted', 'in_review')` })
  @Column('uuid', { nullable: true })
  reviewerId: string | null;

  @ManyToOne(() => StaffAccount)
  reviewer: StaffAccount | null;

  /** The policy's benefit under which the claim was approved. */
  @Column('text', { nullable: true })
  benefitName: string | null;

  @Column({ ...KRW_COLUMN, nullable: true })
  approvedAmountKrw: string | null;

  @Column({ ...KRW_COLUMN, nullable: true })
  paidAmountKrw: string | null;

  /** The core system refused the latest payout, and the member has yet to choose an account for the next. */
  @Index({ where: 'is_payout_refused' })
  @Column('boolean', { default: false })
  isPayoutRefused: boolean;

  @Column(INSTANT_COLUMN)
  createdAt: Date;

  @Column(INSTANT_COLUMN)
  updatedAt: Date;
}
