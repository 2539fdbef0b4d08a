import { z } from 'zod';
import type { ErrorCode } from '../../common/errors/error-code.js';
import { krwSchema } from '../../common/money.js';
import { coreContractSchema, transactionKindSchema } from './core-contract.schema.js';

/** The kinds that a member can request. Only the insurer makes a payout. */
export const paymentKindSchema = transactionKindSchema.exclude(['payout']);

export const refusalReasonSchema = z.enum([
  'INSUFFICIENT_FUNDS',
  'FEE_CHANGED',
  'CONTRACT_NOT_ACTIVE',
  'AMOUNT_EXCEEDS_BALANCE',
  'CONTRIBUTION_LIMIT_EXCEEDED',
  'INSTALLMENT_MISMATCH',
  'TRANSACTION_DECLINED',
] satisfies ErrorCode[]);

// A refusal with an unknown reason is still final; rejecting it would leave the transaction pending.
const refusalSchema = z.object({
  result: z.literal('refused'),
  reason: refusalReasonSchema.catch('TRANSACTION_DECLINED'),
});

const quoteSchema = z.object({
  result: z.literal('quoted'),
  feeKrw: krwSchema,
  totalKrw: krwSchema,
  balanceAfterKrw: krwSchema,
});

const completionSchema = z.object({
  result: z.literal('done'),
  receiptNo: z.string().min(1),
  balanceAfterKrw: krwSchema,
  contract: coreContractSchema,
});

export const quoteOutcomeSchema = z.discriminatedUnion('result', [quoteSchema, refusalSchema]);
export const transactionOutcomeSchema = z.discriminatedUnion('result', [completionSchema, refusalSchema]);
export const transactionStatusSchema = z.discriminatedUnion('result', [
  transactionOutcomeSchema,
  z.object({ result: z.literal('not_received') }),
]);

export type PaymentKind = z.output<typeof paymentKindSchema>;
export type RefusalReason = z.output<typeof refusalReasonSchema>;
export type QuoteOutcome = z.output<typeof quoteOutcomeSchema>;
export type TransactionOutcome = z.output<typeof transactionOutcomeSchema>;
export type TransactionStatus = z.output<typeof transactionStatusSchema>;

export interface CoreQuoteRequest {
  contractNo: string;
  accountId: string;
  kind: PaymentKind;
  amountKrw: string;
  /** The installment that a premium pays; null for other kinds. */
  dueDate: string | null;
}

export interface CoreTransactionRequest extends CoreQuoteRequest {
  /** The fee that the member confirmed. The core system refuses any other with FEE_CHANGED. */
  feeKrw: string;
}

export interface CorePayoutRequest extends Pick<CoreQuoteRequest, 'contractNo' | 'accountId' | 'amountKrw'> {
  benefitName: string;
}
