import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { getSeoulDate } from '../../lib/dates';
import { isPaidToMember } from '../../lib/transactions';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Banner } from '../shared/Banner';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';

export function TransactionList({ transactions }: { transactions: Transaction[] }): ReactNode {
  const { t } = useTranslation();
  if (transactions.length === 0) {
    return <Banner icon="receipt-outline" message={t('contracts.noTransactions')} />;
  }
  return (
    <Card>
      {transactions.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} />
      ))}
    </Card>
  );
}

function TransactionRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatDate } = useFormatters();
  const navigation = useNavigation();
  const { id, kind, state, amountKrw, at } = transaction;
  const isIncoming = isPaidToMember(kind);
  return (
    <ListRow
      leading={isIncoming ? <IconTile icon="arrow-down" tone="success" /> : <IconTile icon="arrow-up" tone="neutral" />}
      title={t(`contracts.transactionKinds.${kind}`)}
      subtitle={formatDate(getSeoulDate(at), 'full')}
      trailing={
        <View style={styles.trailing}>
          <AppText
            weight="semibold"
            color={isIncoming && state === 'done' ? 'success' : 'onSurface'}
            style={state === 'failed' && styles.failedAmount}
          >
            {`${isIncoming ? '+' : '−'}${formatKrw(amountKrw)}`}
          </AppText>
          {state !== 'done' && (
            <Badge label={t(`contracts.transactionStates.${state}`)} tone={state === 'pending' ? 'warning' : 'error'} />
          )}
        </View>
      }
      onPress={() => navigation.navigate('Transaction', { transactionId: id })}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
  failedAmount: { textDecorationLine: 'line-through' },
});
