import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { DeletionRequest } from '../api/types';
import type { KeyValueStorage } from '../services/plainStorage';

interface DeletionState {
  /** The signed-in member's request whose end this device has not handled yet. */
  trackedRequest: DeletionRequest | null;
}

export type DeletionStore = Mutate<StoreApi<DeletionState>, [['zustand/persist', unknown]]>;

export function createDeletionStore(storage: KeyValueStorage): DeletionStore {
  return createStore<DeletionState>()(
    persist((): DeletionState => ({ trackedRequest: null }), {
      name: 'ondam.deletion',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
