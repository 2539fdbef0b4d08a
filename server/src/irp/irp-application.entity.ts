import { Column, Entity, Index, JoinColumn, ManyToOne, OneToOne, PrimaryGeneratedColumn } from 'typeorm';
import { Contract } from '../contracts/contract.entity.js';
import { INSTANT_COLUMN, KRW_COLUMN } from '../database/columns.js';
import { StoredFile } from '../files/stored-file.entity.js';
import { PaymentAccount } from '../payment-accounts/payment-account.entity.js';
import { User } from '../users/user.entity.js';
import { IRP_STATES, type IrpState } from './irp-state.js';

/** An application for an individual retirement pension. */
@Entity('irp_applications')
@Index(['userId', 'sequenceNumber'])
@Index(['state', 'dueDate', 'sequenceNumber'])
export class IrpApplication {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('integer', { generated: 'increment' })
  sequenceNumber: number;

  /** Assigned at submission. */
  @Column('text', { nullable: true, unique: true })
  applicationNo: string | null;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('enum', { enum: IRP_STATES })
  state: IrpState;

  /** The number of state changes so far. */
  @Column('integer', { default: 0 })
  version: number;

  /** Null for a self-employed member. */
  @Column('text', { nullable: true })
  employer: string | null;

  @Column('uuid')
  linkedAccountId: string;

  @ManyToOne(() => PaymentAccount, { nullable: false })
  linkedAccount: PaymentAccount;

  @Column(KRW_COLUMN)
  monthlyKrw: string;

  @Column('uuid', { nullable: true })
  idPhotoId: string | null;

  @OneToOne(() => StoredFile, { onDelete: 'SET NULL' })
  @JoinColumn()
  idPhoto: StoredFile | null;

  @Column('date', { nullable: true })
  dueDate: string | null;

  @Column('text', { nullable: true })
  reviewerName: string | null;

  @Column('text', { nullable: true })
  rejectionReason: string | null;

  /** Set once the core system has opened the approved pension. */
  @Column('uuid', { nullable: true })
  contractId: string | null;

  @ManyToOne(() => Contract)
  contract: Contract | null;

  @Column(INSTANT_COLUMN)
  createdAt: Date;

  @Column({ ...INSTANT_COLUMN, nullable: true })
  submittedAt: Date | null;

  @Column({ ...INSTANT_COLUMN, nullable: true })
  decidedAt: Date | null;
}
