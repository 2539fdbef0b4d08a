import Big from 'big.js';
import { getCurrentYear, MONTHS_PER_YEAR } from '../common/dates.js';
import { clampToZero, sumKrw } from '../common/money.js';
import type { Contract } from './contract.entity.js';

/** Statutory, per person and calendar year, across all pension contracts. */
const YEARLY_CONTRIBUTION_LIMIT_KRW = new Big(18_000_000);

export function sumYearlyContributionsKrw(pensions: Contract[]): Big {
  const currentYear = getCurrentYear();
  return sumKrw(
    pensions.map(({ terms }) =>
      terms.yearlyContribution?.year === currentYear ? terms.yearlyContribution.amountKrw : '0',
    ),
  );
}

export function calculateYearlyRemainderKrw(pensions: Contract[]): Big {
  return YEARLY_CONTRIBUTION_LIMIT_KRW.minus(sumYearlyContributionsKrw(pensions));
}

/** The monthly contribution of a further pension must fit beside the installments of `pensions`, and once into this year. */
export function calculateMaxMonthlyKrw(pensions: Contract[]): string {
  const activePensions = pensions.filter(({ status }) => status === 'active');
  const scheduledKrw = sumKrw(activePensions.map(({ nextDueAmount }) => nextDueAmount ?? '0'));
  const monthlyRemainderKrw = YEARLY_CONTRIBUTION_LIMIT_KRW.div(MONTHS_PER_YEAR).minus(scheduledKrw);
  const yearlyRemainderKrw = calculateYearlyRemainderKrw(pensions);
  const maxKrw = monthlyRemainderKrw.lt(yearlyRemainderKrw) ? monthlyRemainderKrw : yearlyRemainderKrw;
  return clampToZero(maxKrw).toFixed(0, Big.roundDown);
}
