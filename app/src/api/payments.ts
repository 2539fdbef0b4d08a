import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../lib/apiError';
import { useRuntime } from '../runtime/RuntimeContext';
import { useBiometricsApi } from './biometrics';
import { reloadContracts } from './contracts';
import { readData } from './http/apiClient';
import { UNCACHED_QUERY_OPTIONS } from './queryClient';
import { getTransactionKey, PENDING_TRANSACTIONS_KEY } from './transactions';
import type { AmountLimit, CreatedTransaction, Payment, PaymentKind, Quote, TransactionRequest } from './types';
import { PROFILE_KEY } from './users';

export function useAmountLimit(contractId: string, kind: PaymentKind): UseQueryResult<AmountLimit> {
  const { memberApi } = useRuntime();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['amountLimit', contractId, kind],
    queryFn: () => readData(memberApi.GET('/transactions/limit', { params: { query: { contractId, kind } } })),
  });
}

export function useQuote(payment: Payment): UseQueryResult<Quote> {
  const { memberApi } = useRuntime();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['quote', payment],
    queryFn: () => readData(memberApi.POST('/transactions/quote', { body: payment })),
  });
}

interface PaymentApi {
  createTransaction: (request: TransactionRequest) => Promise<CreatedTransaction>;
  /** Signs a challenge that the server binds to this payment. */
  createWithBiometrics: (request: TransactionRequest, promptMessage: string) => Promise<CreatedTransaction>;
}

export function usePaymentApi(): PaymentApi {
  const { sendWithProof } = useBiometricsApi();
  const { memberApi, queryClient, idempotencyKeys } = useRuntime();

  async function createTransaction(body: TransactionRequest): Promise<CreatedTransaction> {
    const { contractId, kind, amountKrw, paymentAccountId, dueDate } = body;
    const payment: Payment = { contractId, kind, amountKrw, paymentAccountId, dueDate };
    try {
      const transaction = await idempotencyKeys.sendWithKey(payment, (key) =>
        readData(memberApi.POST('/transactions', { body, params: { header: { 'Idempotency-Key': key } } })),
      );
      queryClient.setQueryData(getTransactionKey(transaction.id), transaction);
      return transaction;
    } catch (error) {
      if (hasErrorCode(error, 'ACCOUNT_FROZEN')) {
        void queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
      }
      throw error;
    } finally {
      // Also after a timeout, when the payment may have gone through.
      void reloadContracts(queryClient);
      void queryClient.invalidateQueries({ queryKey: PENDING_TRANSACTIONS_KEY });
    }
  }

  return {
    createTransaction,
    async createWithBiometrics({ securityCode, ...payment }, promptMessage) {
      const { challenge } = await readData(memberApi.POST('/transactions/challenges', { body: payment }));
      return sendWithProof(challenge, promptMessage, (biometricProof) =>
        createTransaction({ ...payment, securityCode, biometricProof }),
      );
    },
  };
}
