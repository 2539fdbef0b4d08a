import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Waits for a running refresh instead of canceling it. A failed page is retried only on request. */
export async function loadNextPage(query: UseInfiniteQueryResult<unknown>): Promise<void> {
  if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) {
    return;
  }
  if (query.isFetching) {
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}
