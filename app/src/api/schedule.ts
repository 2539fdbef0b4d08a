import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../lib/apiError';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import type { Occurrence, ScheduleItemFields, ScheduleMonth } from './types';

export const SCHEDULE_KEY = ['schedule'];

interface ScheduleItemApi {
  /** A repeated call with the same `id` adds no second item. */
  createItem: (id: string, fields: ScheduleItemFields) => Promise<void>;
  updateItem: (id: string, fields: ScheduleItemFields) => Promise<void>;
  deleteItem: (id: string) => Promise<void>;
}

export function useScheduleMonth(month: string): UseQueryResult<ScheduleMonth> {
  const { memberApi } = useRuntime();
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...SCHEDULE_KEY, month],
    queryFn: () => readData(memberApi.GET('/schedule', { params: { query: { month } } })),
  });
}

export function useUpcomingSchedule(): UseQueryResult<{ items: Occurrence[] }> {
  const { memberApi } = useRuntime();
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...SCHEDULE_KEY, 'upcoming'],
    queryFn: () => readData(memberApi.GET('/schedule/upcoming')),
  });
}

export function useScheduleItemApi(): ScheduleItemApi {
  const { memberApi, queryClient } = useRuntime();

  async function reloadAfter(write: Promise<unknown>): Promise<void> {
    const reloadSchedule = (): Promise<void> => queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY });
    try {
      await write;
    } catch (error) {
      // After a timeout the write may have taken effect.
      void reloadSchedule();
      throw error;
    }
    await reloadSchedule();
  }

  return {
    createItem: (id, fields) => reloadAfter(readData(memberApi.POST('/schedule', { body: { ...fields, id } }))),
    updateItem: (id, body) =>
      reloadAfter(readData(memberApi.PUT('/schedule/{id}', { params: { path: { id } }, body }))),
    async deleteItem(id) {
      try {
        await reloadAfter(readData(memberApi.DELETE('/schedule/{id}', { params: { path: { id } } })));
      } catch (error) {
        // An earlier attempt or another device has already deleted it.
        if (!hasErrorCode(error, 'NOT_FOUND')) {
          throw error;
        }
      }
    },
  };
}
