import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from './plainStorage';

// Keeps tokens out of backups, so a restored phone counts as a new device.
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The iOS keychain or Android keystore; null in browsers. */
export const secureStorage: KeyValueStorage | null = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
