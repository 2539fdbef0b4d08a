import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';

/** Whether the system lets the app show notifications. Read again on each return to the app. */
export function useNotificationPermission(): UseQueryResult<boolean> {
  const { notifications } = useRuntime().services;
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications?.isPermitted() ?? false,
    staleTime: 0,
  });
}
