import { Button } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function LoadMoreButton({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button variant="subtle" flex="none" loading={query.isFetchingNextPage} onClick={() => void query.fetchNextPage()}>
      {t(query.isFetchNextPageError ? 'common.retry' : 'common.loadMore')}
    </Button>
  );
}
