import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { CONTRACTS_KEY } from './contracts';
import { readData } from './http/apiClient';
import { UNCACHED_QUERY_OPTIONS } from './queryClient';
import { getTransactionKey } from './transactions';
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
    const identity = [body.contractId, body.kind, body.amountKrw, body.paymentAccountId, body.dueDate];
    try {
      const transaction = await idempotencyKeys.sendWithKey(identity, (key) =>
        readData(memberApi.POST('/transactions', { body, params: { header: { 'Idempotency-Key': key } } })),
      );
      queryClient.setQueryData(getTransactionKey(transaction.id), transaction);
      return transaction;
    } finally {
      // Also after a timeout, when the payment may have gone through.
      void queryClient.invalidateQueries({ queryKey: CONTRACTS_KEY });
    }
  };
}
