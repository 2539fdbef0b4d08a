import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { CONTRACTS_KEY } from './contracts';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import type { Transaction } from './types';

const PENDING_POLL_INTERVAL_MS = 3000;

export function getTransactionKey(id: string): string[] {
  return ['transactions', id];
}

/** Polls while the transaction is pending. */
export function useTransaction(id: string): UseQueryResult<Transaction> {
  const { memberApi } = useRuntime();
  const query = useQuery({
    queryKey: getTransactionKey(id),
    queryFn: () => readData(memberApi.GET('/transactions/{id}', { params: { path: { id } } })),
    refetchInterval: ({ state }) => state.data?.state === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
  useReloadAfterSettlement({ isPending: query.data?.state === 'pending' });
  return query;
}

/** Polls while one of the transactions is pending. */
export function useRecentTransactions(contractId: string): UseQueryResult<{ items: Transaction[] }> {
  const { memberApi } = useRuntime();
  const query = useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...CONTRACTS_KEY, contractId, 'transactions'],
    queryFn: () => readData(memberApi.GET('/contracts/{id}/transactions', { params: { path: { id: contractId } } })),
    refetchInterval: ({ state }) => hasPendingTransaction(state.data?.items) && PENDING_POLL_INTERVAL_MS,
  });
  useReloadAfterSettlement({ isPending: hasPendingTransaction(query.data?.items) });
  return query;
}

export function hasPendingTransaction(transactions: Transaction[] = []): boolean {
  return transactions.some(({ state }) => state === 'pending');
}

/** Reloads the contracts when `isPending` turns false, because the balance has changed by then. */
function useReloadAfterSettlement({ isPending }: { isPending: boolean }): void {
  const { queryClient } = useRuntime();
  const wasPending = useRef(isPending);
  useEffect(() => {
    if (wasPending.current && !isPending) {
      void queryClient.invalidateQueries({ queryKey: CONTRACTS_KEY });
    }
    wasPending.current = isPending;
  }, [isPending, queryClient]);
}
