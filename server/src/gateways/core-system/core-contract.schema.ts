import { z } from 'zod';
import { krwSchema } from '../../common/money.js';

export const contractTypeSchema = z.enum(['insurance', 'pension', 'loan', 'fund', 'trust']);
export const contractStatusSchema = z.enum(['active', 'lapsed', 'matured', 'closed']);
export const transactionKindSchema = z.enum(['premium', 'repayment', 'contribution', 'buy', 'redeem', 'payout']);

const percentageSchema = z.string().regex(/^-?\d{1,4}(\.\d{1,4})?$/);

/** A contract has only the terms that apply to its type. */
export const contractTermsSchema = z.object({
  startDate: z.iso.date(),
  maturityDate: z.iso.date().optional(),
  /** The last covered day of a policy that lapsed or was closed early. */
  coverageEndDate: z.iso.date().optional(),
  paidInstallmentCount: z.int().nonnegative().optional(),
  totalInstallmentCount: z.int().positive().optional(),
  interestRatePct: percentageSchema.optional(),
  prepaymentFeeRatePct: percentageSchema.optional(),
  returnRatePct: percentageSchema.optional(),
  annualFeeRatePct: percentageSchema.optional(),
  riskLevel: z.enum(['low', 'moderate', 'high']).optional(),
  yearlyContribution: z.object({ year: z.int(), amountKrw: krwSchema }).optional(),
});

export const benefitSchema = z.object({
  kind: z.enum(['death', 'medical_expense', 'cancer', 'accident', 'other']),
  name: z.string(),
  nameEn: z.string(),
  coverageKrw: krwSchema,
  /** The part of the coverage that is used up; absent when none is. */
  paidKrw: krwSchema.optional(),
});

export const coreContractSchema = z.object({
  contractNo: z.string().min(1),
  /** Increases with every change to the contract. */
  version: z.int().nonnegative(),
  type: contractTypeSchema,
  status: contractStatusSchema,
  productName: z.string(),
  productNameEn: z.string(),
  principalKrw: krwSchema,
  balanceKrw: krwSchema,
  coverageKrw: krwSchema.nullable(),
  nextDueDate: z.iso.date().nullable(),
  nextDueAmount: krwSchema.nullable(),
  terms: contractTermsSchema,
  benefits: z.array(benefitSchema),
});

export const coreHistoryEntrySchema = z.object({
  /** The id under which this API submitted the transaction; null for other channels. */
  transactionId: z.uuid().nullable(),
  receiptNo: z.string().min(1),
  kind: transactionKindSchema,
  amountKrw: krwSchema,
  feeKrw: krwSchema,
  at: z.iso.datetime({ offset: true }),
});

export type ContractType = z.output<typeof contractTypeSchema>;
export type ContractStatus = z.output<typeof contractStatusSchema>;
export type TransactionKind = z.output<typeof transactionKindSchema>;
export type ContractTerms = z.output<typeof contractTermsSchema>;
export type Benefit = z.output<typeof benefitSchema>;
export type CoreContract = z.output<typeof coreContractSchema>;
export type CoreHistoryEntry = z.output<typeof coreHistoryEntrySchema>;
