import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { Contract } from '../contracts/contract.entity.js';
import { INSTANT_COLUMN, KRW_COLUMN } from '../database/columns.js';
import { type TransactionKind, transactionKindSchema } from '../gateways/core-system/core-contract.schema.js';
import type { RefusalReason } from '../gateways/core-system/core-transaction.schema.js';
import { User } from '../users/user.entity.js';
import { TRANSACTION_STATES, type TransactionState } from './transaction-state.js';

export const SECURITY_STEPS = ['none', 'otp', 'card'] as const;
export type SecurityStep = (typeof SECURITY_STEPS)[number];

@Entity('transactions')
@Unique(['userId', 'idempotencyKey'])
@Unique(['contractId', 'receiptNo'])
@Index(['userId', 'contractId'], { unique: true, where: `state = 'pending' AND kind <> 'payout'` })
@Index(['at'], { where: `state = 'pending' AND kind = 'payout'` })
@Index(['contractId', 'at'])
@Index(['userId', 'at'])
export class Transaction {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('uuid')
  contractId: string;

  @ManyToOne(() => Contract, { nullable: false })
  contract: Contract;

  /** Null, like `paymentAccountId`, on history imported from the core system. */
  @Column('text', { nullable: true })
  idempotencyKey: string | null;

  @Column('uuid', { nullable: true })
  paymentAccountId: string | null;

  /** The claim that a payout pays. */
  @Index({ unique: true, where: `claim_id IS NOT NULL AND state <> 'failed'` })
  @Column('uuid', { nullable: true })
  claimId: string | null;

  @Column('enum', { enum: transactionKindSchema.options })
  kind: TransactionKind;

  @Column(KRW_COLUMN)
  amountKrw: string;

  @Column(KRW_COLUMN)
  feeKrw: string;

  /** The installment that a premium pays. */
  @Column('date', { nullable: true })
  dueDate: string | null;

  @Column('enum', { enum: TRANSACTION_STATES })
  state: TransactionState;

  @Column('enum', { enum: SECURITY_STEPS, default: 'none' })
  securityStep: SecurityStep;

  @Column('text', { nullable: true })
  receiptNo: string | null;

  @Column({ ...KRW_COLUMN, nullable: true })
  balanceAfterKrw: string | null;

  @Column('text', { nullable: true })
  failureReason: RefusalReason | null;

  @Column(INSTANT_COLUMN)
  at: Date;
}
