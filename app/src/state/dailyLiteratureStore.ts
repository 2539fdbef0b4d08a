import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { DailyPiece } from '../api/types';
import type { KeyValueStorage } from '../services/plainStorage';

const DEFAULT_SEND_HOUR = 8;

interface DailyLiteratureState {
  /** The reader's choice. Notifications also need the system's permission. */
  isEnabled: boolean;
  sendHour: number;
  /** The server's last answer, so that the hour can change offline. */
  pieces: DailyPiece[];
  /** When each date's notification is or was due, in milliseconds since the epoch. */
  deliveryTimesByDate: Record<string, number>;
  /** Identifies the preference that the server last stored. */
  savedPrefKey: string | null;
  hasLoadFailed: boolean;
}

export type DailyLiteratureStore = Mutate<StoreApi<DailyLiteratureState>, [['zustand/persist', unknown]]>;

export function createDailyLiteratureStore(storage: KeyValueStorage): DailyLiteratureStore {
  return createStore<DailyLiteratureState>()(
    persist(
      (): DailyLiteratureState => ({
        isEnabled: false,
        sendHour: DEFAULT_SEND_HOUR,
        pieces: [],
        deliveryTimesByDate: {},
        savedPrefKey: null,
        hasLoadFailed: false,
      }),
      { name: 'ondam.dailyLiterature', storage: createJSONStorage(() => storage), skipHydration: true },
    ),
  );
}
