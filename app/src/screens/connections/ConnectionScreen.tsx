import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetOverview } from '../../api/assets';
import { OfflineBanner } from '../../components/connectivity/OfflineBanner';
import { ConnectionAssets } from '../../components/connections/ConnectionAssets';
import { ConnectionButtons } from '../../components/connections/ConnectionButtons';
import { ConnectionSummary } from '../../components/connections/ConnectionSummary';
import { UnlinkButton } from '../../components/connections/UnlinkButton';
import { Button } from '../../components/shared/Button';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';
import { StatusView } from '../../components/shared/StatusView';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';

export function ConnectionScreen({ route, navigation }: RootScreenProps<'Connection'>): ReactNode {
  const { t } = useTranslation();
  const { formatInstitutionName } = useFormatters();
  const overviewQuery = useAssetOverview();
  const overview = overviewQuery.data;
  const connection = overview?.connections.find(({ id }) => id === route.params.connectionId);

  if (!overview || !connection) {
    return (
      <Screen title={t('connections.title')} wideLayout="page">
        <QueryView query={overviewQuery} skeleton={<Skeleton hasHeaderCard rowCounts={[3]} asideRowCounts={[2]} />}>
          {() => (
            <StatusView
              icon="unlink"
              tone="neutral"
              title={t('connections.detail.missing.title')}
              message={t('connections.detail.missing.message')}
            >
              <Button
                label={t('connections.seeAssets')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Assets' })}
              />
            </StatusView>
          )}
        </QueryView>
      </Screen>
    );
  }

  const name = formatInstitutionName(connection);
  const assets = overview.items.filter(({ connectionId }) => connectionId === connection.id);
  return (
    <Screen
      title={name}
      footer={<ConnectionButtons connection={connection} />}
      aside={
        <>
          <ConnectionAssets assets={assets} categories={overview.categories} connection={connection} />
          <UnlinkButton connectionId={connection.id} name={name} />
        </>
      }
    >
      <OfflineBanner updatedAt={overview.calculatedAt} />
      <ConnectionSummary connection={connection} />
    </Screen>
  );
}
