import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import type { Occurrence } from './types';

export const SCHEDULE_KEY = ['schedule'];

export function useUpcomingSchedule(): UseQueryResult<{ items: Occurrence[] }> {
  const { memberApi } = useRuntime();
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...SCHEDULE_KEY, 'upcoming'],
    queryFn: () => readData(memberApi.GET('/schedule/upcoming')),
  });
}
