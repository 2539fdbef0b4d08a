import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoverage } from '../../api/coverage';
import { OfflineBanner } from '../../components/connectivity/OfflineBanner';
import { ContractsPlaceholder } from '../../components/contracts/ContractsPlaceholder';
import { CoverageOverview } from '../../components/coverage/CoverageOverview';
import { NoCoverage } from '../../components/coverage/NoCoverage';
import { OutdatedInsurerBanner } from '../../components/coverage/OutdatedInsurerBanner';
import { Banner } from '../../components/shared/Banner';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSyncContractsAndConnections } from '../../hooks/useSyncContractsAndConnections';

export function CoverageScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: coverage, error, dataUpdatedAt } = useCoverage();
  const refreshControl = useRefreshControl(useSyncContractsAndConnections());
  return (
    <Screen title={t('coverage.title')} wideLayout="page" refreshControl={refreshControl}>
      {coverage ? (
        <>
          <OfflineBanner updatedAt={dataUpdatedAt} />
          {coverage.isSyncing && <Banner icon="sync" tone="primary" message={t('coverage.syncing')} />}
          {coverage.outdatedConnections.map((connection) => (
            <OutdatedInsurerBanner key={connection.id} connection={connection} />
          ))}
          {coverage.policies.length > 0 ? <CoverageOverview coverage={coverage} /> : <NoCoverage />}
        </>
      ) : (
        <ContractsPlaceholder
          error={error}
          skeleton={<Skeleton hasHeaderCard rowCounts={[2]} asideRowCounts={[3, 2]} />}
        />
      )}
    </Screen>
  );
}
