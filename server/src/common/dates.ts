// Calendar dates are computed on UTC midnights. Luxon would take a quarter of the CPU time of a schedule read.
import { z } from 'zod';

/** Korea has no daylight saving time. */
const SEOUL_OFFSET_MS = 9 * 3_600_000;
const MS_PER_DAY = 86_400_000;
/** Sunday and Saturday. */
const WEEKEND_DAYS = [0, 6];

const calendarDateSchema = z.iso.date();

export const MONTHS_PER_YEAR = 12;
export const SECONDS_PER_DAY = 86_400;

interface Duration {
  years?: number;
  months?: number;
  days?: number;
}

/** Returns the instant `seconds` from now; a negative value gives a past instant. */
export function getInstantAfter(seconds: number): Date {
  return new Date(Date.now() + seconds * 1000);
}

export function getToday(): string {
  return formatCalendarDate(new Date(Date.now() + SEOUL_OFFSET_MS));
}

export function getCurrentYear(): number {
  return getYear(getToday());
}

export function getCurrentHour(): number {
  return new Date(Date.now() + SEOUL_OFFSET_MS).getUTCHours();
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function isCalendarDate(text: string): boolean {
  return calendarDateSchema.safeParse(text).success;
}

export function isWeekend(date: string): boolean {
  return WEEKEND_DAYS.includes(new Date(date).getUTCDay());
}

/** Month and year arithmetic clamps to the end of a shorter month. */
export function addToDate(date: string, { years = 0, months = 0, days = 0 }: Duration): string {
  const result = new Date(date);
  const dayOfMonth = result.getUTCDate();
  // Day 0 is the last day of the month before.
  result.setUTCMonth(result.getUTCMonth() + years * MONTHS_PER_YEAR + months + 1, 0);
  result.setUTCDate(Math.min(dayOfMonth, result.getUTCDate()) + days);
  return formatCalendarDate(result);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Counts calendar months and ignores the days: January 31 to February 1 is 1. */
export function countMonthsBetween(startDate: string, endDate: string): number {
  const getMonthNumber = (date: string): number => getYear(date) * MONTHS_PER_YEAR + Number(date.slice(5, 7));
  return getMonthNumber(endDate) - getMonthNumber(startDate);
}

/** Completed years. A person born on February 29 ages on March 1 in a common year. */
export function calculateAge(birthDate: string, onDate: string): number {
  const yearCount = getYear(onDate) - getYear(birthDate);
  const isBeforeBirthday = onDate.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}

function formatCalendarDate(date: Date): string {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
