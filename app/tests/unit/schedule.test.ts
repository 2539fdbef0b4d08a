import { addMonths, listCalendarWeeks } from '../../src/lib/dates';
import { findClampingRule, getMonthAfterSave } from '../../src/lib/schedule';

it('adds months across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it.each([
  ['2027-01', 6, '2026-12-27', '2027-02-06'],
  ['2026-02', 4, '2026-02-01', '2026-02-28'],
])('covers %s with %i weeks from %s to %s', (month, weekCount, firstDate, lastDate) => {
  const weeks = listCalendarWeeks(month);

  expect([weeks.length, weeks[0][0], weeks.at(-1)[6]]).toEqual([weekCount, firstDate, lastDate]);
});

it.each([
  ['2027-01-28', 'monthly', null],
  ['2027-01-29', 'monthly', 'shortMonth'],
  ['2027-01-31', 'yearly', null],
  ['2028-02-29', 'yearly', 'leapDay'],
])('finds for %s repeated %s the clamping rule %p', (date, repeat, expected) => {
  expect(findClampingRule(date, repeat)).toBe(expected);
});

it.each([
  ['2026-05-10', 'none', '2026-05'],
  ['2026-05-10', 'monthly', '2027-03'],
  ['2027-05-10', 'monthly', '2027-05'],
  ['1960-05-10', 'yearly', '2027-05'],
])('moves from 2027-03 to the month of an item on %s repeated %s: %s', (date, repeat, expected) => {
  expect(getMonthAfterSave({ date, repeat }, '2027-03')).toBe(expected);
});
