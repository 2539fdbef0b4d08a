import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contract, Transaction } from '../../api/types';
import { createPaymentDraft } from '../../lib/paymentDraft';
import { useIsOffline } from '../../state/connectionStore';
import { Button } from '../shared/Button';

export function TransactionActions({
  transaction,
  contract,
}: {
  transaction: Transaction;
  contract: Contract;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const retryKind =
    transaction.state === 'failed' ? contract.availableKinds.find((kind) => kind === transaction.kind) : undefined;
  return (
    <>
      {retryKind ? (
        <Button
          label={t('common.retry')}
          isDisabled={isOffline}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('PaymentConfirm', createPaymentDraft(contract, retryKind, transaction.amountKrw)),
            )
          }
        />
      ) : (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      )}
      <Button
        label={t('payments.result.viewContract')}
        variant="tonal"
        onPress={() => navigation.dispatch(StackActions.popTo('ContractDetail', { contractId: contract.id }))}
      />
    </>
  );
}
