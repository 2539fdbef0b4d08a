import Big from 'big.js';
import type { AssetDto } from '../assets/dto/asset.dto.js';
import { addToDate, countMonthsBetween, getToday } from '../common/dates.js';
import type { Contract } from '../contracts/contract.entity.js';
import type { OccurrenceDto } from './dto/schedule.dto.js';
import { listOccurrenceDates, type Recurrence } from './recurrence.js';
import type { ScheduleItem } from './schedule-item.entity.js';

/** Keeps the date of a loan's last installment within the calendar. */
const MAX_LOAN_MONTH_COUNT = 1200;

const NO_CONTRACT = { contractId: null, contractType: null, contractEvent: null };
const NO_CONNECTION = { connectionId: null, linkedCategory: null };

/** An item with all of its occurrences. */
export type Series = Recurrence & Omit<OccurrenceDto, 'date' | 'isOverdue'>;

export function createOccurrence(series: Series, date: string): OccurrenceDto {
  return { ...series, date, isOverdue: series.contractEvent === 'installment' && date < getToday() };
}

/** The occurrences from `startDate` through `endDate`. */
export function listOccurrences(series: Series, startDate: string, endDate: string): OccurrenceDto[] {
  return listOccurrenceDates(series, startDate, endDate).map((date) => createOccurrence(series, date));
}

export function compareOccurrences(left: OccurrenceDto, right: OccurrenceDto): number {
  return left.date.localeCompare(right.date) || left.title.localeCompare(right.title);
}

export function createItemSeries({ id, title, date, amountKrw, repeat }: ScheduleItem): Series {
  return {
    id,
    source: 'user',
    ...NO_CONTRACT,
    ...NO_CONNECTION,
    title,
    titleEn: null,
    originalDate: date,
    amountKrw,
    repeat,
  };
}

/** The next bill of a card or the next repayment of a loan. MyData reports no amount for the repayment. */
export function listLinkedSeries({ id, connectionId, category, name, nameEn, dueDate, amountKrw }: AssetDto): Series[] {
  const isSettled = amountKrw !== null && new Big(amountKrw).lte(0);
  if ((category !== 'card' && category !== 'loan') || dueDate === null || isSettled) {
    return [];
  }
  return [
    {
      id,
      source: 'linked',
      ...NO_CONTRACT,
      connectionId,
      linkedCategory: category,
      title: name,
      titleEn: nameEn,
      originalDate: dueDate,
      amountKrw: category === 'card' ? amountKrw : null,
      repeat: 'none',
    },
  ];
}

/** The unpaid installments and the maturity of an active contract. */
export function listContractSeries(contract: Contract): Series[] {
  const { id, type, productName, productNameEn, nextDueDate, nextDueAmount, terms } = contract;
  const fields = {
    source: 'contract',
    ...NO_CONNECTION,
    contractId: id,
    contractType: type,
    title: productName,
    titleEn: productNameEn,
  } as const;
  const series: Series[] = [];
  if (nextDueDate) {
    const recurrence = createInstallmentRecurrence(contract, nextDueDate);
    series.push({
      ...fields,
      ...recurrence,
      id: `${id}:installment`,
      contractEvent: 'installment',
      amountKrw: nextDueAmount,
    });
  }
  if (terms.maturityDate) {
    const recurrence = { originalDate: terms.maturityDate, repeat: 'none' } as const;
    series.push({ ...fields, ...recurrence, id: `${id}:maturity`, contractEvent: 'maturity', amountKrw: null });
  }
  return series;
}

function createInstallmentRecurrence(contract: Contract, nextDueDate: string): Recurrence {
  const { startDate, maturityDate } = contract.terms;
  // A contract that started on a 31st is due on February 28, and then on the 31st again.
  const elapsedMonthCount = countMonthsBetween(startDate, nextDueDate);
  const followsStartDate =
    elapsedMonthCount >= 0 && addToDate(startDate, { months: elapsedMonthCount }) === nextDueDate;
  const originalDate = followsStartDate ? startDate : nextDueDate;

  const remainingCount = countRemainingInstallments(contract);
  const finalInstallmentDate =
    remainingCount === undefined
      ? undefined
      : addToDate(originalDate, { months: countMonthsBetween(originalDate, nextDueDate) + remainingCount - 1 });
  const [endDate] = [maturityDate, finalInstallmentDate].filter((date) => date !== undefined).sort();
  return {
    originalDate,
    repeat: 'monthly',
    firstDate: nextDueDate,
    lastDate: endDate && endDate < nextDueDate ? nextDueDate : endDate,
  };
}

/** Undefined if only the maturity ends them. The number for a loan ignores interest, so it is a lower bound. */
function countRemainingInstallments({ type, balanceKrw, nextDueAmount, terms }: Contract): number | undefined {
  if (terms.totalInstallmentCount) {
    return terms.totalInstallmentCount - (terms.paidInstallmentCount ?? 0);
  }
  if (type === 'loan' && nextDueAmount && nextDueAmount !== '0') {
    return Math.min(new Big(balanceKrw).div(nextDueAmount).round(0, Big.roundUp).toNumber(), MAX_LOAN_MONTH_COUNT);
  }
  return undefined;
}
