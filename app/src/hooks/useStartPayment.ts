import { useNavigation } from '@react-navigation/native';
import type { Contract, PaymentKind } from '../api/types';
import { createPaymentDraft } from '../lib/paymentDraft';

/** Returns the function that opens a payment's first screen. A premium has no amount to enter. */
export function useStartPayment(): (contract: Contract, kind: PaymentKind) => void {
  const navigation = useNavigation();
  return (contract, kind) => {
    if (kind === 'premium') {
      navigation.navigate('PaymentConfirm', createPaymentDraft(contract, kind));
    } else {
      navigation.navigate('PaymentAmount', { contractId: contract.id, kind });
    }
  };
}
