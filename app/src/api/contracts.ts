import { type QueryClient, useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { ACTION_ITEMS_KEY } from './actionItems';
import { ASSETS_KEY } from './assets';
import { readData } from './http/apiClient';
import { PAYMENT_ACCOUNTS_KEY } from './paymentAccounts';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import { RETIREMENT_KEY } from './retirement';
import { SCHEDULE_KEY } from './schedule';
import { useScreenQuery } from './screenQueries';
import type { ContractDetail, ContractList } from './types';

/** The prefix of every query that a sync or a transaction changes. */
export const CONTRACTS_KEY = ['contracts'];

/** Reloads the contracts and everything that the server derives from them. */
export async function reloadContracts(queryClient: QueryClient): Promise<void> {
  const queryKeys = [CONTRACTS_KEY, ASSETS_KEY, SCHEDULE_KEY, RETIREMENT_KEY, ACTION_ITEMS_KEY];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useContracts(): UseQueryResult<ContractList> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: CONTRACTS_KEY,
    queryFn: () => readData(memberApi.GET('/contracts')),
  });
}

export function useContractDetail(id: string): UseQueryResult<ContractDetail> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...CONTRACTS_KEY, id],
    queryFn: () => readData(memberApi.GET('/contracts/{id}', { params: { path: { id } } })),
  });
}

/** Has the server copy the member's data from the core system, then reloads it. */
export function useSyncContracts(): UseMutationResult<unknown, Error, void> {
  const { memberApi, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => readData(memberApi.POST('/contracts/sync')),
    onSuccess: () =>
      Promise.all([reloadContracts(queryClient), queryClient.invalidateQueries({ queryKey: PAYMENT_ACCOUNTS_KEY })]),
  });
}

/** Reloads the contracts when `records`, each of which has changed a contract on the server, first appear or differ. */
export function useReloadContractsFor(records: { id: string }[] = []): void {
  const { queryClient } = useRuntime();
  const recordIds = records.map(({ id }) => id).join();
  useEffect(() => {
    if (recordIds !== '') {
      void reloadContracts(queryClient);
    }
  }, [queryClient, recordIds]);
}
