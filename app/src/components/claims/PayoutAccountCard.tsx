import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountSelection } from '../../hooks/useAccountSelection';
import { AccountRow } from '../payment-accounts/AccountRow';
import { AccountSheet } from '../payment-accounts/AccountSheet';
import { Card } from '../shared/Card';
import { LinkBanner } from '../shared/LinkBanner';

/** The account that receives a claim's payout, or the link that adds the member's first one. */
export function PayoutAccountCard({ selection }: { selection: AccountSelection }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!selection.selectedAccount) {
    return (
      <LinkBanner
        icon="wallet"
        tone="warning"
        title={t('claims.review.needsAccount.title')}
        message={t('claims.review.needsAccount.message')}
        onPress={selection.addAccount}
      />
    );
  }
  return (
    <>
      <Card>
        <AccountRow
          label={t('claims.fields.payoutAccount')}
          account={selection.selectedAccount}
          onChange={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && <AccountSheet selection={selection} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
