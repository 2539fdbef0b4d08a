import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { CONTRACTS_KEY } from './contracts';
import { readData } from './http/apiClient';
import { UNCACHED_QUERY_OPTIONS } from './queryClient';
import { getTransactionKey, PENDING_TRANSACTIONS_KEY } from './transactions';
import type { AmountLimit, CreatedTransaction, Payment, PaymentKind, Quote, TransactionRequest } from './types';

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

export function useCreateTransaction(): (request: TransactionRequest) => Promise<CreatedTransaction> {
  const { memberApi, queryClient, idempotencyKeys } = useRuntime();

  return async (body) => {
    const { contractId, kind, amountKrw, paymentAccountId, dueDate } = body;
    const payment: Payment = { contractId, kind, amountKrw, paymentAccountId, dueDate };
    try {
      const transaction = await idempotencyKeys.sendWithKey(payment, (key) =>
        readData(memberApi.POST('/transactions', { body, params: { header: { 'Idempotency-Key': key } } })),
      );
      queryClient.setQueryData(getTransactionKey(transaction.id), transaction);
      return transaction;
    } finally {
      // Also after a timeout, when the payment may have gone through.
      void queryClient.invalidateQueries({ queryKey: CONTRACTS_KEY });
      void queryClient.invalidateQueries({ queryKey: PENDING_TRANSACTIONS_KEY });
    }
  };
}
