import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentAccounts } from '../../api/paymentAccounts';
import { ContractLoader } from '../../components/contracts/ContractLoader';
import { AccountSheet } from '../../components/payment-accounts/AccountSheet';
import { NoAccounts } from '../../components/payment-accounts/NoAccounts';
import { PaymentConfirmation } from '../../components/payments/PaymentConfirmation';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';
import { useAccountSelection } from '../../hooks/useAccountSelection';
import type { RootScreenProps } from '../../navigation/routes';

export function PaymentConfirmScreen({ route }: RootScreenProps<'PaymentConfirm'>): ReactNode {
  const { t } = useTranslation();
  const accountsQuery = usePaymentAccounts();
  const selection = useAccountSelection(accountsQuery.data?.items);
  const [isAccountSheetOpen, setIsAccountSheetOpen] = useState(false);
  const account = selection.selectedAccount;

  if (!account) {
    return (
      <Screen title={t('payments.confirm.title')}>
        <QueryView query={accountsQuery} skeleton={<Skeleton hasHeaderCard rowCounts={[3]} />}>
          {() => <NoAccounts onAddAccount={selection.addAccount} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <>
      <ContractLoader contractId={route.params.contractId}>
        {(contract) => (
          <PaymentConfirmation
            contract={contract}
            payment={{ ...route.params, paymentAccountId: account.id }}
            account={account}
            onChangeAccount={() => setIsAccountSheetOpen(true)}
          />
        )}
      </ContractLoader>
      {isAccountSheetOpen && <AccountSheet selection={selection} onClose={() => setIsAccountSheetOpen(false)} />}
    </>
  );
}
