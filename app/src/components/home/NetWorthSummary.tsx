import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssetOverview } from '../../api/types';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { HeaderCard } from '../shared/HeaderCard';
import { Skeleton } from '../shared/Skeleton';
import { SplitRow } from '../shared/SplitRow';
import { NetWorthTrendCard } from './NetWorthTrendCard';

export function NetWorthSummary({ query }: { query: UseQueryResult<AssetOverview> }): ReactNode {
  const { t } = useTranslation();
  const { data: overview, isError, refetch } = query;

  if (overview) {
    return <NetWorthTrendCard overview={overview} />;
  }
  if (!isError) {
    return <Skeleton hasHeaderCard rowCounts={[]} />;
  }
  return (
    <HeaderCard>
      <SplitRow>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('home.netWorthFailed')}
        </AppText>
        <Button label={t('common.retry')} variant="text" size="small" onPress={() => void refetch()} />
      </SplitRow>
    </HeaderCard>
  );
}
