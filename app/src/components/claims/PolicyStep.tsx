import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolicyOptions } from '../../api/claimDrafts';
import type { Accident, NewClaim, PolicyOption } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { isClaimable } from '../../lib/claims';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { QueryView } from '../shared/QueryView';
import { Skeleton } from '../shared/Skeleton';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { SubmitButton } from '../shared/SubmitButton';
import { PolicyOptionList } from './PolicyOptionList';

interface PolicyStepProps {
  header: StepHeader;
  accident: Accident;
  isPreselected: (policy: PolicyOption) => boolean;
  onSubmit: (fields: NewClaim) => Promise<void>;
  children?: ReactNode;
}

export function PolicyStep({ header, accident, isPreselected, onSubmit, children }: PolicyStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const query = usePolicyOptions(accident);
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});
  const selectedIds = (query.data?.policies ?? [])
    .filter((policy) => isClaimable(policy) && (choicesById[policy.id] ?? isPreselected(policy)))
    .map(({ id }) => id);
  const [contractId = '', ...additionalContractIds] = selectedIds;

  return (
    <StepScreen
      header={header}
      question={t('claims.policy.question')}
      description={`${formatDate(accident.accidentDate, 'full')} · ${t(`claims.treatments.${accident.treatmentType}`)}`}
      footer={
        <SubmitButton
          label={
            selectedIds.length > 1 ? t('claims.policy.next', { policyCount: selectedIds.length }) : t('common.next')
          }
          isDisabled={selectedIds.length === 0 || isOffline}
          onSubmit={() => onSubmit({ ...accident, contractId, additionalContractIds })}
        />
      }
    >
      <OfflineNotice />
      <QueryView query={query} skeleton={<Skeleton rowCounts={[3]} />}>
        {(options) => (
          <PolicyOptionList
            options={options}
            selectedIds={selectedIds}
            onToggle={(id) => setChoicesById({ ...choicesById, [id]: !selectedIds.includes(id) })}
          />
        )}
      </QueryView>
      {children}
    </StepScreen>
  );
}
