import { createStore, type StoreApi, useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';

interface ConnectionState {
  isDeviceConnected: boolean;
  /** Whether the latest request received a response from the API. */
  isApiReachable: boolean;
  isWifi: boolean;
  /** Lasts until the app closes. */
  isWifiWarningDismissed: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    isDeviceConnected: true,
    isApiReachable: true,
    isWifi: false,
    isWifiWarningDismissed: false,
  }));
}

export function useConnectionState(): ConnectionState {
  return useStore(useRuntime().connectionStore);
}

export function useIsOffline(): boolean {
  return useStore(useRuntime().connectionStore, (state) => !state.isDeviceConnected || !state.isApiReachable);
}
