import { isHoliday } from '@hyunbinseo/holidays-kr';
import { addToDate, isWeekend } from './dates.js';

export async function addBusinessDays(date: string, dayCount: number): Promise<string> {
  let result = date;
  let remainingDayCount = dayCount;
  while (remainingDayCount > 0) {
    result = addToDate(result, { days: 1 });
    if (await isBusinessDay(result)) {
      remainingDayCount -= 1;
    }
  }
  return result;
}

/** `date` itself if it is a business day. */
export async function findLatestBusinessDay(date: string): Promise<string> {
  return (await isBusinessDay(date)) ? date : findLatestBusinessDay(addToDate(date, { days: -1 }));
}

async function isBusinessDay(date: string): Promise<boolean> {
  // The package rejects a year that is not published yet. Ignoring its holidays can only make a deadline earlier.
  return !isWeekend(date) && !(await isHoliday(date).catch(() => false));
}
