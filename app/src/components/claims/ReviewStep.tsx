import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimDraftApi } from '../../api/claimDrafts';
import type { Claim, PaymentAccount } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { Banner } from '../shared/Banner';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { SubmitButton } from '../shared/SubmitButton';
import { ClaimConsent } from './ClaimConsent';
import { ClaimDetails } from './ClaimDetails';

interface ReviewStepProps {
  header: StepHeader;
  claim: Claim;
  account: PaymentAccount;
  onChangeAccount: () => void;
}

export function ReviewStep({ header, claim, account, onChangeAccount }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatAccount } = useFormatters();
  const { haptics } = useRuntime().services;
  const { updateClaim, submitClaim } = useClaimDraftApi(claim.id);
  const isOffline = useIsOffline();
  const [hasConsent, setHasConsent] = useState(false);
  const hasDocument = claim.documents.length > 0;
  const claimCount = 1 + claim.additionalContractIds.length;

  // A failure is not shown here, because the submission saves the account again.
  const autosaveAccount = useEffectEvent((payoutAccountId: string) =>
    updateClaim({ payoutAccountId }).catch(() => null),
  );
  useEffect(() => void autosaveAccount(account.id), [account.id]);

  async function submitDraft(): Promise<void> {
    await updateClaim({ payoutAccountId: account.id });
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
          isDisabled={!hasDocument || !hasConsent || isOffline}
          onSubmit={submitDraft}
        />
      }
    >
      <OfflineNotice />
      {!hasDocument && <Banner icon="alert-circle" tone="warning" message={t('claims.review.needsDocument')} />}
      {claim.isPastClaimPeriod && <Banner icon="time" tone="warning" message={t('claims.pastClaimPeriod')} />}
      <ClaimDetails claim={claim} />
      <Card>
        <DetailRow
          label={t('claims.fields.payoutAccount')}
          value={formatAccount(account)}
          action={{ label: t('payments.confirm.change'), onPress: onChangeAccount }}
        />
      </Card>
      <ClaimConsent isChecked={hasConsent} onToggle={() => setHasConsent(!hasConsent)} />
    </StepScreen>
  );
}
