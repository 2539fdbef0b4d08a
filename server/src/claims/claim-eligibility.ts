import { addToDate, getToday } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { Contract } from '../contracts/contract.entity.js';
import type { Claim } from './claim.entity.js';
import { coversTreatment, listTreatmentBenefits } from './treatment-benefits.js';

/** The statutory right to claim lapses after this. */
const CLAIM_PERIOD_YEARS = 3;

/** In display order. The first two can be claimed on. */
export const ELIGIBILITIES = ['covered', 'conditional', 'treatment_not_covered', 'date_not_covered'] as const;

type Eligibility = (typeof ELIGIBILITIES)[number];
type Accident = Partial<Pick<Claim, 'accidentDate' | 'treatmentType'>>;

/** The accident date decides, not today's status, so a policy that lapsed afterwards qualifies. */
export function getEligibility(contract: Contract, { accidentDate, treatmentType }: Accident): Eligibility {
  if (accidentDate && !isDateCovered(contract, accidentDate)) {
    return 'date_not_covered';
  }
  if (!treatmentType) {
    return 'conditional';
  }
  if (coversTreatment(contract.benefits, treatmentType)) {
    return 'covered';
  }
  return listTreatmentBenefits(contract.benefits, treatmentType).length > 0 ? 'conditional' : 'treatment_not_covered';
}

export function validateEligibility(contract: Contract, accident: Accident): void {
  const { id, type } = contract;
  const { accidentDate, treatmentType } = accident;
  if (type !== 'insurance') {
    throw new DomainError('CONTRACT_NOT_CLAIMABLE', `contractId ${id} has type ${type}`);
  }
  if (accidentDate) {
    validateAccidentDate(accidentDate);
  }

  const eligibility = getEligibility(contract, accident);
  if (eligibility === 'date_not_covered') {
    throw new DomainError('ACCIDENT_DATE_NOT_COVERED', `contractId ${id} does not cover accidentDate ${accidentDate}`);
  }
  if (eligibility === 'treatment_not_covered') {
    throw new DomainError('TREATMENT_NOT_COVERED', `contractId ${id} does not cover treatmentType ${treatmentType}`);
  }
}

export function validateAccidentDate(accidentDate: string): void {
  const today = getToday();
  if (accidentDate > today) {
    throw new DomainError('ACCIDENT_DATE_IN_FUTURE', `accidentDate ${accidentDate} is after ${today}`);
  }
}

export function isPastClaimPeriod(accidentDate: string): boolean {
  return addToDate(accidentDate, { years: CLAIM_PERIOD_YEARS }) < getToday();
}

function isDateCovered({ terms }: Contract, date: string): boolean {
  return date >= terms.startDate && date <= (terms.coverageEndDate ?? terms.maturityDate ?? date);
}
