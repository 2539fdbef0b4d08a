import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetOverview } from '../../api/assets';
import { useFormatters } from '../../hooks/useFormatters';
import { NetWorthCard } from '../assets/NetWorthCard';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { HeaderCard } from '../shared/HeaderCard';
import { Icon } from '../shared/Icon';
import { Skeleton } from '../shared/Skeleton';
import { SplitRow } from '../shared/SplitRow';
import { Touchable } from '../shared/Touchable';

export function NetWorthSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const navigation = useNavigation();
  const { data: overview, isError, refetch } = useAssetOverview();

  if (overview) {
    return (
      <Touchable
        aria-label={t('home.openAssets', { amount: formatKrw(overview.netWorthKrw) })}
        onPress={() => navigation.navigate('Tabs', { screen: 'Assets' })}
      >
        <NetWorthCard overview={overview} trailing={<Icon name="chevron-forward" color="caption" />} />
      </Touchable>
    );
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
