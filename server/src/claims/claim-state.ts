import { DomainError } from '../common/errors/domain-error.js';

export const CLAIM_STATES = ['draft', 'submitted', 'in_review', 'more_info', 'approved', 'rejected', 'paid'] as const;
export type ClaimState = (typeof CLAIM_STATES)[number];

/** The states in which a claim waits for a reviewer. */
export const OPEN_CLAIM_STATES: ClaimState[] = ['submitted', 'in_review'];

const TRANSITIONS: Record<ClaimState, ClaimState[]> = {
  draft: ['submitted'],
  submitted: ['in_review'],
  in_review: ['more_info', 'approved', 'rejected'],
  more_info: ['submitted'],
  approved: ['paid'],
  rejected: [],
  paid: [],
};

export function canTransition(state: ClaimState, targetState: ClaimState): boolean {
  return TRANSITIONS[state].includes(targetState);
}

export function assertTransition(state: ClaimState, targetState: ClaimState): void {
  if (!canTransition(state, targetState)) {
    throw new DomainError('STATE_CONFLICT', `A claim in state ${state} cannot become ${targetState}`);
  }
}
