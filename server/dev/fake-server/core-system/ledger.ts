import Big from 'big.js';
import { addToDate, getCurrentYear, getToday } from '../../../src/common/dates.js';
import type { CoreContract, CoreHistoryEntry } from '../../../src/gateways/core-system/core-contract.schema.js';
import type { TransactionOutcome } from '../../../src/gateways/core-system/core-transaction.schema.js';
import { formatReceiptNo } from '../../fixtures/history.js';
import type { FakeState } from '../state.js';
import { type Payment, quotePayment } from './pricing.js';

interface Confirmation {
  transactionId: string;
  feeKrw: string;
}

export function executePayment(
  state: FakeState,
  payment: Payment,
  { transactionId, feeKrw }: Confirmation,
): TransactionOutcome {
  const { contract, history, account, kind, amountKrw } = payment;
  const quote = quotePayment(payment);
  if (quote.result === 'refused') {
    return quote;
  }
  if (quote.feeKrw !== feeKrw) {
    return { result: 'refused', reason: 'FEE_CHANGED' };
  }
  const debitKrw = kind === 'redeem' ? new Big(quote.totalKrw).neg() : new Big(quote.totalKrw);
  if (debitKrw.gt(account.balanceKrw)) {
    return { result: 'refused', reason: 'INSUFFICIENT_FUNDS' };
  }

  account.balanceKrw = new Big(account.balanceKrw).minus(debitKrw).toFixed();
  updateContract(payment, quote.balanceAfterKrw);
  const receiptNo = issueReceipt(state, history, { transactionId, kind, amountKrw, feeKrw });
  return { result: 'done', receiptNo, balanceAfterKrw: quote.balanceAfterKrw, contract: structuredClone(contract) };
}

/** Adds `entry` to `history` and returns its receipt number. */
export function issueReceipt(
  state: FakeState,
  history: CoreHistoryEntry[],
  entry: Omit<CoreHistoryEntry, 'receiptNo' | 'at'>,
): string {
  state.receiptCount += 1;
  const receiptNo = formatReceiptNo(getToday(), state.receiptCount);
  history.unshift({ ...entry, receiptNo, at: new Date().toISOString() });
  return receiptNo;
}

function updateContract({ contract, kind, amountKrw }: Payment, balanceAfterKrw: string): void {
  const principalKrw = new Big(contract.principalKrw);
  if (kind === 'redeem') {
    contract.principalKrw = principalKrw.times(balanceAfterKrw).div(contract.balanceKrw).toFixed(0);
  } else if (kind !== 'repayment') {
    contract.principalKrw = principalKrw.plus(amountKrw).toFixed();
  }
  contract.balanceKrw = balanceAfterKrw;
  contract.version += 1;

  if (kind === 'premium') {
    applyPremium(contract);
  } else if (kind === 'repayment') {
    applyRepayment(contract, amountKrw);
  } else if (kind === 'contribution') {
    applyContribution(contract, amountKrw);
  }
}

function applyPremium(contract: CoreContract): void {
  contract.terms.paidInstallmentCount = (contract.terms.paidInstallmentCount ?? 0) + 1;
  if (contract.terms.paidInstallmentCount === contract.terms.totalInstallmentCount) {
    clearInstallment(contract);
  } else {
    advanceDueDate(contract);
  }
}

function applyRepayment(contract: CoreContract, amountKrw: string): void {
  if (contract.balanceKrw === '0') {
    contract.status = 'closed';
    clearInstallment(contract);
    return;
  }
  const installmentKrw = new Big(contract.nextDueAmount ?? 0);
  if (installmentKrw.lte(amountKrw)) {
    advanceDueDate(contract);
  }
  if (installmentKrw.gt(contract.balanceKrw)) {
    contract.nextDueAmount = contract.balanceKrw;
  }
}

function applyContribution({ terms }: CoreContract, amountKrw: string): void {
  const year = getCurrentYear();
  const previousKrw = terms.yearlyContribution?.year === year ? terms.yearlyContribution.amountKrw : '0';
  terms.yearlyContribution = { year, amountKrw: new Big(previousKrw).plus(amountKrw).toFixed() };
}

function advanceDueDate(contract: CoreContract): void {
  contract.nextDueDate &&= addToDate(contract.nextDueDate, { months: 1 });
}

function clearInstallment(contract: CoreContract): void {
  contract.nextDueDate = null;
  contract.nextDueAmount = null;
}
