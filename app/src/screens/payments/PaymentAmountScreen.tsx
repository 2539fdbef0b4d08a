import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountLimit } from '../../api/payments';
import { ContractLoader } from '../../components/contracts/ContractLoader';
import { AmountStep } from '../../components/payments/AmountStep';
import { PaymentRefusal } from '../../components/payments/PaymentRefusal';
import { Screen } from '../../components/shared/Screen';
import type { RootScreenProps } from '../../navigation/routes';

export function PaymentAmountScreen({ route, navigation }: RootScreenProps<'PaymentAmount'>): ReactNode {
  const { t } = useTranslation();
  const { contractId, kind, initialAmountKrw } = route.params;
  const { data: limit, error, refetch } = useAmountLimit(contractId, kind);
  return (
    <ContractLoader contractId={contractId}>
      {(contract) =>
        error && !limit ? (
          <Screen title={t(`payments.title.${kind}`)}>
            <PaymentRefusal contractId={contractId} error={error} onRetry={() => void refetch()} />
          </Screen>
        ) : (
          <AmountStep
            contract={contract}
            kind={kind}
            initialAmountKrw={initialAmountKrw}
            limit={limit}
            onSubmit={(amountKrw) => navigation.navigate('PaymentConfirm', { contractId, kind, amountKrw })}
          />
        )
      }
    </ContractLoader>
  );
}
