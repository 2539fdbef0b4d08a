import { addToDate, getToday } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { Contract } from '../contracts/contract.entity.js';

/** The statutory right to claim lapses after this. */
const CLAIM_PERIOD_YEARS = 3;

/** The accident date decides, not today's status, so a policy that lapsed afterwards qualifies. */
export function validateEligibility({ id, type, terms }: Contract, accidentDate: string | null): void {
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
  const endDate = terms.coverageEndDate ?? terms.maturityDate ?? today;
  if (accidentDate < terms.startDate || accidentDate > endDate) {
    throw new DomainError(
      'ACCIDENT_DATE_NOT_COVERED',
      `accidentDate ${accidentDate} is outside ${terms.startDate} to ${endDate}`,
    );
  }
}

export function isPastClaimPeriod(accidentDate: string): boolean {
  return addToDate(accidentDate, { years: CLAIM_PERIOD_YEARS }) < getToday();
}
