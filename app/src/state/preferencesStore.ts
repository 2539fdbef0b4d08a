import { createStore, type Mutate, type StoreApi, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '../lib/language';
import { useRuntime } from '../runtime/RuntimeContext';
import type { KeyValueStorage } from '../services/plainStorage';
import type { ColorScheme } from '../theme/colors';

export interface Preferences {
  language: Language | 'system';
  appearance: ColorScheme | 'system';
}

export type PreferencesStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createStore<Preferences>()(
    persist((): Preferences => ({ language: 'system', appearance: 'system' }), {
      name: 'ondam.preferences',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

export function usePreferences(): Preferences {
  return useStore(useRuntime().preferencesStore);
}
