import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addToDate } from '../common/dates.js';
import { findNextOccurrence } from './recurrence.js';

const SEED = { seed: 20270108 };
const dates = fc.integer({ min: 0, max: 3000 }).map((days) => addToDate('2024-01-01', { days }));

it.each([
  ['2029-01-01', '2029-02-28'],
  ['2031-03-01', '2032-02-29'],
])('repeats February 29 yearly, from %s on %s', (date, expectedDate) => {
  expect(findNextOccurrence({ originalDate: '2028-02-29', repeat: 'yearly' }, date)).toBe(expectedDate);
});

it("falls on the original day, or on a shorter month's last day", () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: 1, max: 120 }), (originalDate, monthCount) => {
      const [year, month, day] = originalDate.split('-').map(Number);
      const lastDay = new Date(Date.UTC(year, month + monthCount, 0));
      const monthText = lastDay.toISOString().slice(0, 7);

      const occurrence = findNextOccurrence({ originalDate, repeat: 'monthly' }, `${monthText}-01`);

      expect(occurrence).toBe(`${monthText}-${String(Math.min(day, lastDay.getUTCDate())).padStart(2, '0')}`);
    }),
    SEED,
  );
});

it('is never before the given date or the original date', () => {
  fc.assert(
    fc.property(dates, dates, fc.constantFrom('monthly', 'yearly'), (originalDate, date, repeat) => {
      const occurrence = findNextOccurrence({ originalDate, repeat }, date);

      expect([originalDate, date, occurrence].sort().at(-1)).toBe(occurrence);
    }),
    SEED,
  );
});
