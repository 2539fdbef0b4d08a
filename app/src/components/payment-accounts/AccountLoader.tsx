import { type ReactNode, useState } from 'react';
import { usePaymentAccounts } from '../../api/paymentAccounts';
import type { PaymentAccount } from '../../api/types';
import { useAccountSelection } from '../../hooks/useAccountSelection';
import { QueryView } from '../shared/QueryView';
import { Screen } from '../shared/Screen';
import { Skeleton } from '../shared/Skeleton';
import { AccountSheet } from './AccountSheet';
import { NoAccounts } from './NoAccounts';

interface AccountLoaderProps {
  title: string;
  children: (accountProps: { account: PaymentAccount; onChangeAccount: () => void }) => ReactNode;
}

/** Gives a flow its payment account, with the sheet that changes it and "Add account" for a member who has none. */
export function AccountLoader({ title, children }: AccountLoaderProps): ReactNode {
  const query = usePaymentAccounts();
  const selection = useAccountSelection(query.data?.items);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!selection.selectedAccount) {
    return (
      <Screen title={title}>
        <QueryView query={query} skeleton={<Skeleton hasHeaderCard rowCounts={[3]} />}>
          {() => <NoAccounts onAddAccount={selection.addAccount} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <>
      {children({ account: selection.selectedAccount, onChangeAccount: () => setIsSheetOpen(true) })}
      {isSheetOpen && <AccountSheet selection={selection} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
