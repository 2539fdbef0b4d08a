import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { ACTION_ITEMS_KEY } from './actionItems';
import { readData } from './http/apiClient';
import type { UploadOptions } from './http/FileClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import { RETIREMENT_KEY } from './retirement';
import { SCHEDULE_KEY } from './schedule';
import { useScreenQuery } from './screenQueries';
import type { AssetFields, AssetOverview, ExchangeRate, HistoryRange, NetWorthHistory } from './types';
import { ignoreNotFound, reloadAfterWrite } from './writes';

export const SYNC_POLL_INTERVAL_MS = 1500;

export const ASSETS_KEY = ['assets'];
const HISTORY_KEY = [...ASSETS_KEY, 'history'];

interface AssetApi {
  /** Repeating it with the same `id` adds no second asset. */
  createAsset: (fields: AssetFields) => Promise<void>;
  updateAsset: (id: string, fields: Omit<AssetFields, 'id'>) => Promise<void>;
  deleteAsset: (id: string) => Promise<void>;
  uploadPhoto: (options: UploadOptions) => Promise<void>;
  deletePhoto: () => Promise<void>;
}

function reloadDerivedQueries(queryClient: QueryClient): void {
  for (const queryKey of [RETIREMENT_KEY, SCHEDULE_KEY, ACTION_ITEMS_KEY]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function reloadAssets(queryClient: QueryClient): Promise<void> {
  reloadDerivedQueries(queryClient);
  return queryClient.invalidateQueries({ queryKey: ASSETS_KEY });
}

/** Polls while any connection is syncing. */
export function useAssetOverview(): UseQueryResult<AssetOverview> {
  const { memberApi, queryClient } = useRuntime();

  async function fetchOverview(): Promise<AssetOverview> {
    const overview = await readData(memberApi.GET('/assets'));
    const previousOverview = queryClient.getQueryData<AssetOverview>(ASSETS_KEY);
    if (previousOverview && describeSyncs(previousOverview) !== describeSyncs(overview)) {
      reloadDerivedQueries(queryClient);
      void queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
    }
    return overview;
  }

  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: ASSETS_KEY,
    queryFn: fetchOverview,
    refetchInterval: ({ state }) =>
      Boolean(state.data?.connections.some(({ isSyncing }) => isSyncing)) && SYNC_POLL_INTERVAL_MS,
  });
}

export function useNetWorthHistory(range: HistoryRange): UseQueryResult<NetWorthHistory> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...HISTORY_KEY, range],
    queryFn: () => readData(memberApi.GET('/assets/history', { params: { query: { range } } })),
  });
}

export function useExchangeRates(): UseQueryResult<{ items: ExchangeRate[] }> {
  const { memberApi } = useRuntime();
  return useQuery({ queryKey: ['exchangeRates'], queryFn: () => readData(memberApi.GET('/exchange-rates')) });
}

export function useAssetApi(): AssetApi {
  const { memberApi, memberFiles, queryClient } = useRuntime();

  const reloadAfter = (write: Promise<unknown>): Promise<void> =>
    reloadAfterWrite(write, () => reloadAssets(queryClient));

  return {
    createAsset: (body) => reloadAfter(readData(memberApi.POST('/assets', { body }))),
    updateAsset: (id, body) => reloadAfter(readData(memberApi.PUT('/assets/{id}', { params: { path: { id } }, body }))),
    deleteAsset: (id) =>
      reloadAfter(readData(memberApi.DELETE('/assets/{id}', { params: { path: { id } } })).catch(ignoreNotFound)),
    uploadPhoto: (options) => reloadAfter(memberFiles.uploadFile('/me/photo', options)),
    deletePhoto: () => reloadAfter(readData(memberApi.DELETE('/me/photo'))),
  };
}

/** Changes with each finished sync, also one that was too quick to be seen running. */
function describeSyncs({ connections }: AssetOverview): string {
  return connections.map(({ isSyncing, lastSyncAt }) => `${isSyncing}:${lastSyncAt}`).join();
}
