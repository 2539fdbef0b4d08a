import { createStore, type Mutate, type StoreApi, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SignInMethod } from '../api/types';
import type { Language } from '../lib/language';
import { useRuntime } from '../runtime/RuntimeContext';
import type { KeyValueStorage } from '../services/plainStorage';
import type { ColorScheme } from '../theme/colors';

export interface Preferences {
  language: Language | 'system';
  appearance: ColorScheme | 'system';
  areAmountsHidden: boolean;
  lastSignInMethod: SignInMethod | null;
  /** Whether this device holds a biometric key. Reading the key itself would show a prompt. */
  isBiometricsEnabled: boolean;
}

export type PreferencesStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createStore<Preferences>()(
    persist(
      (): Preferences => ({
        language: 'system',
        appearance: 'system',
        areAmountsHidden: false,
        lastSignInMethod: null,
        isBiometricsEnabled: false,
      }),
      {
        name: 'ondam.preferences',
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}

export function usePreferences(): Preferences {
  return useStore(useRuntime().preferencesStore);
}
