import type { ClaimState } from '../api/types';

/** A claim or an IRP application as its queue lists it. */
export interface QueueItem {
  id: string;
  memberName: string;
  /** One line each, below the name. Empty values are omitted. */
  captions: (string | null)[];
  state: ClaimState;
  dueDate: string | null;
  /** Waits for a decision and is not assigned to another reviewer. */
  isAvailable: boolean;
}

export function isOpenState(state: ClaimState): boolean {
  return state === 'submitted' || state === 'in_review';
}

/** Searches after `currentId` first, then from the start. */
export function findNextAvailableItem(items: QueueItem[], currentId: string | undefined): QueueItem | undefined {
  const laterItems = items.slice(items.findIndex(({ id }) => id === currentId) + 1);
  return [...laterItems, ...items].find(({ id, isAvailable }) => isAvailable && id !== currentId);
}
