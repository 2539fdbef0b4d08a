import { expect, it } from 'vitest';
import { addBusinessDays } from './business-days.js';

it.each([
  ['a weekend', '2027-01-08', '2027-01-13'],
  ['Independence Movement Day', '2027-02-26', '2027-03-04'],
  ['Seollal and its substitute holiday', '2027-02-05', '2027-02-12'],
  ["New Year's Day", '2026-12-30', '2027-01-05'],
])('addBusinessDays skips %s', async (_name, date, expectedDate) => {
  expect(await addBusinessDays(date, 3)).toBe(expectedDate);
});
