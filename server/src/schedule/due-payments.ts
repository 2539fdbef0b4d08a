import Big from 'big.js';
import type { AssetDto } from '../assets/dto/asset.dto.js';
import { getToday } from '../common/dates.js';
import { clampToZero, sumKrw } from '../common/money.js';
import type { Transaction } from '../transactions/transaction.entity.js';
import type { DueDateListDto, OccurrenceDto, Shortfall } from './dto/schedule.dto.js';
import { compareOccurrences, listOccurrences, type Series } from './series.js';

/** The overdue installments and every payment from today through `endDate`, in date order. */
export function listUnpaidPayments(allSeries: Series[], endDate: string): OccurrenceDto[] {
  const today = getToday();
  return allSeries
    .filter(isPayment)
    .flatMap((series) => listOccurrences(series, series.firstDate ?? today, endDate))
    .sort(compareOccurrences);
}

/** `payments` are in date order. */
export function countPaymentsByDate(payments: OccurrenceDto[]): DueDateListDto['items'] {
  const countsByDate = new Map<string, number>();
  for (const { date } of payments) {
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  }
  return Array.from(countsByDate, ([date, paymentCount]) => ({ date, paymentCount }));
}

/** `payments` are in date order. Without `deposits` the member's balance is unknown, so nothing is reported. */
export function findShortfall(
  payments: OccurrenceDto[],
  deposits: AssetDto[],
  debits: Transaction[],
): Shortfall | null {
  const [depositsUpdatedAt] = deposits.map(({ updatedAt }) => updatedAt).sort();
  if (depositsUpdatedAt === undefined) {
    return null;
  }

  const depositsKrw = sumKrw(deposits.map(({ amountKrw }) => amountKrw ?? '0'));
  // A paid installment leaves `payments` at once, but leaves the balances only at their next sync.
  const debitsKrw = sumDebitsAfterSync(debits, deposits);
  const availableKrw = clampToZero(depositsKrw.minus(debitsKrw));
  let paymentsKrw = new Big(0);
  let firstUncoveredPayment: OccurrenceDto | undefined;
  for (const payment of payments) {
    paymentsKrw = paymentsKrw.plus(payment.amountKrw ?? 0);
    if (paymentsKrw.gt(availableKrw)) {
      firstUncoveredPayment ??= payment;
    }
  }
  if (!firstUncoveredPayment) {
    return null;
  }
  return {
    date: firstUncoveredPayment.isOverdue ? getToday() : firstUncoveredPayment.date,
    amountKrw: paymentsKrw.minus(availableKrw).toFixed(),
    paymentsKrw: paymentsKrw.toFixed(),
    depositsKrw: depositsKrw.toFixed(),
    depositsUpdatedAt,
    debitsKrw: debitsKrw.toFixed(),
  };
}

/** Counts only the debits that no balance can include, so none is subtracted twice. */
function sumDebitsAfterSync(debits: Transaction[], deposits: AssetDto[]): Big {
  const laterDebits = debits.filter(({ at }) => deposits.every(({ updatedAt }) => at > new Date(updatedAt)));
  return sumKrw(laterDebits.flatMap(({ amountKrw, feeKrw }) => [amountKrw, feeKrw]));
}

/** A maturity, or an item of the member's without an amount, is a date to note and not a payment. */
function isPayment({ source, contractEvent, amountKrw }: Series): boolean {
  return source === 'user' ? amountKrw !== null : contractEvent !== 'maturity';
}
