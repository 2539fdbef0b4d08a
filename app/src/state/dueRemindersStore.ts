import { createStore, type Mutate, type StoreApi, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useRuntime } from '../runtime/RuntimeContext';
import type { KeyValueStorage } from '../services/plainStorage';
import { useAuthState } from './authStore';

interface DueRemindersState {
  /** The member who turned reminders on. Another member on this device starts with them off. */
  enabledUserId: string | null;
}

export type DueRemindersStore = Mutate<StoreApi<DueRemindersState>, [['zustand/persist', unknown]]>;

export function createDueRemindersStore(storage: KeyValueStorage): DueRemindersStore {
  return createStore<DueRemindersState>()(
    persist((): DueRemindersState => ({ enabledUserId: null }), {
      name: 'ondam.dueReminders',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

/** The signed-in member's choice. Notifications also need the system's permission. */
export function useAreDueRemindersEnabled(): boolean {
  const { userId } = useAuthState();
  const { enabledUserId } = useStore(useRuntime().dueRemindersStore);
  return userId !== null && userId === enabledUserId;
}
