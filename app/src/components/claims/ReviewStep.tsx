import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimDraftApi } from '../../api/claimDrafts';
import { usePaymentAccounts } from '../../api/paymentAccounts';
import type { Claim } from '../../api/types';
import { useAccountSelection } from '../../hooks/useAccountSelection';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { Banner } from '../shared/Banner';
import { LinkBanner } from '../shared/LinkBanner';
import { QueryView } from '../shared/QueryView';
import { Skeleton } from '../shared/Skeleton';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { SubmitButton } from '../shared/SubmitButton';
import { ClaimConsent } from './ClaimConsent';
import { ClaimDetails } from './ClaimDetails';
import { PayoutAccountCard } from './PayoutAccountCard';

interface ReviewStepProps {
  header: StepHeader;
  claim: Claim;
  onAddDocument: () => void;
}

export function ReviewStep({ header, claim, onAddDocument }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useRuntime().services;
  const { updateClaim, submitClaim } = useClaimDraftApi(claim.id);
  const isOffline = useIsOffline();
  const accountsQuery = usePaymentAccounts();
  const selection = useAccountSelection(accountsQuery.data?.items, claim.payoutAccountId ?? undefined);
  const payoutAccountId = selection.selectedAccount?.id;
  const [hasConsent, setHasConsent] = useState(false);
  const hasDocument = claim.documents.length > 0;
  const claimCount = 1 + claim.additionalContractIds.length;

  // A failure is not shown here, because the submission saves the account again.
  const autosaveAccount = useEffectEvent(() => updateClaim({ payoutAccountId }).catch(() => null));
  useEffect(() => {
    if (payoutAccountId !== undefined) {
      void autosaveAccount();
    }
  }, [payoutAccountId]);

  async function submitDraft(): Promise<void> {
    await updateClaim({ payoutAccountId });
    await submitClaim();
    haptics.signalSuccess();
  }

  return (
    <StepScreen
      header={header}
      question={t('claims.review.question')}
      description={t('claims.review.description')}
      footer={
        <SubmitButton
          label={claimCount > 1 ? t('claims.review.submitSeveral', { claimCount }) : t('claims.review.submit')}
          isDisabled={!hasDocument || payoutAccountId === undefined || !hasConsent || isOffline}
          onSubmit={submitDraft}
        />
      }
    >
      <OfflineNotice />
      {!hasDocument && (
        <LinkBanner
          icon="document-attach"
          tone="warning"
          title={t('claims.documents.question')}
          message={t('claims.review.needsDocument')}
          onPress={onAddDocument}
        />
      )}
      {claim.isPastClaimPeriod && <Banner icon="time" tone="warning" message={t('claims.pastClaimPeriod')} />}
      <ClaimDetails claim={claim} />
      <QueryView query={accountsQuery} skeleton={<Skeleton rowCounts={[1]} />}>
        {() => <PayoutAccountCard selection={selection} />}
      </QueryView>
      <ClaimConsent isChecked={hasConsent} onToggle={() => setHasConsent(!hasConsent)} />
    </StepScreen>
  );
}
