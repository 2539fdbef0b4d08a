import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentAccounts } from '../../api/paymentAccounts';
import type { Contract, Transaction } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { getContractGroup } from '../../lib/contracts';
import { isPaidToMember } from '../../lib/transactions';
import { AccountRow } from '../payment-accounts/AccountRow';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';

export function TransactionReceipt({
  transaction,
  contract,
}: {
  transaction: Transaction;
  contract: Contract;
}): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatDate, formatProductName } = useFormatters();
  const account = usePaymentAccounts().data?.items.find(({ id }) => id === transaction.paymentAccountId);
  const { kind, state, feeKrw, dueDate, balanceAfterKrw, receiptNo } = transaction;
  return (
    <Card>
      <DetailRow label={t('payments.result.contract')} value={formatProductName(contract)} />
      {account && (
        <AccountRow
          label={t(isPaidToMember(kind) ? 'payments.confirm.to' : 'payments.confirm.from')}
          account={account}
        />
      )}
      {feeKrw !== '0' && state !== 'failed' && (
        <DetailRow label={t('payments.confirm.fee')} value={formatKrw(feeKrw)} />
      )}
      {contract.type !== 'insurance' && balanceAfterKrw !== null && (
        <DetailRow
          label={t(`contracts.headline.${getContractGroup(contract.type)}`)}
          value={formatKrw(balanceAfterKrw)}
        />
      )}
      {dueDate !== null && <DetailRow label={t('payments.confirm.dueDate')} value={formatDate(dueDate, 'full')} />}
      {receiptNo !== null && <DetailRow label={t('payments.result.receiptNo')} value={receiptNo} />}
    </Card>
  );
}
