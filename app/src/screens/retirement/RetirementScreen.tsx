import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetirementOverview } from '../../api/retirement';
import { RetirementPlanner } from '../../components/retirement/RetirementPlanner';
import { Button } from '../../components/shared/Button';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';
import { StatusView } from '../../components/shared/StatusView';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSyncContractsAndConnections } from '../../hooks/useSyncContractsAndConnections';
import type { RootScreenProps } from '../../navigation/routes';

export function RetirementScreen({ navigation }: RootScreenProps<'Retirement'>): ReactNode {
  const { t } = useTranslation();
  const query = useRetirementOverview();
  const refreshControl = useRefreshControl(useSyncContractsAndConnections());

  if (query.data?.plan) {
    return (
      <RetirementPlanner
        overview={query.data}
        storedPlan={query.data.plan}
        updatedAt={query.dataUpdatedAt}
        refreshControl={refreshControl}
      />
    );
  }
  return (
    <Screen title={t('retirement.title')} wideLayout="page" refreshControl={refreshControl}>
      <QueryView query={query} skeleton={<Skeleton hasHeaderCard rowCounts={[3]} asideRowCounts={[3]} />}>
        {(overview) => (
          <StatusView
            icon="leaf"
            tone="pension"
            title={t('retirement.pastAgeRange.title', { maxTargetAge: overview.maxTargetAge })}
            message={t('retirement.pastAgeRange.message')}
          >
            <Button
              label={t('retirement.pastAgeRange.action')}
              variant="tonal"
              onPress={() => navigation.popTo('Tabs', { screen: 'Assets' })}
            />
          </StatusView>
        )}
      </QueryView>
    </Screen>
  );
}
