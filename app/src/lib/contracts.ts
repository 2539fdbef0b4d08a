import { Big } from 'big.js';
import type { Contract, ContractType, PaymentKind } from '../api/types';
import { sumKrw } from './money';

export const CONTRACT_GROUPS = ['insurance', 'pension', 'loan', 'investment'] as const;
export type ContractGroup = (typeof CONTRACT_GROUPS)[number];

export interface Installment {
  contract: Contract;
  kind: PaymentKind;
  dueDate: string;
  amountKrw: string;
}

export interface ContractTotal {
  name: 'savings' | 'premiums' | 'loans';
  amountKrw: string;
}

export function getContractGroup(type: ContractType): ContractGroup {
  return type === 'fund' || type === 'trust' ? 'investment' : type;
}

export function filterByGroup(contracts: Contract[], ...groups: ContractGroup[]): Contract[] {
  return contracts.filter(({ type }) => groups.includes(getContractGroup(type)));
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

/** Earliest first. */
export function listInstallments(contracts: Contract[]): Installment[] {
  return contracts
    .flatMap((contract) => getNextInstallment(contract) ?? [])
    .sort((left, right) => left.dueDate.localeCompare(right.dueDate));
}

/** Leaves out a total of zero. */
export function listContractTotals(contracts: Contract[]): ContractTotal[] {
  const premiums = listInstallments(filterByGroup(contracts, 'insurance'));
  const totals: ContractTotal[] = [
    { name: 'savings', amountKrw: sumBalances(filterByGroup(contracts, 'pension', 'investment')) },
    { name: 'premiums', amountKrw: sumKrw(premiums.map(({ amountKrw }) => amountKrw)) },
    { name: 'loans', amountKrw: sumBalances(filterByGroup(contracts, 'loan')) },
  ];
  return totals.filter(({ amountKrw }) => amountKrw !== '0');
}

function sumBalances(contracts: Contract[]): string {
  return sumKrw(contracts.map(({ balanceKrw }) => balanceKrw));
}

/** Rounds down, so a loan reads 100% only when nothing is left. */
export function calculateRepaidPct({
  principalKrw,
  balanceKrw,
}: Pick<Contract, 'principalKrw' | 'balanceKrw'>): number {
  const repaidKrw = new Big(principalKrw).minus(balanceKrw);
  return repaidKrw.gt(0) ? repaidKrw.times(100).div(principalKrw).round(0, Big.roundDown).toNumber() : 0;
}
