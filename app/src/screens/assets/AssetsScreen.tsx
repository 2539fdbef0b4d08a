import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetOverview } from '../../api/assets';
import type { Asset } from '../../api/types';
import { AssetFormSheet } from '../../components/assets/AssetFormSheet';
import { AssetHubSummary } from '../../components/assets/AssetHubSummary';
import { AssetRow } from '../../components/assets/AssetRow';
import { CategoryHeading } from '../../components/assets/CategoryHeading';
import { NoAssets } from '../../components/assets/NoAssets';
import { SignInPrompt } from '../../components/auth/SignInPrompt';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { ErrorState } from '../../components/shared/ErrorState';
import { Skeleton } from '../../components/shared/Skeleton';
import { TabHeader } from '../../components/shared/TabHeader';
import { TabScreen } from '../../components/shared/TabScreen';
import { useAddAction } from '../../hooks/useAddAction';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSyncContractsAndConnections } from '../../hooks/useSyncContractsAndConnections';
import { type AssetListItem, type ChartSlice, listAssetItems, listChartSlices } from '../../lib/assets';
import type { TabScreenProps } from '../../navigation/routes';
import { useIsMember } from '../../state/authStore';

export function AssetsScreen(props: TabScreenProps<'Assets'>): ReactNode {
  const { t } = useTranslation();
  if (useIsMember()) {
    return <AssetHub {...props} />;
  }
  return (
    <TabScreen emptyContent={<SignInPrompt />}>
      <TabHeader title={t('assets.title')} />
    </TabScreen>
  );
}

function AssetHub({ route, navigation }: TabScreenProps<'Assets'>): ReactNode {
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const { data: overview, error, refetch } = useAssetOverview();
  const refreshControl = useRefreshControl(useSyncContractsAndConnections());
  const [selectedSliceId, setSelectedSliceId] = useState<ChartSlice['id'] | null>(null);
  const [formTarget, setFormTarget] = useState<Asset | 'new' | null>(null);
  const isWide = useIsWideLayout();
  const slices = listChartSlices(overview?.categories ?? []);
  const selectedSlice = slices.find(({ id }) => id === selectedSliceId);

  useAddAction(route.params?.action, () => {
    navigation.setParams({ action: undefined });
    setSelectedSliceId(null);
    setFormTarget('new');
  });

  // Stable, so that a poll or an opened form renders no row again.
  const openAsset = useCallback(
    (asset: Asset) => {
      if (asset.contractId !== null) {
        rootNavigation.navigate('ContractDetail', { contractId: asset.contractId });
      } else if (asset.connectionId !== null) {
        rootNavigation.navigate('Connection', { connectionId: asset.connectionId });
      } else {
        setFormTarget(asset);
      }
    },
    [rootNavigation],
  );

  function renderItem(item: AssetListItem): ReactElement {
    if (item.kind === 'heading') {
      return <CategoryHeading {...item.total} />;
    }
    const { asset, isFirst, isLast } = item;
    const connection = overview?.connections.find(({ id }) => id === asset.connectionId);
    return <AssetRow asset={asset} connection={connection} isFirst={isFirst} isLast={isLast} onPress={openAsset} />;
  }

  return (
    <>
      <TabScreen
        refreshControl={refreshControl}
        summary={
          overview && (
            <AssetHubSummary
              overview={overview}
              slices={slices}
              selectedSlice={selectedSlice}
              onSelectSlice={setSelectedSliceId}
              onAddAsset={() => setFormTarget('new')}
            />
          )
        }
        items={overview && listAssetItems(overview, selectedSlice)}
        renderItem={renderItem}
        itemGap={0}
        emptyContent={
          overview ? isWide && <NoAssets /> : error && <ErrorState error={error} onRetry={() => void refetch()} />
        }
      >
        <TabHeader title={t('assets.title')} action={<NotificationBell />} refreshControl={refreshControl} />
        {!overview && !error && <Skeleton hasHeaderCard rowCounts={[3]} asideRowCounts={[2, 3]} />}
      </TabScreen>
      {formTarget !== null && (
        <AssetFormSheet asset={formTarget === 'new' ? null : formTarget} onClose={() => setFormTarget(null)} />
      )}
    </>
  );
}
