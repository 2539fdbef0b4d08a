import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimDraftApi } from '../../api/claimDrafts';
import type { Claim } from '../../api/types';
import { useClaimUploads } from '../../hooks/useClaimUploads';
import { getCurrentMessage, listNewDocuments } from '../../lib/claims';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { BackGuard } from '../shared/BackGuard';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { ConfirmActionDialog } from '../shared/ConfirmActionDialog';
import { StepScreen } from '../shared/StepScreen';
import { SubmitButton } from '../shared/SubmitButton';
import { ClaimConsent } from './ClaimConsent';
import { DocumentEditor } from './DocumentEditor';

/** Answers a reviewer's request for more information. */
export function RequestedDocumentsStep({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useRuntime().services;
  const { submitClaim } = useClaimDraftApi(claim.id);
  const uploadQueue = useClaimUploads(claim);
  const isOffline = useIsOffline();
  const [hasConsent, setHasConsent] = useState(false);
  const [isSkipDialogOpen, setIsSkipDialogOpen] = useState(false);
  const hasNewDocument = listNewDocuments(claim).length > 0;
  const hasUploads = uploadQueue.uploads.length > 0;
  const isReady = hasNewDocument && !hasUploads && hasConsent;
  return (
    <StepScreen
      header={{ title: t('claims.addDocument') }}
      question={t('claims.request.question')}
      description={t('claims.request.description')}
      footer={
        <SubmitButton
          label={t('claims.request.submit')}
          isDisabled={!isReady || isOffline}
          onSubmit={() => submitClaim().then(haptics.signalSuccess)}
        />
      }
    >
      <OfflineNotice />
      <Banner
        icon="chatbubble-ellipses"
        tone="warning"
        title={t('claims.request.fromReviewer')}
        message={getCurrentMessage(claim) ?? undefined}
      />
      <DocumentEditor claim={claim} uploadQueue={uploadQueue} />
      <ClaimConsent isChecked={hasConsent} onToggle={() => setHasConsent(!hasConsent)} />
      {!hasNewDocument && !hasUploads && (
        <Button
          label={t('claims.request.skip.action')}
          variant="text"
          size="small"
          onPress={() => setIsSkipDialogOpen(true)}
        />
      )}
      {isSkipDialogOpen && (
        <ConfirmActionDialog
          title={t('claims.request.skip.title')}
          message={t('claims.request.skip.message')}
          actionLabel={t('claims.request.skip.confirm')}
          onConfirm={submitClaim}
          onClose={() => setIsSkipDialogOpen(false)}
        />
      )}
      <BackGuard hasUnsavedInput={hasUploads} />
    </StepScreen>
  );
}
