import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { ASSETS_KEY, SYNC_POLL_INTERVAL_MS } from './assets';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import { useScreenQuery } from './screenQueries';
import type { Coverage } from './types';

/** Under the assets' prefix, which is reloaded whenever a contract or a connection changes. */
const COVERAGE_KEY = [...ASSETS_KEY, 'coverage'];

/** Polls while a linked insurer is syncing. */
export function useCoverage(): UseQueryResult<Coverage> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: COVERAGE_KEY,
    queryFn: () => readData(memberApi.GET('/coverage')),
    refetchInterval: ({ state }) => state.data?.isSyncing === true && SYNC_POLL_INTERVAL_MS,
  });
}
