import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';

/** Whether the system lets the app show the daily literature. Read again on each return to the app. */
export function useNotificationPermission(): UseQueryResult<boolean> {
  const { dailyLiteratureScheduler } = useRuntime();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => dailyLiteratureScheduler.isPermitted(),
    staleTime: 0,
  });
}
