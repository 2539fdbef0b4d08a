import { createStore, type StoreApi, useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';

interface AuthState {
  /** False until the stored preferences, sign-in and offline cache are loaded. */
  isRestored: boolean;
  userId: string | null;
  /** Whether the PIN alone can sign in here. */
  isDeviceRegistered: boolean;
  /** Whether the server, not the member, ended the last sign-in. */
  hasSessionExpired: boolean;
  /** Whether the last sign-in ended because the account was closed. */
  isAccountClosed: boolean;
  /** Increases with every sign-in, which closes the screens that led to it. */
  signInCount: number;
}

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(): AuthStore {
  return createStore<AuthState>(() => ({
    isRestored: false,
    userId: null,
    isDeviceRegistered: false,
    hasSessionExpired: false,
    isAccountClosed: false,
    signInCount: 0,
  }));
}

export function useAuthState(): AuthState {
  return useStore(useRuntime().authStore);
}

export function useIsMember(): boolean {
  return useStore(useRuntime().authStore, (state) => state.userId !== null);
}
