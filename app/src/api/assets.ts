import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import type { UploadOptions } from './http/FileClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import type { AssetFields, AssetOverview, ExchangeRate } from './types';

const SYNC_POLL_INTERVAL_MS = 1500;

export const ASSETS_KEY = ['assets'];

interface AssetApi {
  /** Repeating it with the same `id` adds no second asset. */
  createAsset: (fields: AssetFields) => Promise<void>;
  updateAsset: (id: string, fields: Omit<AssetFields, 'id'>) => Promise<void>;
  deleteAsset: (id: string) => Promise<void>;
  uploadPhoto: (options: UploadOptions) => Promise<void>;
  deletePhoto: () => Promise<void>;
}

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

export function useExchangeRates(): UseQueryResult<{ items: ExchangeRate[] }> {
  const { memberApi } = useRuntime();
  return useQuery({ queryKey: ['exchangeRates'], queryFn: () => readData(memberApi.GET('/exchange-rates')) });
}

export function useAssetApi(): AssetApi {
  const { memberApi, memberFiles, queryClient } = useRuntime();

  function reloadAssets(): Promise<void> {
    void queryClient.invalidateQueries({ queryKey: ['retirement'] });
    return queryClient.invalidateQueries({ queryKey: ASSETS_KEY });
  }

  async function reloadAfter(write: Promise<unknown>): Promise<void> {
    try {
      await write;
    } catch (error) {
      // After a timeout the write may have taken effect.
      void reloadAssets();
      throw error;
    }
    await reloadAssets();
  }

  return {
    createAsset: (body) => reloadAfter(readData(memberApi.POST('/assets', { body }))),
    updateAsset: (id, body) => reloadAfter(readData(memberApi.PUT('/assets/{id}', { params: { path: { id } }, body }))),
    deleteAsset: (id) => reloadAfter(readData(memberApi.DELETE('/assets/{id}', { params: { path: { id } } }))),
    uploadPhoto: (options) => reloadAfter(memberFiles.uploadFile('/me/photo', options)),
    deletePhoto: () => reloadAfter(readData(memberApi.DELETE('/me/photo'))),
  };
}
