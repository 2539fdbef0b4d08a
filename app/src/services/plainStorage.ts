import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Not encrypted: member data must be encrypted before it is stored here. */
export const plainStorage: KeyValueStorage = AsyncStorage;
