import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { useAreDueRemindersEnabled } from '../state/dueRemindersStore';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import { SCHEDULE_KEY } from './schedule';
import type { DueDateList } from './types';

/** Loads only while reminders are on, and again whenever the schedule is reloaded. */
export function useDueDates(): UseQueryResult<DueDateList> {
  const { memberApi } = useRuntime();
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...SCHEDULE_KEY, 'dueDates'],
    queryFn: () => readData(memberApi.GET('/schedule/due-dates')),
    enabled: useAreDueRemindersEnabled(),
  });
}
