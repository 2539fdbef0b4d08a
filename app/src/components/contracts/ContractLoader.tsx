import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContracts } from '../../api/contracts';
import type { Contract } from '../../api/types';
import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { Skeleton } from '../shared/Skeleton';
import { StatusView } from '../shared/StatusView';
import { ContractsPlaceholder } from './ContractsPlaceholder';

interface ContractLoaderProps {
  contractId: string;
  children: (contract: Contract, syncedAt: string) => ReactNode;
}

/** Resolves a route's `contractId`, with a whole screen for the loading, failed and unknown cases. */
export function ContractLoader({ contractId, children }: ContractLoaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error } = useContracts();
  const contract = data?.items.find(({ id }) => id === contractId);
  if (data && contract) {
    return children(contract, data.syncedAt);
  }

  return (
    <Screen title={t('contracts.detailTitle')} wideLayout="page">
      {data ? (
        <StatusView
          icon="search"
          tone="neutral"
          title={t('contracts.notFound.title')}
          message={t('contracts.notFound.message')}
        >
          <Button
            label={t('contracts.title')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Contracts' }, { pop: true })}
          />
        </StatusView>
      ) : (
        <ContractsPlaceholder error={error} skeleton={<Skeleton hasHeaderCard rowCounts={[4]} />} />
      )}
    </Screen>
  );
}
