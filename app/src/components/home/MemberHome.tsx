import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetOverview } from '../../api/assets';
import { useContracts } from '../../api/contracts';
import { useReloadCulture } from '../../api/culture';
import { usePendingTransactions } from '../../api/transactions';
import { useProfile } from '../../api/users';
import { useFormatters } from '../../hooks/useFormatters';
import { usePickerRecovery } from '../../hooks/usePickerRecovery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSyncContractsAndConnections } from '../../hooks/useSyncContractsAndConnections';
import { useSyncWhenStale } from '../../hooks/useSyncWhenStale';
import { getToday } from '../../lib/dates';
import { getGreetingName } from '../../lib/names';
import { FreezeBanner } from '../account-freeze/FreezeBanner';
import { ActionItemList } from '../action-items/ActionItemList';
import { ClaimsRow } from '../claims/ClaimsRow';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { WifiWarning } from '../connectivity/WifiWarning';
import { ContractsPlaceholder } from '../contracts/ContractsPlaceholder';
import { CultureFeed } from '../culture/CultureFeed';
import { TodayLiteratureCard } from '../culture/TodayLiteratureCard';
import { NotificationBell } from '../notifications/NotificationBell';
import { UpcomingSchedule } from '../schedule/UpcomingSchedule';
import { Card } from '../shared/Card';
import { Deferred } from '../shared/Deferred';
import { Skeleton } from '../shared/Skeleton';
import { TabHeader } from '../shared/TabHeader';
import { TabScreen } from '../shared/TabScreen';
import { TwoColumns } from '../shared/TwoColumns';
import { ContractSummary } from './ContractSummary';
import { NetWorthSummary } from './NetWorthSummary';

export function MemberHome(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: profile } = useProfile();
  const { data: contracts, error } = useContracts();
  // A query renders again only for the properties read so far, and it can fail before the deferred body mounts.
  const { data: overview, isError: hasOverviewFailed, refetch: refetchOverview } = useAssetOverview();
  const syncContractsAndConnections = useSyncContractsAndConnections();
  const reloadCulture = useReloadCulture();
  const refreshControl = useRefreshControl(() => Promise.all([syncContractsAndConnections(), reloadCulture()]));
  useSyncWhenStale();
  usePickerRecovery();
  // Reloads the balances and the action items when a pending transaction settles.
  usePendingTransactions();

  return (
    <TabScreen hasGradient refreshControl={refreshControl}>
      <TabHeader
        overline={formatDate(getToday(), 'weekday')}
        title={profile ? t('home.greeting', { name: getGreetingName(profile.name) }) : t('home.greetingWithoutName')}
        action={<NotificationBell />}
        refreshControl={refreshControl}
      />
      {/* Without cached data the body is only skeletons, and the first requests need not wait for them. */}
      <Deferred isImmediate={overview !== undefined}>
        <TwoColumns
          widthRatio={1.5}
          aside={
            <>
              <TodayLiteratureCard />
              <CultureFeed wideColumnCount={2} />
            </>
          }
        >
          <FreezeBanner />
          <WifiWarning isDismissible />
          {contracts && <OfflineBanner updatedAt={contracts.syncedAt} />}
          <ActionItemList />
          <NetWorthSummary overview={overview} hasFailed={hasOverviewFailed} onRetry={() => void refetchOverview()} />
          {contracts ? (
            <ContractSummary contracts={contracts.items} />
          ) : (
            <ContractsPlaceholder error={error} skeleton={<Skeleton rowCounts={[1]} />} />
          )}
          <UpcomingSchedule />
          {contracts?.items.some(({ type }) => type === 'insurance') && (
            <Card>
              <ClaimsRow />
            </Card>
          )}
        </TwoColumns>
      </Deferred>
    </TabScreen>
  );
}
