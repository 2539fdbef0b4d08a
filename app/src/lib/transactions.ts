import type { Transaction } from '../api/types';

export function isPaidToMember(kind: Transaction['kind']): boolean {
  return kind === 'redeem' || kind === 'payout';
}
