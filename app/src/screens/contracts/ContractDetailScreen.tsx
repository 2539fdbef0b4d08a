import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContractDetail } from '../../api/contracts';
import { useRecentTransactions } from '../../api/transactions';
import type { Contract } from '../../api/types';
import { OfflineBanner } from '../../components/connectivity/OfflineBanner';
import { ContractActions } from '../../components/contracts/ContractActions';
import { ContractHeaderCard } from '../../components/contracts/ContractHeaderCard';
import { ContractLoader } from '../../components/contracts/ContractLoader';
import { ContractTerms } from '../../components/contracts/ContractTerms';
import { PensionTaxCredit } from '../../components/contracts/PensionTaxCredit';
import { Banner } from '../../components/shared/Banner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { SectionTitle } from '../../components/shared/SectionTitle';
import { Skeleton } from '../../components/shared/Skeleton';
import { PendingTransactionBanners } from '../../components/transactions/PendingTransactionBanners';
import { TransactionList } from '../../components/transactions/TransactionList';
import { useContractsRefreshControl } from '../../hooks/useContractsRefreshControl';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { RootScreenProps } from '../../navigation/routes';

export function ContractDetailScreen({ route }: RootScreenProps<'ContractDetail'>): ReactNode {
  return (
    <ContractLoader contractId={route.params.contractId}>
      {(contract, syncedAt) => <ContractDetail contract={contract} syncedAt={syncedAt} />}
    </ContractLoader>
  );
}

function ContractDetail({ contract, syncedAt }: { contract: Contract; syncedAt: string }): ReactNode {
  const { t } = useTranslation();
  const { formatProductName } = useFormatters();
  const refreshControl = useContractsRefreshControl();
  const detailQuery = useContractDetail(contract.id);
  const transactionsQuery = useRecentTransactions(contract.id);
  const hasActions = contract.availableKinds.length > 0 || contract.type === 'insurance';
  const actions = hasActions && <ContractActions contract={contract} />;
  const isWide = useIsWideLayout();
  const transactions = (
    <>
      {detailQuery.isPending && <Skeleton rowCounts={[3]} />}
      {detailQuery.data && (
        <>
          <SectionTitle title={t('contracts.recentTransactions')} />
          <QueryView query={transactionsQuery} skeleton={<Skeleton rowCounts={[3]} />}>
            {({ items }) => <TransactionList transactions={items} />}
          </QueryView>
        </>
      )}
    </>
  );
  return (
    <Screen
      title={formatProductName(contract)}
      refreshControl={refreshControl}
      footer={!isWide && actions}
      aside={transactions}
    >
      <OfflineBanner updatedAt={syncedAt} />
      <PendingTransactionBanners contractId={contract.id} />
      <ContractHeaderCard contract={contract} terms={detailQuery.data?.terms} />
      {contract.status !== 'active' && <Banner message={t(`contracts.statusNotice.${contract.status}`)} />}
      {contract.isRetained && (
        <Banner icon="archive" title={t('deletion.keptUnderLaw')} message={t('deletion.retainedContract')} />
      )}
      {/* Below the terms, the buttons would be out of view. */}
      {isWide && actions}
      <PensionTaxCredit contract={contract} />
      <QueryView query={detailQuery} skeleton={<Skeleton rowCounts={[4]} />}>
        {(detail) => <ContractTerms contract={detail} />}
      </QueryView>
    </Screen>
  );
}
