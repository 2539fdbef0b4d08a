import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssetOverview } from '../../api/types';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { HeaderCard } from '../shared/HeaderCard';
import { Skeleton } from '../shared/Skeleton';
import { SplitRow } from '../shared/SplitRow';
import { NetWorthTrendCard } from './NetWorthTrendCard';

interface NetWorthSummaryProps {
  overview: AssetOverview | undefined;
  hasFailed: boolean;
  onRetry: () => void;
}

export function NetWorthSummary({ overview, hasFailed, onRetry }: NetWorthSummaryProps): ReactNode {
  const { t } = useTranslation();

  if (overview) {
    return <NetWorthTrendCard overview={overview} />;
  }
  if (!hasFailed) {
    return <Skeleton hasHeaderCard rowCounts={[]} />;
  }
  return (
    <HeaderCard>
      <SplitRow>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('home.netWorthFailed')}
        </AppText>
        <Button label={t('common.retry')} variant="text" size="small" onPress={onRetry} />
      </SplitRow>
    </HeaderCard>
  );
}
