const MS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;
/** Korea has no daylight saving time. */
export const SEOUL_UTC_OFFSET_MS = 9 * 3_600_000;

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

/** The `YYYY-MM-DD` date in Seoul at `instant`. */
export function getSeoulDate(instant: Instant): string {
  return new Date(new Date(instant).getTime() + SEOUL_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function getToday(): string {
  return getSeoulDate(Date.now());
}

/** Noon of `date` in the device's time zone, which is the zone that system date pickers display. */
export function createLocalDate(date: string): Date {
  const utcDate = new Date(date);
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), 12);
}

/** The `YYYY-MM-DD` date of `localDate` in the device's time zone. */
export function getLocalDate(localDate: Date): string {
  const utcTime = Date.UTC(localDate.getFullYear(), localDate.getMonth(), localDate.getDate());
  return new Date(utcTime).toISOString().slice(0, 10);
}

/** `hour` on `date` in the device's time zone, but not before that date has begun in Seoul. */
export function getDeliveryTime(date: string, hour: number): number {
  return Math.max(createLocalDate(date).setHours(hour), Date.parse(date) - SEOUL_UTC_OFFSET_MS);
}

export function getCurrentYear(): number {
  return new Date(getToday()).getUTCFullYear();
}

export function getDayOfMonth(date: string): number {
  return new Date(date).getUTCDate();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** The `YYYY-MM` month of `date`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** The dates of the whole weeks, Sunday to Saturday, that cover `month`. */
export function listCalendarWeeks(month: string): string[][] {
  const firstDay = new Date(`${month}-01`);
  const startTime = firstDay.getTime() - firstDay.getUTCDay() * MS_PER_DAY;
  const dayCount = (Date.parse(`${addMonths(month, 1)}-01`) - startTime) / MS_PER_DAY;
  const getDate = (dayIndex: number): string => new Date(startTime + dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, weekdayIndex) => getDate(weekIndex * DAYS_PER_WEEK + weekdayIndex)),
  );
}

/** Negative for a past date. */
export function countDaysUntil(date: string): number {
  return (Date.parse(date) - Date.parse(getToday())) / MS_PER_DAY;
}

/** Rounds up to whole minutes. */
export function splitDuration(seconds: number): { hours: number; minutes: number } {
  const totalMinutes = Math.ceil(seconds / 60);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** Rounds down to whole minutes. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.floor((new Date(end).getTime() - new Date(start).getTime()) / 60_000);
}

export function hasPassed(instant: Instant): boolean {
  return new Date(instant).getTime() < Date.now();
}
