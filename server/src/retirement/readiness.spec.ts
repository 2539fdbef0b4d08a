import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { calculatePlan } from './readiness.js';

const BIRTH_DATE_AT_40 = '1986-06-01';
const GOAL = { targetAge: 60, targetMonthlyKrw: '2000000', publicPensionMonthlyKrw: '0' };
const SAVINGS = { pensionKrw: '120000000', investmentKrw: '0' };

beforeEach(() => vi.setSystemTime('2027-01-08T10:00:00+09:00'));
afterEach(() => vi.useRealTimers());

it('spreads the savings over the months until 90', () => {
  expect(calculatePlan(GOAL, SAVINGS, BIRTH_DATE_AT_40)).toMatchObject({
    projectedMonthlyKrw: '333333',
    readinessPct: 17,
    gapKrw: '1666667',
  });
});

it('gives the monthly saving that closes the gap by the target age', () => {
  expect(calculatePlan(GOAL, SAVINGS, BIRTH_DATE_AT_40).monthlySavingKrw).toBe('2500000');
});

it('stops at 100 percent and no gap', () => {
  const plan = calculatePlan({ ...GOAL, publicPensionMonthlyKrw: '3000000' }, SAVINGS, BIRTH_DATE_AT_40);

  expect(plan).toMatchObject({ readinessPct: 100, gapKrw: '0', monthlySavingKrw: '0' });
});

it.each([
  ['1968-12-31', 4],
  ['1969-01-01', 5],
])('leaves a member born on %s %i years before the national pension', (birthDate, yearCount) => {
  expect(calculatePlan(GOAL, SAVINGS, birthDate).yearsBeforeNationalPension).toBe(yearCount);
});

it.each([
  [49, BIRTH_DATE_AT_40],
  [81, BIRTH_DATE_AT_40],
  [60, '1967-01-08'],
])('refuses targetAge %i for a member born on %s', (targetAge, birthDate) => {
  expect(() => calculatePlan({ ...GOAL, targetAge }, SAVINGS, birthDate)).toThrow(`targetAge ${targetAge}`);
});
