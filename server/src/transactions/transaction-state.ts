export const TRANSACTION_STATES = ['pending', 'done', 'failed'] as const;
export type TransactionState = (typeof TRANSACTION_STATES)[number];

const TRANSITIONS: Record<TransactionState, TransactionState[]> = {
  pending: ['done', 'failed'],
  done: [],
  failed: [],
};

/** The states from which a transaction may move to `targetState`. */
export function listSourceStates(targetState: TransactionState): TransactionState[] {
  return TRANSACTION_STATES.filter((state) => TRANSITIONS[state].includes(targetState));
}
