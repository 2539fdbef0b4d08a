import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { CLAIMS_KEY } from './claims';
import { readData } from './http/apiClient';
import { IRP_KEY } from './irp';
import { useRefetchOnFocus, useScreenQuery } from './screenQueries';
import type { MemberNotification } from './types';

const UNREAD_POLL_INTERVAL_MS = 30_000;

const NOTIFICATIONS_KEY = ['notifications'];
const NOTIFICATION_LIST_KEY = [...NOTIFICATIONS_KEY, 'list'];
const UNREAD_COUNT_KEY = [...NOTIFICATIONS_KEY, 'unreadCount'];

export function useNotifications(): UseInfiniteQueryResult<MemberNotification[]> {
  const { memberApi } = useRuntime();
  useRefetchOnFocus(NOTIFICATION_LIST_KEY);
  return useInfiniteQuery({
    queryKey: NOTIFICATION_LIST_KEY,
    queryFn: ({ pageParam }) =>
      readData(memberApi.GET('/notifications', { params: { query: { cursor: pageParam || undefined } } })),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    staleTime: 0,
  });
}

/** Polls in the foreground. A new notification may be a decision, so it reloads the claims and IRP applications. */
export function useUnreadCount(): number {
  const { memberApi, queryClient } = useRuntime();

  async function fetchUnreadCount(): Promise<number> {
    const { unreadCount } = await readData(memberApi.GET('/notifications/unread-count'));
    const previousCount = queryClient.getQueryData<number>(UNREAD_COUNT_KEY) ?? unreadCount;
    if (unreadCount > previousCount) {
      for (const queryKey of [NOTIFICATION_LIST_KEY, CLAIMS_KEY, IRP_KEY]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    }
    return unreadCount;
  }

  const { data = 0 } = useScreenQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: fetchUnreadCount,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
  return data;
}

/** Takes the id of the notification. */
export function useMarkRead(): UseMutationResult<unknown, Error, string> {
  const { memberApi } = useRuntime();
  return useMutation({
    mutationFn: (id) => readData(memberApi.POST('/notifications/{id}/read', { params: { path: { id } } })),
    onSuccess: useReloadNotifiedData(),
  });
}

export function useMarkAllRead(): UseMutationResult<unknown, Error, void> {
  const { memberApi } = useRuntime();
  return useMutation({
    mutationFn: () => readData(memberApi.POST('/notifications/read-all')),
    onSuccess: useReloadNotifiedData(),
  });
}

/** Returns the function that reloads the notifications and the claims and IRP applications that they report on. */
export function useReloadNotifiedData(): () => Promise<unknown> {
  const { queryClient } = useRuntime();
  return () =>
    Promise.all(
      [NOTIFICATIONS_KEY, CLAIMS_KEY, IRP_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
}
