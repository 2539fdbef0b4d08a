import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Contract } from '../../api/types';
import { TaxCreditCard } from '../tax-credit/TaxCreditCard';

export function PensionTaxCredit({ contract }: { contract: Contract }): ReactNode {
  const navigation = useNavigation();

  function startContribution(initialAmountKrw: string): void {
    navigation.navigate('PaymentAmount', { contractId: contract.id, kind: 'contribution', initialAmountKrw });
  }

  return contract.availableKinds.includes('contribution') && <TaxCreditCard onContribute={startContribution} />;
}
