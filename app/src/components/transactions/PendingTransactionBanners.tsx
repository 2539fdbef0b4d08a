import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingTransactions } from '../../api/transactions';
import { useFormatters } from '../../hooks/useFormatters';
import { LinkBanner } from '../shared/LinkBanner';

/** One banner for each pending transaction of a contract. */
export function PendingTransactionBanners({ contractId }: { contractId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const navigation = useNavigation();
  return usePendingTransactions()
    .filter((transaction) => transaction.contractId === contractId)
    .map(({ id, amountKrw }) => (
      <LinkBanner
        key={id}
        tone="warning"
        icon="time"
        title={t('payments.pendingNotice', { amount: formatKrw(amountKrw) })}
        onPress={() => navigation.navigate('Transaction', { transactionId: id })}
      />
    ));
}
