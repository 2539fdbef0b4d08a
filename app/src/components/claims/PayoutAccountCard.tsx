import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountSelection } from '../../hooks/useAccountSelection';
import { useFormatters } from '../../hooks/useFormatters';
import { AccountSheet } from '../payment-accounts/AccountSheet';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';
import { LinkBanner } from '../shared/LinkBanner';

/** The account that receives a claim's payout, or the link that adds the member's first one. */
export function PayoutAccountCard({ selection }: { selection: AccountSelection }): ReactNode {
  const { t } = useTranslation();
  const { formatAccount } = useFormatters();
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
        <DetailRow
          label={t('claims.fields.payoutAccount')}
          value={formatAccount(selection.selectedAccount)}
          action={{ label: t('payments.confirm.change'), onPress: () => setIsSheetOpen(true) }}
        />
      </Card>
      {isSheetOpen && <AccountSheet selection={selection} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
