import Big from 'big.js';
import { countMonthsBetween, getCurrentYear, getToday } from '../common/dates.js';
import { sumKrw } from '../common/money.js';
import type { Contract } from './contract.entity.js';
import { sumYearlyContributionsKrw } from './contribution-limit.js';

/** `lower` is a yearly salary of up to 55,000,000 KRW. */
export const SALARY_BANDS = ['lower', 'higher'] as const;

export type SalaryBand = (typeof SALARY_BANDS)[number];

export const CONTRIBUTION_FREQUENCIES = ['once', 'monthly'] as const;

interface Contribution {
  amountKrw: string;
  frequency: (typeof CONTRIBUTION_FREQUENCIES)[number];
}

/** Statutory, per person and calendar year. */
const CREDITABLE_LIMIT_KRW = new Big(9_000_000);
/** Including local income tax. */
const RATES_PCT: Record<SalaryBand, string> = { lower: '16.5', higher: '13.2' };

interface TaxCredit {
  ratePct: string;
  limitKrw: string;
  contributedKrw: string;
  creditKrw: string;
  remainingKrw: string;
  additionalCreditKrw: string;
}

interface TaxCreditPreview {
  additionalCreditKrw: string;
  isLimitReached: boolean;
}

export function estimateTaxCredit(pensions: Contract[], salaryBand: SalaryBand): TaxCredit {
  const contributedKrw = sumYearlyContributionsKrw(pensions);
  const creditKrw = calculateCreditKrw(contributedKrw, salaryBand);
  return {
    ratePct: RATES_PCT[salaryBand],
    limitKrw: CREDITABLE_LIMIT_KRW.toFixed(),
    contributedKrw: contributedKrw.toFixed(),
    creditKrw: creditKrw.toFixed(),
    remainingKrw: CREDITABLE_LIMIT_KRW.minus(capAtLimit(contributedKrw)).toFixed(),
    additionalCreditKrw: calculateCreditKrw(CREDITABLE_LIMIT_KRW, salaryBand).minus(creditKrw).toFixed(),
  };
}

/**
 * The credit that a contribution adds this year. A monthly one is paid from this month on, and the installments that
 * `pensions` still have due this year count toward the limit before it.
 */
export function estimateAdditionalCredit(
  pensions: Contract[],
  salaryBand: SalaryBand,
  { amountKrw, frequency }: Contribution,
): TaxCreditPreview {
  const isMonthly = frequency === 'monthly';
  const scheduledKrw = isMonthly ? sumKrw(pensions.map(calculateScheduledKrw)) : 0;
  const expectedKrw = sumYearlyContributionsKrw(pensions).plus(scheduledKrw);
  const additionalKrw = new Big(amountKrw).times(isMonthly ? countInstallmentsThisYear(getToday()) : 1);
  const totalCreditKrw = calculateCreditKrw(expectedKrw.plus(additionalKrw), salaryBand);
  return {
    additionalCreditKrw: totalCreditKrw.minus(calculateCreditKrw(expectedKrw, salaryBand)).toFixed(),
    isLimitReached: expectedKrw.gte(CREDITABLE_LIMIT_KRW),
  };
}

function calculateScheduledKrw({ status, nextDueDate, nextDueAmount }: Contract): string {
  if (status !== 'active' || nextDueDate === null || nextDueAmount === null) {
    return '0';
  }
  const today = getToday();
  return new Big(nextDueAmount).times(countInstallmentsThisYear(nextDueDate > today ? nextDueDate : today)).toFixed();
}

function countInstallmentsThisYear(firstDueDate: string): number {
  return Math.max(countMonthsBetween(firstDueDate, `${getCurrentYear()}-12-31`) + 1, 0);
}

function calculateCreditKrw(contributedKrw: Big, salaryBand: SalaryBand): Big {
  return capAtLimit(contributedKrw).times(RATES_PCT[salaryBand]).div(100).round(0, Big.roundDown);
}

function capAtLimit(contributedKrw: Big): Big {
  return contributedKrw.lt(CREDITABLE_LIMIT_KRW) ? contributedKrw : CREDITABLE_LIMIT_KRW;
}
