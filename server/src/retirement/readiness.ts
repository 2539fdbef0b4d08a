import Big from 'big.js';
import { calculateAge, getToday, getYear, MONTHS_PER_YEAR } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { clampToZero, roundToWon } from '../common/money.js';
import type { RetirementGoalDto, RetirementPlanDto } from './dto/retirement.dto.js';

const MIN_TARGET_AGE = 50;
export const MAX_TARGET_AGE = 80;
const END_AGE = 90;

const NATIONAL_PENSION_AGES = [
  { lastBirthYear: 1952, age: 60 },
  { lastBirthYear: 1956, age: 61 },
  { lastBirthYear: 1960, age: 62 },
  { lastBirthYear: 1964, age: 63 },
  { lastBirthYear: 1968, age: 64 },
];
const LATEST_NATIONAL_PENSION_AGE = 65;

export interface Savings {
  pensionKrw: string;
  investmentKrw: string;
}

/** Above MAX_TARGET_AGE when no target age is left. */
export function getMinTargetAge(currentAge: number): number {
  return Math.max(MIN_TARGET_AGE, currentAge + 1);
}

/** Assumes no growth and no inflation. */
export function calculatePlan(goal: RetirementGoalDto, savings: Savings, birthDate: string): RetirementPlanDto {
  const { targetAge, targetMonthlyKrw, publicPensionMonthlyKrw } = goal;
  const currentAge = calculateAge(birthDate, getToday());
  if (targetAge < getMinTargetAge(currentAge) || targetAge > MAX_TARGET_AGE) {
    throw new DomainError(
      'TARGET_AGE_INVALID',
      `targetAge ${targetAge} must be ${MIN_TARGET_AGE} to ${MAX_TARGET_AGE} and greater than currentAge ${currentAge}`,
    );
  }

  const countedKrw = new Big(savings.pensionKrw).plus(savings.investmentKrw);
  const payoutMonthCount = (END_AGE - targetAge) * MONTHS_PER_YEAR;
  const drawdownKrw = clampToZero(countedKrw).div(payoutMonthCount);
  const projectedKrw = drawdownKrw.plus(publicPensionMonthlyKrw);
  const gapKrw = clampToZero(new Big(targetMonthlyKrw).minus(roundToWon(projectedKrw)));
  const savingMonthCount = (targetAge - currentAge) * MONTHS_PER_YEAR;
  const missingKrw = new Big(targetMonthlyKrw).minus(publicPensionMonthlyKrw).times(payoutMonthCount).minus(countedKrw);
  const nationalPensionAge = getNationalPensionAge(birthDate);
  return {
    ...savings,
    currentAge,
    targetAge,
    endAge: END_AGE,
    targetMonthlyKrw,
    publicPensionMonthlyKrw,
    countedKrw: countedKrw.toFixed(),
    payoutMonthCount,
    drawdownMonthlyKrw: roundToWon(drawdownKrw),
    projectedMonthlyKrw: roundToWon(projectedKrw),
    readinessPct: Math.min(100, projectedKrw.times(100).div(targetMonthlyKrw).round().toNumber()),
    gapKrw: gapKrw.toFixed(),
    monthlySavingKrw: gapKrw.eq(0) ? '0' : missingKrw.div(savingMonthCount).toFixed(0, Big.roundUp),
    nationalPensionAge,
    yearsBeforeNationalPension: Math.max(0, nationalPensionAge - targetAge),
  };
}

function getNationalPensionAge(birthDate: string): number {
  const birthYear = getYear(birthDate);
  return (
    NATIONAL_PENSION_AGES.find(({ lastBirthYear }) => birthYear <= lastBirthYear)?.age ?? LATEST_NATIONAL_PENSION_AGE
  );
}
