import { addToDate, countMonthsBetween, MONTHS_PER_YEAR } from '../common/dates.js';

export const REPEATS = ['none', 'monthly', 'yearly'] as const;
export type Repeat = (typeof REPEATS)[number];

const MONTH_INTERVALS = { monthly: 1, yearly: MONTHS_PER_YEAR };

export interface Recurrence {
  /** Each occurrence is computed from this date, so the 31st returns after a short month. */
  originalDate: string;
  repeat: Repeat;
  /** Occurrences before this date do not exist. */
  firstDate?: string;
  /** Occurrences after this date do not exist. */
  lastDate?: string;
}

/** The first occurrence on or after `date`, or null if there is none. */
export function findNextOccurrence(recurrence: Recurrence, date: string): string | null {
  const { originalDate, repeat, firstDate = originalDate, lastDate } = recurrence;
  const earliestDate = date > firstDate ? date : firstDate;
  if (repeat === 'none') {
    return originalDate >= earliestDate ? originalDate : null;
  }

  const interval = MONTH_INTERVALS[repeat];
  const monthCount = Math.ceil(countMonthsBetween(originalDate, earliestDate) / interval) * interval;
  const candidate = addToDate(originalDate, { months: monthCount });
  const occurrence = candidate >= earliestDate ? candidate : addToDate(originalDate, { months: monthCount + interval });
  return lastDate && occurrence > lastDate ? null : occurrence;
}

export function listOccurrenceDates(recurrence: Recurrence, startDate: string, endDate: string): string[] {
  const dates: string[] = [];
  let date = findNextOccurrence(recurrence, startDate);
  while (date !== null && date <= endDate) {
    dates.push(date);
    date = findNextOccurrence(recurrence, addToDate(date, { days: 1 }));
  }
  return dates;
}
