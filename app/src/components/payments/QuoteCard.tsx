import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payment, PaymentAccount, Quote } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { isPaidToMember } from '../../lib/transactions';
import { AccountRow } from '../payment-accounts/AccountRow';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';

interface QuoteCardProps {
  payment: Payment;
  account: PaymentAccount;
  /** Without a quote only the account is shown. */
  quote?: Quote;
  onChangeAccount: () => void;
}

export function QuoteCard({ payment: { kind, dueDate }, account, quote, onChangeAccount }: QuoteCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatDate } = useFormatters();
  const accountRow = (
    <AccountRow
      label={t(isPaidToMember(kind) ? 'payments.confirm.to' : 'payments.confirm.from')}
      account={account}
      onChange={onChangeAccount}
    />
  );
  if (!quote) {
    return <Card>{accountRow}</Card>;
  }

  const hasFee = quote.feeKrw !== '0';
  return (
    <Card>
      {accountRow}
      <DetailRow label={t('payments.amount.label')} value={formatKrw(quote.amountKrw)} />
      <DetailRow
        label={t('payments.confirm.fee')}
        value={hasFee ? formatKrw(quote.feeKrw) : t('payments.confirm.free')}
      />
      {kind === 'redeem' && (
        <DetailRow label={t('payments.confirm.estimatedProceeds')} value={formatKrw(quote.totalKrw)} />
      )}
      {kind !== 'redeem' && hasFee && (
        <DetailRow label={t('payments.confirm.total')} value={formatKrw(quote.totalKrw)} />
      )}
      {kind === 'premium' && dueDate !== undefined && (
        <DetailRow label={t('payments.confirm.dueDate')} value={formatDate(dueDate, 'full')} />
      )}
      {kind !== 'premium' && (
        <DetailRow
          label={kind === 'repayment' ? t('payments.confirm.leftAfter') : t('payments.confirm.balanceAfter')}
          value={formatKrw(quote.balanceAfterKrw)}
        />
      )}
    </Card>
  );
}
