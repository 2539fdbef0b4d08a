import { DateTime } from 'luxon';

const BUSINESS_TIME_ZONE = 'Asia/Seoul';
const SATURDAY = 6;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export const MONTHS_PER_YEAR = 12;
export const SECONDS_PER_DAY = 86_400;

/** Returns the instant `seconds` from now; a negative value gives a past instant. */
export function getInstantAfter(seconds: number): Date {
  return new Date(Date.now() + seconds * 1000);
}

export function getToday(): string {
  return formatCalendarDate(DateTime.now().setZone(BUSINESS_TIME_ZONE));
}

export function getCurrentHour(): number {
  return DateTime.now().setZone(BUSINESS_TIME_ZONE).hour;
}

export function isCalendarDate(text: string): boolean {
  return CALENDAR_DATE_PATTERN.test(text) && parseCalendarDate(text).isValid;
}

export function isWeekend(date: string): boolean {
  return parseCalendarDate(date).weekday >= SATURDAY;
}

/** Month and year arithmetic clamps to the end of a shorter month. */
export function addToDate(date: string, duration: { years?: number; months?: number; days?: number }): string {
  return formatCalendarDate(parseCalendarDate(date).plus(duration));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return parseCalendarDate(endDate).diff(parseCalendarDate(startDate), 'days').days;
}

/** Counts calendar months and ignores the days: January 31 to February 1 is 1. */
export function countMonthsBetween(startDate: string, endDate: string): number {
  const getMonthNumber = (date: string): number =>
    Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7));
  return getMonthNumber(endDate) - getMonthNumber(startDate);
}

/** Completed years. A person born on February 29 ages on March 1 in a common year. */
export function calculateAge(birthDate: string, onDate: string): number {
  const yearCount = Number(onDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = onDate.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}

function parseCalendarDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: 'utc' });
}

function formatCalendarDate(dateTime: DateTime): string {
  return dateTime.toFormat('yyyy-MM-dd');
}
