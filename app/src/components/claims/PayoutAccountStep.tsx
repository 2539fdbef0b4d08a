import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimDraftApi } from '../../api/claimDrafts';
import { usePaymentAccounts } from '../../api/paymentAccounts';
import type { Claim } from '../../api/types';
import { useAccountSelection } from '../../hooks/useAccountSelection';
import { AccountChoiceStep } from '../payment-accounts/AccountChoiceStep';

/** Sends a refused payout again. */
export function PayoutAccountStep({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const { retryPayout } = useClaimDraftApi(claim.id);
  const accounts = usePaymentAccounts().data?.items ?? [];
  const otherAccounts = accounts.filter(({ id }) => id !== claim.payoutAccountId);
  const refusedAccounts = accounts.filter(({ id }) => id === claim.payoutAccountId);
  const selection = useAccountSelection([...otherAccounts, ...refusedAccounts]);
  return (
    <AccountChoiceStep
      header={{ title: t('claims.timeline.payout') }}
      question={t('claims.refusedPayout.question')}
      description={t('claims.refusedPayout.description')}
      submitLabel={t('claims.refusedPayout.submit')}
      selection={selection}
      onSubmit={retryPayout}
    />
  );
}
