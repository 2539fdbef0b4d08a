// Day.js formats without Intl, whose initialization would delay the launch.
import dayjs from 'dayjs';
import englishLocale from 'dayjs/locale/en';
import koreanLocale from 'dayjs/locale/ko';
import utc from 'dayjs/plugin/utc';
import { type Instant, SEOUL_UTC_OFFSET_MS } from './dates';
import type { Language } from './language';

dayjs.extend(utc);

const LOCALES = { ko: koreanLocale, en: englishLocale };

// A no-break space keeps a short date or a time on one line.
const DATE_PATTERNS = {
  month: { ko: 'M월', en: 'MMM' },
  yearMonth: { ko: 'YYYY년 M월', en: 'MMMM YYYY' },
  shortWeekday: { ko: 'dd', en: 'dd' },
  monthDay: { ko: 'M월 D일', en: 'MMM\u00a0D' },
  weekday: { ko: 'M월 D일 dddd', en: 'dddd, MMM D' },
  full: { ko: 'YYYY년 M월 D일', en: 'MMM D, YYYY' },
};
const TIME_PATTERNS = { ko: 'A h:mm', en: 'h:mm\u00a0A' };
const HOUR_PATTERNS = { ko: 'A h시', en: 'h A' };

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a calendar date, which is the same in every time zone. */
export function formatDate(date: string, style: DateStyle, language: Language): string {
  return formatUtcTime(Date.parse(date), DATE_PATTERNS[style], language);
}

export function formatSeoulTime(instant: Instant, language: Language): string {
  return formatUtcTime(new Date(instant).getTime() + SEOUL_UTC_OFFSET_MS, TIME_PATTERNS, language);
}

export function formatHour(hour: number, language: Language): string {
  return formatUtcTime(Date.UTC(1970, 0, 1, hour), HOUR_PATTERNS, language);
}

/** Formats 179 as `2:59`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function formatUtcTime(timeMs: number, patterns: Record<Language, string>, language: Language): string {
  return dayjs.utc(timeMs).locale(LOCALES[language]).format(patterns[language]);
}
