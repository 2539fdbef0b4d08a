import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import { useScreenQuery } from './screenQueries';
import type { ActionItem } from './types';

export const ACTION_ITEMS_KEY = ['actionItems'];

export function useActionItems(): UseQueryResult<{ items: ActionItem[] }> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: ACTION_ITEMS_KEY,
    queryFn: () => readData(memberApi.GET('/action-items')),
  });
}
