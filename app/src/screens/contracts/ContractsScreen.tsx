import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContracts } from '../../api/contracts';
import { SignInPrompt } from '../../components/auth/SignInPrompt';
import { ClaimsRow } from '../../components/claims/ClaimsRow';
import { OfflineBanner } from '../../components/connectivity/OfflineBanner';
import { GROUP_APPEARANCES } from '../../components/contracts/contractAppearance';
import { ContractCard } from '../../components/contracts/ContractCard';
import { ContractsPlaceholder } from '../../components/contracts/ContractsPlaceholder';
import { NoContracts } from '../../components/contracts/NoContracts';
import { CoverageRow } from '../../components/coverage/CoverageRow';
import { IrpButton } from '../../components/irp/IrpButton';
import { IrpCard } from '../../components/irp/IrpCard';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { Card } from '../../components/shared/Card';
import { GridRow } from '../../components/shared/GridRow';
import { SegmentedControl } from '../../components/shared/SegmentedControl';
import { Skeleton } from '../../components/shared/Skeleton';
import { TabHeader } from '../../components/shared/TabHeader';
import { TabScreen } from '../../components/shared/TabScreen';
import { useContractsRefreshControl } from '../../hooks/useContractsRefreshControl';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { CONTRACT_GROUPS, type ContractGroup, filterByGroup, getDefaultGroup } from '../../lib/contracts';
import { splitIntoRows } from '../../lib/grid';
import type { TabScreenProps } from '../../navigation/routes';
import { useIsMember } from '../../state/authStore';

const GROUP_FOOTERS: Partial<Record<ContractGroup, ReactElement>> = {
  insurance: (
    <Card>
      <ClaimsRow />
    </Card>
  ),
  pension: <IrpCard />,
};

export function ContractsScreen(props: TabScreenProps<'Contracts'>): ReactNode {
  const { t } = useTranslation();
  if (useIsMember()) {
    return <MemberContracts {...props} />;
  }
  return (
    <TabScreen emptyContent={<SignInPrompt />}>
      <TabHeader title={t('contracts.title')} />
    </TabScreen>
  );
}

function MemberContracts({ route, navigation }: TabScreenProps<'Contracts'>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useContracts();
  const refreshControl = useContractsRefreshControl();
  const columnCount = useIsWideLayout() ? 2 : 1;
  const contracts = data?.items ?? [];
  const group = route.params?.group ?? getDefaultGroup(contracts);
  const groupContracts = filterByGroup(contracts, group);
  return (
    <TabScreen
      refreshControl={refreshControl}
      items={splitIntoRows(groupContracts, columnCount)}
      renderItem={(row) => (
        <GridRow
          columnCount={columnCount}
          cells={row.items.map((contract) => (
            <ContractCard key={contract.id} contract={contract} />
          ))}
        />
      )}
      footer={groupContracts.length > 0 ? GROUP_FOOTERS[group] : undefined}
      emptyContent={
        data ? (
          <NoContracts
            {...GROUP_APPEARANCES[group]}
            message={t(`contracts.empty.${group}`)}
            mainAction={group === 'pension' && <IrpButton />}
          />
        ) : (
          <ContractsPlaceholder error={error} skeleton={<Skeleton rowCounts={[2, 2]} asideRowCounts={[2]} />} />
        )
      }
    >
      <TabHeader title={t('contracts.title')} action={<NotificationBell />} refreshControl={refreshControl} />
      {data && <OfflineBanner updatedAt={data.syncedAt} />}
      <SegmentedControl
        options={CONTRACT_GROUPS.map((value) => ({ value, label: t(`contracts.groups.${value}`) }))}
        selectedValue={group}
        onSelect={(value) => navigation.setParams({ group: value })}
      />
      {group === 'insurance' && data && (
        <Card>
          <CoverageRow />
        </Card>
      )}
    </TabScreen>
  );
}
