import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { apiClient, readData } from './apiClient';
import { SESSION_KEY } from './session';
import type { AccountChanges, Invitation, NewAccount, StaffAccount } from './types';

const ACCOUNTS_KEY = ['accounts'];

export function useAccounts(): UseQueryResult<StaffAccount[]> {
  return useQuery({
    queryKey: ACCOUNTS_KEY,
    queryFn: () => readData(apiClient.GET('/staff/accounts')),
    select: ({ items }) => items,
  });
}

export function useCreateAccount(): UseMutationResult<Invitation, Error, NewAccount> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(apiClient.POST('/staff/accounts', { body })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCOUNTS_KEY }),
  });
}

export function useUpdateAccount(id: string): UseMutationResult<StaffAccount, Error, AccountChanges> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(apiClient.PATCH('/staff/accounts/{id}', { params: { path: { id } }, body })),
    onSuccess(account) {
      if (queryClient.getQueryData<StaffAccount>(SESSION_KEY)?.id === id) {
        queryClient.setQueryData(SESSION_KEY, account);
      }
      return queryClient.invalidateQueries({ queryKey: ACCOUNTS_KEY });
    },
  });
}

export function useResetAccount(id: string): UseMutationResult<Invitation, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => readData(apiClient.POST('/staff/accounts/{id}/reset', { params: { path: { id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCOUNTS_KEY }),
  });
}
