import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ChannelScheduler } from '../runtime/ChannelScheduler';

export const NOTIFICATION_PERMISSION_KEY = ['notificationPermission'];

/** Whether the system lets the app show the notifications of `channel`. Read again on each return to the app. */
export function useNotificationPermission(channel: ChannelScheduler): UseQueryResult<boolean> {
  return useQuery({
    queryKey: [...NOTIFICATION_PERMISSION_KEY, channel.channelId],
    queryFn: () => channel.isPermitted(),
    staleTime: 0,
  });
}
