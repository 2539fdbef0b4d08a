import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { CONTRACTS_KEY } from './contracts';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS, UNCACHED_QUERY_OPTIONS } from './queryClient';
import { useScreenQuery } from './screenQueries';
import type { Contribution, SalaryBand, TaxCredit, TaxCreditPreview } from './types';
import { reloadAfterWrite } from './writes';

const TAX_CREDIT_KEY = [...CONTRACTS_KEY, 'taxCredit'];

export function useTaxCredit(): UseQueryResult<TaxCredit> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: TAX_CREDIT_KEY,
    queryFn: () => readData(memberApi.GET('/tax-credit')),
  });
}

/** Null sends no request. */
export function useTaxCreditPreview(contribution: Contribution | null): UseQueryResult<TaxCreditPreview> {
  const { memberApi } = useRuntime();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: [...TAX_CREDIT_KEY, 'preview', contribution],
    queryFn: contribution ? () => readData(memberApi.POST('/tax-credit/preview', { body: contribution })) : skipToken,
  });
}

export function useSaveSalaryBand(): (salaryBand: SalaryBand) => Promise<void> {
  const { memberApi, queryClient } = useRuntime();
  return (salaryBand) =>
    reloadAfterWrite(readData(memberApi.PUT('/tax-credit/salary-band', { body: { salaryBand } })), () =>
      queryClient.invalidateQueries({ queryKey: TAX_CREDIT_KEY }),
    );
}
