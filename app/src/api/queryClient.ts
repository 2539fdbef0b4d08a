import { type Query, QueryClient } from '@tanstack/react-query';

export const STALE_TIME_MS = 10_000;
const TRANSIENT_GC_TIME_MS = 300_000;

/** Spread into a query that must survive a cold start without a connection. */
export const OFFLINE_QUERY_OPTIONS = { meta: { isAvailableOffline: true }, gcTime: Infinity };

/** Spread into a query whose earlier answer must never be shown again. */
export const UNCACHED_QUERY_OPTIONS = { staleTime: 0, gcTime: 0 };

/** Starts the key of every query that holds no member data, and so outlives a sign-out or a data deletion. */
export const PUBLIC_KEY = ['public'];

/** Spread into a query under `PUBLIC_KEY` that must not be written to storage. */
export const TRANSIENT_QUERY_OPTIONS = { meta: { isTransient: true }, gcTime: TRANSIENT_GC_TIME_MS };

export function isMemberQuery({ queryKey }: Pick<Query, 'queryKey'>): boolean {
  return queryKey[0] !== PUBLIC_KEY[0];
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failure is shown at once with a retry button; automatic retries would multiply the 15 s timeout.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      // Mutations carry PINs, so none may be paused for later or retained.
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: OFFLINE_QUERY_OPTIONS.gcTime } },
    },
  });
}
