import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { krwSchema } from '../../common/money.js';
import { transactionKindSchema } from '../../gateways/core-system/core-contract.schema.js';
import { refusalReasonSchema } from '../../gateways/core-system/core-transaction.schema.js';
import { TRANSACTION_STATES } from '../transaction-state.js';
import { SECURITY_STEPS, type Transaction } from '../transaction.entity.js';

export const transactionSchema = z.object({
  id: z.string(),
  contractId: z.string(),
  paymentAccountId: z.string().nullable(),
  kind: transactionKindSchema,
  amountKrw: krwSchema,
  feeKrw: krwSchema,
  dueDate: z.iso.date().nullable(),
  state: z.enum(TRANSACTION_STATES),
  securityStep: z.enum(SECURITY_STEPS),
  receiptNo: z.string().nullable(),
  balanceAfterKrw: krwSchema.nullable(),
  failureReason: refusalReasonSchema.nullable(),
  at: z.iso.datetime(),
});

export class TransactionDto extends createZodDto(transactionSchema) {}

export class TransactionListDto extends createZodDto(z.object({ items: z.array(transactionSchema) })) {}

export function mapToTransactionDto(transaction: Transaction): TransactionDto {
  return { ...transaction, at: transaction.at.toISOString() };
}
