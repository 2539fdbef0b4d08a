import type { Occurrence } from '../api/types';
import { getDayOfMonth, getMonth } from './dates';

const SHORTEST_MONTH_DAY_COUNT = 28;

export const MIN_SCHEDULE_DATE = '1900-01-01';
export const MAX_SCHEDULE_DATE = '2199-12-31';
export const MAX_SCHEDULE_TITLE_LENGTH = 50;
export const REPEATS = ['none', 'monthly', 'yearly'] as const;
export const SCHEDULE_SOURCES = ['contract', 'linked', 'user'] as const;

export function isScheduleDate(date: string): boolean {
  return date.length === MIN_SCHEDULE_DATE.length && date >= MIN_SCHEDULE_DATE && date <= MAX_SCHEDULE_DATE;
}

/** Why some repeats of `date` fall on an earlier day, or null if none does. */
export function findClampingRule(date: string, repeat: Occurrence['repeat']): 'shortMonth' | 'leapDay' | null {
  if (repeat === 'monthly' && getDayOfMonth(date) > SHORTEST_MONTH_DAY_COUNT) {
    return 'shortMonth';
  }
  return repeat === 'yearly' && date.endsWith('-02-29') ? 'leapDay' : null;
}

export function listSourcesOn(occurrences: Occurrence[], date: string): Occurrence['source'][] {
  return SCHEDULE_SOURCES.filter((source) => occurrences.some((item) => item.date === date && item.source === source));
}

/**
 * The month that shows a saved item: `shownMonth` if the item occurs in it,
 * otherwise its first month or, for an earlier yearly item, its month in the shown year.
 */
export function getMonthAfterSave({ date, repeat }: Pick<Occurrence, 'date' | 'repeat'>, shownMonth: string): string {
  const firstMonth = getMonth(date);
  if (repeat === 'none' || firstMonth >= shownMonth) {
    return firstMonth;
  }
  return repeat === 'monthly' ? shownMonth : `${shownMonth.slice(0, 4)}${firstMonth.slice(4)}`;
}
