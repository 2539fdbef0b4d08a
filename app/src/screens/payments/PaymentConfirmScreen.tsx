import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContractLoader } from '../../components/contracts/ContractLoader';
import { AccountLoader } from '../../components/payment-accounts/AccountLoader';
import { PaymentConfirmation } from '../../components/payments/PaymentConfirmation';
import type { RootScreenProps } from '../../navigation/routes';

export function PaymentConfirmScreen({ route }: RootScreenProps<'PaymentConfirm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountLoader title={t('payments.confirm.title')}>
      {(accountProps) => (
        <ContractLoader contractId={route.params.contractId}>
          {(contract) => (
            <PaymentConfirmation
              {...accountProps}
              contract={contract}
              payment={{ ...route.params, paymentAccountId: accountProps.account.id }}
            />
          )}
        </ContractLoader>
      )}
    </AccountLoader>
  );
}
