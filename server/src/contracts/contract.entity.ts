import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { KRW_COLUMN } from '../database/columns.js';
import {
  type Benefit,
  type ContractStatus,
  contractStatusSchema,
  type ContractTerms,
  type ContractType,
  contractTypeSchema,
} from '../gateways/core-system/core-contract.schema.js';
import { User } from '../users/user.entity.js';

/** A copy of the core system's contract, from which reads are served. */
@Entity('contracts')
@Index('contracts_search', { synchronize: false })
@Index('contracts_short_search', { synchronize: false })
@Unique(['userId', 'contractNo'])
export class Contract {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('text')
  contractNo: string;

  @Column('bigint')
  coreVersion: string;

  @Column('enum', { enum: contractTypeSchema.options })
  type: ContractType;

  @Column('enum', { enum: contractStatusSchema.options })
  status: ContractStatus;

  @Column('text')
  productName: string;

  @Column('text')
  productNameEn: string;

  /** The amount borrowed for a loan; the amount paid in for other types. */
  @Column(KRW_COLUMN)
  principalKrw: string;

  /** The surrender value for insurance, the debt for a loan, the current value for other types. */
  @Column(KRW_COLUMN)
  balanceKrw: string;

  @Column({ ...KRW_COLUMN, nullable: true })
  coverageKrw: string | null;

  @Column('date', { nullable: true })
  nextDueDate: string | null;

  @Column({ ...KRW_COLUMN, nullable: true })
  nextDueAmount: string | null;

  @Column('jsonb')
  terms: ContractTerms;

  @Column('jsonb')
  benefits: Benefit[];

  /** The member has requested a data deletion, and the law requires this record to be kept. */
  @Column('boolean', { default: false })
  isRetained: boolean;
}
