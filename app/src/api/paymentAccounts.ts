import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import { useScreenQuery } from './screenQueries';
import type { Bank, BankAccount, CodeSubmission, PaymentAccount, Verification } from './types';

export const PAYMENT_ACCOUNTS_KEY = ['paymentAccounts'];

interface AccountVerificationApi {
  sendDeposit: (account: BankAccount) => Promise<Verification>;
  addAccount: (submission: CodeSubmission) => Promise<PaymentAccount>;
}

export function usePaymentAccounts(): UseQueryResult<{ items: PaymentAccount[] }> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: PAYMENT_ACCOUNTS_KEY,
    queryFn: () => readData(memberApi.GET('/payment-accounts')),
  });
}

export function useBanks(): UseQueryResult<{ items: Bank[] }> {
  const { memberApi } = useRuntime();
  return useQuery({ queryKey: ['banks'], queryFn: () => readData(memberApi.GET('/payment-accounts/banks')) });
}

export function useAccountVerificationApi(): AccountVerificationApi {
  const { memberApi, queryClient } = useRuntime();
  return {
    sendDeposit: (body) => readData(memberApi.POST('/payment-accounts/verifications', { body })),
    async addAccount(body) {
      try {
        return await readData(memberApi.POST('/payment-accounts', { body }));
      } finally {
        // Also after a timeout, when the account may have been added.
        void queryClient.invalidateQueries({ queryKey: PAYMENT_ACCOUNTS_KEY });
      }
    },
  };
}
