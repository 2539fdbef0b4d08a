import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContracts } from '../../api/contracts';
import { useTransaction } from '../../api/transactions';
import { OfflineBanner } from '../../components/connectivity/OfflineBanner';
import { Banner } from '../../components/shared/Banner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';
import { TransactionActions } from '../../components/transactions/TransactionActions';
import { TransactionOutcome } from '../../components/transactions/TransactionOutcome';
import { TransactionReceipt } from '../../components/transactions/TransactionReceipt';
import type { RootScreenProps } from '../../navigation/routes';

/** The result of a payment, and the receipt of a past transaction. */
export function TransactionScreen({ route }: RootScreenProps<'Transaction'>): ReactNode {
  const { t } = useTranslation();
  const query = useTransaction(route.params.transactionId);
  const contract = useContracts().data?.items.find(({ id }) => id === query.data?.contractId);
  return (
    <Screen
      exitIcon="close"
      footer={query.data && contract && <TransactionActions transaction={query.data} contract={contract} />}
    >
      <QueryView query={query} skeleton={<Skeleton hasHeaderCard rowCounts={[4]} />}>
        {(transaction) => (
          <>
            <TransactionOutcome transaction={transaction} />
            {transaction.state === 'pending' && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
            {route.params.notice === 'replay' && <Banner tone="primary" message={t('payments.result.replay')} />}
            {contract && <TransactionReceipt transaction={transaction} contract={contract} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
