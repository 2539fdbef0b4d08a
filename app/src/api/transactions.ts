import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { CONTRACTS_KEY, reloadContracts } from './contracts';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import { useScreenQuery } from './screenQueries';
import type { Transaction } from './types';

const PENDING_POLL_INTERVAL_MS = 3000;

export const PENDING_TRANSACTIONS_KEY = ['pendingTransactions'];

export function getTransactionKey(id: string): string[] {
  return ['transactions', id];
}

/** Polls while the transaction is pending. */
export function useTransaction(id: string): UseQueryResult<Transaction> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    queryKey: getTransactionKey(id),
    queryFn: () => readData(memberApi.GET('/transactions/{id}', { params: { path: { id } } })),
    refetchInterval: ({ state }) => state.data?.state === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

export function useRecentTransactions(contractId: string): UseQueryResult<{ items: Transaction[] }> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...CONTRACTS_KEY, contractId, 'transactions'],
    queryFn: () => readData(memberApi.GET('/contracts/{id}/transactions', { params: { path: { id: contractId } } })),
  });
}

/** Polls while any is pending, and reloads the contracts when one has settled. */
export function usePendingTransactions(): Transaction[] {
  const { memberApi, queryClient } = useRuntime();

  async function fetchPendingTransactions(): Promise<Transaction[]> {
    const { items } = await readData(memberApi.GET('/transactions/pending'));
    const previousItems = queryClient.getQueryData<Transaction[]>(PENDING_TRANSACTIONS_KEY) ?? [];
    const pendingIds = items.map(({ id }) => id);
    if (previousItems.some(({ id }) => !pendingIds.includes(id))) {
      void reloadContracts(queryClient);
    }
    return items;
  }

  const { data = [] } = useScreenQuery({
    queryKey: PENDING_TRANSACTIONS_KEY,
    queryFn: fetchPendingTransactions,
    refetchInterval: ({ state }) => Boolean(state.data?.length) && PENDING_POLL_INTERVAL_MS,
  });
  return data;
}
