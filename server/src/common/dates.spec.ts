import { assert, integer, property, record } from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it, vi } from 'vitest';
import { addToDate, calculateAge, countDaysBetween, getToday } from './dates.js';

describe('getToday', () => {
  it.each([
    ['2026-12-31T14:59:59Z', '2026-12-31'],
    ['2026-12-31T15:00:00Z', '2027-01-01'],
  ])('at %s is %s in Seoul', (instant, expected) => {
    vi.setSystemTime(instant);

    expect(getToday()).toBe(expected);
  });
});

describe('addToDate', () => {
  it('clamps to the end of a shorter month', () => {
    expect(addToDate('2027-01-31', { months: 1 })).toBe('2027-02-28');
  });

  it('agrees with Luxon', () => {
    const count = integer({ min: -100, max: 100 });
    const durations = record({ years: count, months: count, days: count });
    const isEqual = property(integer({ min: 0, max: 1500 }), durations, (dayOffset, duration) => {
      const start = DateTime.utc(2024, 1, 1).plus({ days: dayOffset });
      expect(addToDate(start.toISODate(), duration)).toBe(start.plus(duration).toISODate());
    });

    assert(isEqual, { seed: 1, numRuns: 2000 });
  });

  it('is the inverse of countDaysBetween', () => {
    const isInverse = property(integer({ min: -40_000, max: 40_000 }), (days) => {
      expect(countDaysBetween('2027-01-08', addToDate('2027-01-08', { days }))).toBe(days);
    });

    assert(isInverse, { seed: 1 });
  });
});

describe('calculateAge', () => {
  it.each([
    ['1985-03-01', '2027-02-28', 41],
    ['1985-03-01', '2027-03-01', 42],
    ['2012-02-29', '2026-02-28', 13],
    ['2012-02-29', '2026-03-01', 14],
  ])('for birth date %s on %s is %i', (birthDate, onDate, expected) => {
    expect(calculateAge(birthDate, onDate)).toBe(expected);
  });
});
