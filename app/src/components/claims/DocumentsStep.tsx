import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/types';
import type { UploadQueueState } from '../../hooks/useUploadQueue';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { Button } from '../shared/Button';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { DocumentChecklist } from './DocumentChecklist';
import { DocumentEditor } from './DocumentEditor';

interface DocumentsStepProps {
  header: StepHeader;
  claim: Claim;
  uploadQueue: UploadQueueState;
  onNext: () => void;
  children: ReactNode;
}

export function DocumentsStep({ header, claim, uploadQueue, onNext, children }: DocumentsStepProps): ReactNode {
  const { t } = useTranslation();
  const { treatmentType, checklist } = claim;
  return (
    <StepScreen
      header={header}
      question={t('claims.documents.question')}
      description={treatmentType ? t(`claims.documents.descriptions.${treatmentType}`) : undefined}
      footer={
        <Button label={t('claims.documents.next')} isDisabled={uploadQueue.uploads.length > 0} onPress={onNext} />
      }
    >
      <OfflineNotice />
      <DocumentChecklist kinds={checklist} />
      <DocumentEditor claim={claim} uploadQueue={uploadQueue} />
      {children}
    </StepScreen>
  );
}
