import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { isMemberQuery, OFFLINE_QUERY_OPTIONS, PUBLIC_KEY } from '../api/queryClient';
import type { DeviceServices } from '../services/deviceServices';

const STORAGE_KEY = 'ondam.publicCache';
/** Android cannot read a stored value above 2 MB, and Hangul takes three bytes a character. */
const MAX_STORED_CHARACTER_COUNT = 600_000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

interface StoredCache {
  appVersion: string;
  queries: StoredQuery[];
}

/** Persists the most recently loaded queries under `PUBLIC_KEY`, unencrypted, for guests and members alike. */
export class PublicCache {
  constructor(
    private readonly services: DeviceServices,
    private readonly queryClient: QueryClient,
  ) {}

  async openCache(): Promise<void> {
    this.queryClient.setQueryDefaults(PUBLIC_KEY, { gcTime: OFFLINE_QUERY_OPTIONS.gcTime });
    // The next response replaces a cache that could not be read or written.
    await this.restoreQueries().catch(() => undefined);
    this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success' && !isMemberQuery(event.query)) {
        this.saveQueries().catch(() => undefined);
      }
    });
  }

  private async restoreQueries(): Promise<void> {
    const storedText = await this.services.plainStorage.getItem(STORAGE_KEY);
    if (!storedText) {
      return;
    }
    const cache: unknown = JSON.parse(storedText);
    // The responses of another release may have another shape.
    if (isStoredCache(cache) && cache.appVersion === this.services.deviceInfo.appVersion) {
      for (const { queryKey, data, updatedAt } of cache.queries) {
        this.queryClient.setQueryData(queryKey, data, { updatedAt });
      }
    }
  }

  private saveQueries(): Promise<void> {
    const cache: StoredCache = { appVersion: this.services.deviceInfo.appVersion, queries: this.selectQueries() };
    return this.services.plainStorage.setItem(STORAGE_KEY, JSON.stringify(cache));
  }

  private selectQueries(): StoredQuery[] {
    const newestQueries = this.queryClient
      .getQueryCache()
      .findAll({ queryKey: PUBLIC_KEY })
      .filter(({ state, meta }) => state.data !== undefined && meta?.isTransient !== true)
      .map(({ queryKey, state }) => ({ queryKey, data: state.data, updatedAt: state.dataUpdatedAt }))
      .sort((first, second) => second.updatedAt - first.updatedAt);

    const selectedQueries: StoredQuery[] = [];
    let remainingCharacterCount = MAX_STORED_CHARACTER_COUNT;
    for (const query of newestQueries) {
      const characterCount = JSON.stringify(query).length;
      if (characterCount <= remainingCharacterCount) {
        selectedQueries.push(query);
        remainingCharacterCount -= characterCount;
      }
    }
    return selectedQueries;
  }
}

function isStoredCache(value: unknown): value is StoredCache {
  return typeof value === 'object' && value !== null && 'appVersion' in value && 'queries' in value;
}
