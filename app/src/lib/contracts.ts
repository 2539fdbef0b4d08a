import { Big } from 'big.js';
import type { Contract, ContractType, PaymentKind } from '../api/types';

export const CONTRACT_GROUPS = ['insurance', 'pension', 'loan', 'investment'] as const;
export type ContractGroup = (typeof CONTRACT_GROUPS)[number];

export interface Installment {
  contract: Contract;
  kind: PaymentKind;
  dueDate: string;
  amountKrw: string;
}

export function getContractGroup(type: ContractType): ContractGroup {
  return type === 'fund' || type === 'trust' ? 'investment' : type;
}

export function filterByGroup(contracts: Contract[], group: ContractGroup): Contract[] {
  return contracts.filter(({ type }) => getContractGroup(type) === group);
}

/** The first group in which the member has a contract. */
export function getDefaultGroup(contracts: Contract[]): ContractGroup {
  return CONTRACT_GROUPS.find((group) => filterByGroup(contracts, group).length > 0) ?? 'insurance';
}

/** Coverage for insurance, the balance for other types. */
export function getHeadlineAmountKrw({ type, coverageKrw, balanceKrw }: Contract): string {
  return type === 'insurance' ? (coverageKrw ?? '0') : balanceKrw;
}

export function getNextInstallment(contract: Contract): Installment | null {
  const [kind] = contract.availableKinds;
  if (!kind || !contract.nextDueDate || !contract.nextDueAmount) {
    return null;
  }
  return { contract, kind, dueDate: contract.nextDueDate, amountKrw: contract.nextDueAmount };
}

/** Rounds down, so a loan reads 100% only when nothing is left. */
export function calculateRepaidPct({
  principalKrw,
  balanceKrw,
}: Pick<Contract, 'principalKrw' | 'balanceKrw'>): number {
  const repaidKrw = new Big(principalKrw).minus(balanceKrw);
  return repaidKrw.gt(0) ? repaidKrw.times(100).div(principalKrw).round(0, Big.roundDown).toNumber() : 0;
}
