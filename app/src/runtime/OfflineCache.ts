import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import type { DeviceServices } from '../services/deviceServices';
import type { KeyValueStorage } from '../services/plainStorage';

const CACHE_STORAGE_KEY = 'ondam.offlineCache';
const ENCRYPTION_KEY_NAME = 'ondam.offlineCacheKey';

/** Persists the queries marked `isAvailableOffline`, encrypted. Without a secure store nothing is persisted. */
export class OfflineCache {
  private unsubscribe: (() => void) | null = null;
  private openUserId: string | null = null;

  constructor(
    private readonly services: DeviceServices,
    private readonly queryClient: QueryClient,
  ) {}

  async openCache(userId: string): Promise<void> {
    this.closeCache();
    const encryptionKey = await this.getOrCreateKey().catch(() => null);
    if (!encryptionKey) {
      return;
    }

    this.openUserId = userId;
    const options = {
      queryClient: this.queryClient,
      persister: createAsyncStoragePersister({
        storage: this.createStorage(userId, encryptionKey),
        key: CACHE_STORAGE_KEY,
      }),
      // Discards the cache of another member, or of a release whose responses may have another shape.
      buster: `${userId}:${this.services.deviceInfo.appVersion}`,
      maxAge: Infinity,
      dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, shouldDehydrateMutation: () => false },
    };
    // Rejects after it has removed an unreadable cache, which the next responses refill.
    await persistQueryClientRestore(options).catch(() => undefined);
    this.unsubscribe = persistQueryClientSubscribe(options);
  }

  async eraseCache(): Promise<void> {
    this.closeCache();
    await Promise.allSettled([
      this.services.plainStorage.removeItem(CACHE_STORAGE_KEY),
      this.services.secureStorage?.removeItem(ENCRYPTION_KEY_NAME),
    ]);
  }

  /** The cache stays open, so later responses fill it again. */
  async eraseEntries(): Promise<void> {
    await this.services.plainStorage.removeItem(CACHE_STORAGE_KEY).catch(() => undefined);
  }

  private closeCache(): void {
    this.unsubscribe?.();
    this.openUserId = null;
  }

  private async getOrCreateKey(): Promise<string | null> {
    const { secureStorage, crypto } = this.services;
    if (!secureStorage) {
      return null;
    }
    const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
    if (storedKey) {
      return storedKey;
    }
    const newKey = await crypto.generateKey();
    await secureStorage.setItem(ENCRYPTION_KEY_NAME, newKey);
    return newKey;
  }

  private createStorage(userId: string, encryptionKey: string): KeyValueStorage {
    const { plainStorage, crypto } = this.services;
    return {
      getItem: async (key) => {
        const encryptedText = await plainStorage.getItem(key);
        return encryptedText && crypto.decryptText(encryptedText, encryptionKey);
      },
      setItem: async (key, value) => {
        const encryptedText = await crypto.encryptText(value, encryptionKey);
        // The persister throttles writes, so one can arrive after sign-out.
        if (this.openUserId === userId) {
          await plainStorage.setItem(key, encryptedText);
        }
      },
      removeItem: (key) => plainStorage.removeItem(key),
    };
  }
}

/** Unlike React Query's default, keeps a query whose latest refetch failed, which is when the cache is needed. */
function shouldPersistQuery(query: Query): boolean {
  return query.meta?.isAvailableOffline === true && query.state.data !== undefined;
}
