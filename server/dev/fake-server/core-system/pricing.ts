import Big from 'big.js';
import { addToDate, countDaysBetween, getToday } from '../../../src/common/dates.js';
import type { CoreContractWithHistory } from '../../../src/gateways/core-system/core-contracts.gateway.js';
import type {
  CoreQuoteRequest,
  QuoteOutcome,
  RefusalReason,
} from '../../../src/gateways/core-system/core-transaction.schema.js';
import type { FakeAccount } from '../state.js';

const PREPAYMENT_FEE_PERIOD_YEARS = 3;
/** The share of a premium that adds to the surrender value, on policies that have one. */
const SURRENDER_VALUE_SHARE = '0.7';

export interface Payment extends CoreContractWithHistory, Pick<CoreQuoteRequest, 'kind' | 'amountKrw' | 'dueDate'> {
  account: FakeAccount;
}

export function quotePayment(payment: Payment): QuoteOutcome {
  const reason = findRefusalReason(payment);
  if (reason) {
    return { result: 'refused', reason };
  }
  const feeKrw = calculateFee(payment);
  return {
    result: 'quoted',
    feeKrw: feeKrw.toFixed(0),
    totalKrw: feeKrw.plus(payment.amountKrw).toFixed(0),
    balanceAfterKrw: calculateBalanceAfter(payment).toFixed(0),
  };
}

function findRefusalReason(payment: Payment): RefusalReason | null {
  const { contract, kind, amountKrw, dueDate } = payment;
  if (contract.status !== 'active') {
    return 'CONTRACT_NOT_ACTIVE';
  }
  if (kind === 'premium' && (amountKrw !== contract.nextDueAmount || dueDate !== contract.nextDueDate)) {
    return 'INSTALLMENT_MISMATCH';
  }
  return calculateBalanceAfter(payment).lt(0) ? 'AMOUNT_EXCEEDS_BALANCE' : null;
}

/** Only a loan prepayment has a fee: amount × rate × days left ÷ days in the fee period. */
function calculateFee({ contract, kind, amountKrw }: Payment): Big {
  const { startDate, prepaymentFeeRatePct } = contract.terms;
  if (kind !== 'repayment' || !prepaymentFeeRatePct) {
    return new Big(0);
  }
  const endDate = addToDate(startDate, { years: PREPAYMENT_FEE_PERIOD_YEARS });
  const remainingDayCount = Math.max(0, countDaysBetween(getToday(), endDate));
  return new Big(amountKrw)
    .times(prepaymentFeeRatePct)
    .div(100)
    .times(remainingDayCount)
    .div(countDaysBetween(startDate, endDate));
}

function calculateBalanceAfter({ contract, kind, amountKrw }: Payment): Big {
  const balanceKrw = new Big(contract.balanceKrw);
  switch (kind) {
    case 'premium':
      return balanceKrw.eq(0) ? balanceKrw : balanceKrw.plus(new Big(amountKrw).times(SURRENDER_VALUE_SHARE));
    case 'contribution':
    case 'buy':
      return balanceKrw.plus(amountKrw);
    case 'repayment':
    case 'redeem':
      return balanceKrw.minus(amountKrw);
  }
}
