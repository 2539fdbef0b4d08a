import type { PaymentKind } from '../gateways/core-system/core-transaction.schema.js';
import type { Contract } from './contract.entity.js';

type ContractState = Pick<Contract, 'type' | 'status' | 'balanceKrw' | 'nextDueDate' | 'nextDueAmount'>;

/** The transactions that the member can request now, primary action first. */
export function listAvailableKinds(contract: ContractState): PaymentKind[] {
  if (contract.status !== 'active') {
    return [];
  }

  const hasBalance = contract.balanceKrw !== '0';
  switch (contract.type) {
    case 'insurance':
      return contract.nextDueDate && contract.nextDueAmount ? ['premium'] : [];
    case 'pension':
      return ['contribution'];
    case 'loan':
      return hasBalance ? ['repayment'] : [];
    case 'fund':
    case 'trust':
      return hasBalance ? ['buy', 'redeem'] : ['buy'];
  }
}
