import { useInfiniteQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { useRefetchOnFocus, useScreenQuery } from './screenQueries';
import { SECURITY_DEVICES_KEY } from './securityDevices';
import type { Device, LoginRecord } from './types';

const DEVICES_KEY = ['devices'];
const LOGIN_RECORDS_KEY = ['loginRecords'];

export function useDevices(): UseQueryResult<{ items: Device[] }> {
  const { memberApi } = useRuntime();
  return useScreenQuery({ queryKey: DEVICES_KEY, queryFn: () => readData(memberApi.GET('/devices')) });
}

export function useRemoveDevice(): (id: string) => Promise<void> {
  const { memberApi, queryClient } = useRuntime();
  return async (id) => {
    try {
      await readData(memberApi.DELETE('/devices/{id}', { params: { path: { id } } }));
    } finally {
      void queryClient.invalidateQueries({ queryKey: DEVICES_KEY });
      void queryClient.invalidateQueries({ queryKey: SECURITY_DEVICES_KEY });
    }
  };
}

export function useLoginRecords(): UseInfiniteQueryResult<LoginRecord[]> {
  const { memberApi } = useRuntime();
  useRefetchOnFocus(LOGIN_RECORDS_KEY);
  return useInfiniteQuery({
    queryKey: LOGIN_RECORDS_KEY,
    queryFn: ({ pageParam }) =>
      readData(memberApi.GET('/login-records', { params: { query: { cursor: pageParam || undefined } } })),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
