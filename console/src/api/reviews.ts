import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '../lib/apiError';
import { apiClient, readData } from './apiClient';
import type { QueueName, QueueSummary } from './types';

export function useQueueSummary(queueName: QueueName): UseQueryResult<QueueSummary> {
  return useQuery({
    queryKey: [queueName, 'queue', 'summary'],
    queryFn: () => readData(apiClient.GET(`/staff/${queueName}/summary`)),
  });
}

export function useRefreshQueue(queueName: QueueName): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: [queueName, 'queue'] });
}

/** Never refetched in the background: a decision must carry the version that the reviewer has read. */
export function useReviewQuery<Item>(
  queueName: QueueName,
  id: string,
  fetchItem: () => Promise<Item>,
): UseQueryResult<Item> {
  return useQuery({ queryKey: [queueName, 'review', id], queryFn: fetchItem, staleTime: Infinity, gcTime: 0 });
}

/** Stores the item that `sendAction` returns, or reloads the item if the action was based on outdated data. */
export function useReviewMutation<Item, Action>(
  queueName: QueueName,
  id: string,
  sendAction: (action: Action) => Promise<Item>,
): UseMutationResult<Item, Error, Action> {
  const queryClient = useQueryClient();
  const refreshQueue = useRefreshQueue(queueName);
  const queryKey = [queueName, 'review', id];
  return useMutation({
    mutationFn: sendAction,
    onSuccess: (item) => queryClient.setQueryData(queryKey, item),
    async onError(error) {
      if (hasErrorCode(error, 'VERSION_CONFLICT', 'STATE_CONFLICT', 'AMOUNT_EXCEEDS_COVERAGE')) {
        await queryClient.invalidateQueries({ queryKey });
      }
    },
    onSettled: refreshQueue,
  });
}
