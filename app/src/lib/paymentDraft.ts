import type { Contract, Payment, PaymentKind } from '../api/types';

/** A payment before its account is chosen. */
export type PaymentDraft = Omit<Payment, 'paymentAccountId'>;

/** A premium ignores `amountKrw`: it is the installment due, fixed here so that a later sync cannot change it. */
export function createPaymentDraft(contract: Contract, kind: PaymentKind, amountKrw = '0'): PaymentDraft {
  if (kind === 'premium' && contract.nextDueAmount && contract.nextDueDate) {
    return { contractId: contract.id, kind, amountKrw: contract.nextDueAmount, dueDate: contract.nextDueDate };
  }
  return { contractId: contract.id, kind, amountKrw };
}
