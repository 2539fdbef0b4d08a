import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContracts } from '../../api/contracts';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { filterByGroup } from '../../lib/contracts';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineNotice } from '../connection/OfflineNotice';
import { getContractAppearance, GROUP_APPEARANCES } from '../contracts/contractAppearance';
import { ContractsPlaceholder } from '../contracts/ContractsPlaceholder';
import { ContractStatusBadge } from '../contracts/ContractStatusBadge';
import { NoContracts } from '../contracts/NoContracts';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { RadioRow } from '../shared/RadioRow';
import { Screen } from '../shared/Screen';
import { Skeleton } from '../shared/Skeleton';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { SubmitButton } from '../shared/SubmitButton';

interface PolicyStepProps {
  header: StepHeader;
  initialContractId?: string;
  onSubmit: (contractId: string) => Promise<void>;
  children?: ReactNode;
}

export function PolicyStep({ header, initialContractId, onSubmit, children }: PolicyStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatProductName } = useFormatters();
  const { data, error } = useContracts();
  const isOffline = useIsOffline();
  const isCompact = useIsCompactLayout();
  const [selectedId, setSelectedId] = useState(initialContractId ?? '');
  const policies = filterByGroup(data?.items ?? [], 'insurance');
  const hasSelection = policies.some(({ id }) => id === selectedId);

  if (policies.length === 0) {
    return (
      <Screen title={header.title}>
        {data ? (
          <NoContracts {...GROUP_APPEARANCES.insurance} message={t('claims.policy.none')} />
        ) : (
          <ContractsPlaceholder error={error} skeleton={<Skeleton rowCounts={[3]} />} />
        )}
      </Screen>
    );
  }
  return (
    <StepScreen
      header={header}
      question={t('claims.policy.question')}
      description={t('claims.policy.description')}
      footer={
        <SubmitButton
          label={t('common.next')}
          isDisabled={!hasSelection || isOffline}
          onSubmit={() => onSubmit(selectedId)}
        />
      }
    >
      <OfflineNotice />
      <View role="radiogroup" aria-label={t('claims.fields.policy')}>
        <Card>
          {policies.map((policy) => (
            <RadioRow
              key={policy.id}
              leading={!isCompact && <IconTile {...getContractAppearance(policy)} />}
              title={formatProductName(policy)}
              subtitle={policy.contractNo}
              trailing={policy.status !== 'active' && <ContractStatusBadge status={policy.status} />}
              isSelected={policy.id === selectedId}
              onPress={() => setSelectedId(policy.id)}
            />
          ))}
        </Card>
      </View>
      {children}
    </StepScreen>
  );
}
