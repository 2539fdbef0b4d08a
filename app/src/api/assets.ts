import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import type { AssetOverview } from './types';

const SYNC_POLL_INTERVAL_MS = 1500;

export const ASSETS_KEY = ['assets'];

/** Polls while any connection is syncing. */
export function useAssetOverview(): UseQueryResult<AssetOverview> {
  const { memberApi } = useRuntime();
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: ASSETS_KEY,
    queryFn: () => readData(memberApi.GET('/assets')),
    refetchInterval: ({ state }) =>
      Boolean(state.data?.connections.some(({ isSyncing }) => isSyncing)) && SYNC_POLL_INTERVAL_MS,
  });
}
