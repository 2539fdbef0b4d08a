import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionApi } from '../../api/deletionRequests';
import type { DeletionRequest, DeletionRequestList } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../state/connectionStore';
import { MemberPinStep } from '../auth/MemberPinStep';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { SegmentedControl } from '../shared/SegmentedControl';
import { StepScreen } from '../shared/StepScreen';
import { ClosureBlockers } from './ClosureBlockers';
import { RemovedData, RetainedRecords } from './DeletionScope';

interface RequestStepsProps {
  requestList: DeletionRequestList;
  onCreated: (request: DeletionRequest) => void;
}

/** Explains a data deletion or an account closure, then takes the PIN. */
export function RequestSteps({ requestList, onCreated }: RequestStepsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { createRequest } = useDeletionApi();
  const isOffline = useIsOffline();
  const [kind, setKind] = useState<'data' | 'closure'>('data');
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const closesAccount = kind === 'closure';
  const lastDeletedAt = requestList.items[0]?.dataDeletedAt;

  if (isEnteringPin) {
    return (
      <MemberPinStep
        description={t(`deletion.${kind}.pinPurpose`)}
        onSubmit={(pin) => createRequest({ pin, closesAccount }).then(onCreated)}
        onCancel={() => setIsEnteringPin(false)}
      />
    );
  }
  return (
    <StepScreen
      header={{ title: t('deletion.title') }}
      question={t(`deletion.${kind}.question`)}
      description={t(`deletion.${kind}.description`)}
      footer={
        <Button label={t(`deletion.${kind}.submit`)} isDisabled={isOffline} onPress={() => setIsEnteringPin(true)} />
      }
    >
      <SegmentedControl
        options={[
          { value: 'data', label: t('deletion.dataOnly') },
          { value: 'closure', label: t('deletion.closeAccount') },
        ]}
        selectedValue={kind}
        onSelect={setKind}
      />
      <OfflineNotice />
      {!closesAccount && lastDeletedAt ? (
        <Banner
          icon="checkmark-circle"
          tone="success"
          message={t('deletion.lastDeleted', { time: formatDateTime(lastDeletedAt) })}
        />
      ) : null}
      {closesAccount && <ClosureBlockers blockers={requestList.closureBlockers} />}
      <RemovedData closesAccount={closesAccount} />
      <RetainedRecords />
    </StepScreen>
  );
}
