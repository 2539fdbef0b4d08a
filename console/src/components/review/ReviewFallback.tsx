import { Skeleton } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSearchOutline } from 'react-icons/io5';
import { hasErrorCode } from '../../lib/apiError';
import { EmptyState } from '../shared/EmptyState';
import { ErrorState } from '../shared/ErrorState';
import { SkeletonList } from '../shared/SkeletonList';
import { ReviewLayout } from './ReviewLayout';

/** Shown while `query` has no data. */
export function ReviewFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  if (hasErrorCode(query.error, 'NOT_FOUND', 'INVALID_REQUEST')) {
    return (
      <EmptyState icon={IoSearchOutline} title={t('review.notFound.title')} message={t('review.notFound.message')} />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <ReviewLayout
      documents={
        <>
          <Skeleton h={24} w={180} my={5} />
          <Skeleton flex={1} />
        </>
      }
      header={<Skeleton h={24} w={160} />}
      details={<SkeletonList rowCount={8} rowHeight={30} />}
      decision={<Skeleton h={44} />}
    />
  );
}
