import { createStore, type StoreApi } from 'zustand';

interface IdleState {
  /** The seconds until an idle browser signs out; null outside the warning period. */
  warningSeconds: number | null;
  /** Whether the member is yet to be told of an idle sign-out. */
  hasTimedOut: boolean;
}

export type IdleStore = StoreApi<IdleState>;

export function createIdleStore(): IdleStore {
  return createStore<IdleState>(() => ({ warningSeconds: null, hasTimedOut: false }));
}
