import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import { useScreenQuery } from './screenQueries';
import type { OccurrenceList, ScheduleItemFields, ScheduleMonth, ShortfallResult } from './types';
import { ignoreNotFound, reloadAfterWrite } from './writes';

export const SCHEDULE_KEY = ['schedule'];

interface ScheduleItemApi {
  /** A repeated call with the same `id` adds no second item. */
  createItem: (id: string, fields: ScheduleItemFields) => Promise<void>;
  updateItem: (id: string, fields: ScheduleItemFields) => Promise<void>;
  deleteItem: (id: string) => Promise<void>;
}

export function useScheduleMonth(month: string): UseQueryResult<ScheduleMonth> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...SCHEDULE_KEY, month],
    queryFn: () => readData(memberApi.GET('/schedule', { params: { query: { month } } })),
  });
}

export function useUpcomingSchedule(): UseQueryResult<OccurrenceList> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...SCHEDULE_KEY, 'upcoming'],
    queryFn: () => readData(memberApi.GET('/schedule/upcoming')),
  });
}

export function useShortfall(): UseQueryResult<ShortfallResult> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...SCHEDULE_KEY, 'shortfall'],
    queryFn: () => readData(memberApi.GET('/schedule/shortfall')),
  });
}

export function useScheduleItemApi(): ScheduleItemApi {
  const { memberApi, queryClient } = useRuntime();

  const reloadAfter = (write: Promise<unknown>): Promise<void> =>
    reloadAfterWrite(write, () => queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY }));

  return {
    createItem: (id, fields) => reloadAfter(readData(memberApi.POST('/schedule', { body: { ...fields, id } }))),
    updateItem: (id, body) =>
      reloadAfter(readData(memberApi.PUT('/schedule/{id}', { params: { path: { id } }, body }))),
    deleteItem: (id) =>
      reloadAfter(readData(memberApi.DELETE('/schedule/{id}', { params: { path: { id } } })).catch(ignoreNotFound)),
  };
}
