import { useNavigation } from '@react-navigation/native';
import type { ActionItem } from '../api/types';
import { getMonth } from '../lib/dates';

/** Returns the function that opens the screen on which an item is resolved. */
export function useOpenActionItem(): (item: ActionItem) => void {
  const navigation = useNavigation();
  return (item) => {
    switch (item.kind) {
      case 'claim_documents':
      case 'claim_payout':
        return navigation.navigate('Claim', { claimId: item.id });
      case 'overdue_premium':
        return navigation.navigate('PaymentConfirm', {
          contractId: item.id,
          kind: 'premium',
          amountKrw: item.amountKrw,
          dueDate: item.date,
        });
      case 'pending_transaction':
        return navigation.navigate('Transaction', { transactionId: item.id });
      case 'shortfall':
        return navigation.navigate('Schedule', { month: getMonth(item.date) });
      case 'consent_ending':
      case 'consent_ended':
        return navigation.navigate('LinkInstitutions', { institutionCodes: item.institutionCodes });
      case 'connection_failed':
        return navigation.navigate('Connection', { connectionId: item.id });
      case 'claim_draft':
        return navigation.navigate('EditClaim', { claimId: item.id });
      case 'irp_draft':
        return navigation.navigate('IrpApplication');
    }
  };
}
