import { calculateAge, getToday } from '../common/dates.js';

const ADULT_AGE = 19;

/** The law limits a minor's MyData to deposits. */
export function getConsentScope(birthDate: string): 'all' | 'deposits' {
  return calculateAge(birthDate, getToday()) >= ADULT_AGE ? 'all' : 'deposits';
}
