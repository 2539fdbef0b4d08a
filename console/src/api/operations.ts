import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { apiClient, readData } from './apiClient';
import type { Operations, RetryTarget } from './types';

const OPERATIONS_KEY = ['operations'];

/** A retry only enqueues a job, which normally ends within this time. */
const JOB_RUN_TIME_MS = 1500;

/** Does not poll, which would keep the staff session from timing out. */
export function useOperations(): UseQueryResult<Operations> {
  return useQuery({ queryKey: OPERATIONS_KEY, queryFn: () => readData(apiClient.GET('/staff/operations')) });
}

export function useRetry(target: RetryTarget): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      readData(
        target.kind === 'exchange_rates'
          ? apiClient.POST('/staff/operations/exchange-rates/retry')
          : apiClient.POST('/staff/operations/{kind}/{id}/retry', { params: { path: target } }),
      ),
    onSuccess: () => new Promise((resolve) => setTimeout(resolve, JOB_RUN_TIME_MS)),
    // Not awaited: the refetch may remove the row, whose own callbacks would then not run.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: OPERATIONS_KEY }),
  });
}
