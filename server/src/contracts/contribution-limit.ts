import Big from 'big.js';
import { sumKrw } from '../common/money.js';
import type { Contract } from './contract.entity.js';

const MONTHS_PER_YEAR = 12;

/** Statutory, per person and calendar year, across all pension contracts. */
export const YEARLY_CONTRIBUTION_LIMIT_KRW = new Big(18_000_000);

/** The monthly contribution that a further pension can have beside the installments of `pensions`. */
export function calculateMaxMonthlyKrw(pensions: Contract[]): string {
  const activePensions = pensions.filter(({ status }) => status === 'active');
  const scheduledKrw = sumKrw(activePensions.map(({ nextDueAmount }) => nextDueAmount ?? '0'));
  const remainingKrw = YEARLY_CONTRIBUTION_LIMIT_KRW.div(MONTHS_PER_YEAR).minus(scheduledKrw);
  return remainingKrw.gt(0) ? remainingKrw.toFixed(0, Big.roundDown) : '0';
}
