import { addToDate, getToday } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { Contract } from '../contracts/contract.entity.js';

/** The statutory right to claim lapses after this. */
const CLAIM_PERIOD_YEARS = 3;

/** The accident date decides, not today's status, so a policy that lapsed afterwards qualifies. */
export function validateEligibility(contract: Contract, accidentDate: string | null): void {
  const { id, type } = contract;
  if (type !== 'insurance') {
    throw new DomainError('CONTRACT_NOT_CLAIMABLE', `contractId ${id} has type ${type}`);
  }
  if (accidentDate === null) {
    return;
  }

  const today = getToday();
  if (accidentDate > today) {
    throw new DomainError('ACCIDENT_DATE_IN_FUTURE', `accidentDate ${accidentDate} is after ${today}`);
  }
  if (!isDateCovered(contract, accidentDate)) {
    throw new DomainError('ACCIDENT_DATE_NOT_COVERED', `contractId ${id} does not cover accidentDate ${accidentDate}`);
  }
}

export function isDateCovered({ terms }: Contract, date: string): boolean {
  return date >= terms.startDate && date <= (terms.coverageEndDate ?? terms.maturityDate ?? date);
}

export function isPastClaimPeriod(accidentDate: string): boolean {
  return addToDate(accidentDate, { years: CLAIM_PERIOD_YEARS }) < getToday();
}
