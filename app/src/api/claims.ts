import { useInfiniteQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { useReloadContractsFor } from './contracts';
import { readData } from './http/apiClient';
import { useRefetchOnFocus, useScreenQuery } from './screenQueries';
import type { Claim, ClaimSummary } from './types';

const PAYOUT_POLL_INTERVAL_MS = 5000;

/** The prefix of the list and of each claim. */
export const CLAIMS_KEY = ['claims'];
export const CLAIM_LIST_KEY = [...CLAIMS_KEY, 'list'];

export function getClaimKey(id: string): string[] {
  return [...CLAIMS_KEY, 'detail', id];
}

function isAwaitingPayout(claim: ClaimSummary | undefined): boolean {
  return claim?.state === 'approved' && !claim.isPayoutRefused;
}

/** Polls while a claim awaits its payout, and reloads the contracts when it is paid. */
export function useClaims(): UseInfiniteQueryResult<ClaimSummary[]> {
  const { memberApi } = useRuntime();
  useRefetchOnFocus(CLAIM_LIST_KEY);
  const query = useInfiniteQuery({
    queryKey: CLAIM_LIST_KEY,
    queryFn: ({ pageParam }) =>
      readData(memberApi.GET('/claims', { params: { query: { cursor: pageParam || undefined } } })),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    refetchInterval({ state }) {
      const claims = state.data?.pages.flatMap(({ items }) => items) ?? [];
      return claims.some(isAwaitingPayout) && PAYOUT_POLL_INTERVAL_MS;
    },
  });
  useReloadContractsFor(query.data?.filter(({ state }) => state === 'paid'));
  return query;
}

/** Polls while the claim awaits its payout, and reloads the contracts when it is paid. */
export function useClaim(id: string): UseQueryResult<Claim> {
  const { memberApi } = useRuntime();
  const query = useScreenQuery({
    queryKey: getClaimKey(id),
    queryFn: () => readData(memberApi.GET('/claims/{id}', { params: { path: { id } } })),
    refetchInterval: ({ state }) => isAwaitingPayout(state.data) && PAYOUT_POLL_INTERVAL_MS,
    // A reviewer or another channel may have changed it at any time.
    staleTime: 0,
  });
  useReloadContractsFor(query.data?.state === 'paid' ? [query.data] : []);
  return query;
}
