import { countDaysBetween, getToday } from '../common/dates.js';

/** A consent leads to `linking`, and each sync ends in one of the other three. Only a new consent ends `expired`. */
export const CONNECTION_STATES = ['linking', 'active', 'expired', 'error'] as const;
export type ConnectionState = (typeof CONNECTION_STATES)[number];

const RENEWAL_PERIOD_DAY_COUNT = 30;

interface ConsentedState {
  state: ConnectionState;
  /** The last day of the consent. */
  consentUntil: string;
}

/** A consent ends at midnight, before any job has stored that. */
export function getCurrentState({ state, consentUntil }: ConsentedState): ConnectionState {
  return consentUntil < getToday() ? 'expired' : state;
}

export function canSync(connection: ConsentedState): boolean {
  return getCurrentState(connection) !== 'expired';
}

export function isRenewable(connection: ConsentedState): boolean {
  return !canSync(connection) || countDaysBetween(getToday(), connection.consentUntil) <= RENEWAL_PERIOD_DAY_COUNT;
}
