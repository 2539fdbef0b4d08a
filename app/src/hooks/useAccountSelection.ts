import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { PaymentAccount } from '../api/types';

export interface AccountSelection {
  accounts: PaymentAccount[];
  selectedAccount: PaymentAccount | undefined;
  selectAccount: (id: string) => void;
  /** Opens "Add account". The account added there becomes the selected one. */
  addAccount: () => void;
}

export function useAccountSelection(accounts: PaymentAccount[] = [], initialId?: string): AccountSelection {
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState(initialId);
  const [idsBeforeAdding, setIdsBeforeAdding] = useState<string[]>();
  const addedAccount = idsBeforeAdding && accounts.find(({ id }) => !idsBeforeAdding.includes(id));

  return {
    accounts,
    selectedAccount: addedAccount ?? accounts.find(({ id }) => id === selectedId) ?? accounts[0],
    selectAccount(id) {
      setIdsBeforeAdding(undefined);
      setSelectedId(id);
    },
    addAccount() {
      setSelectedId(addedAccount?.id ?? selectedId);
      setIdsBeforeAdding(accounts.map(({ id }) => id));
      navigation.navigate('AddAccount');
    },
  };
}
