import Big from 'big.js';
import type { EntityManager } from 'typeorm';
import { clampToZero, sumKrw } from '../common/money.js';
import type { Contract } from '../contracts/contract.entity.js';
import type { Benefit } from '../gateways/core-system/core-contract.schema.js';
import { Claim } from './claim.entity.js';

/** Each benefit's coverage, less what the core system has paid and what is approved but not paid yet. */
export async function listRemainingCoverage(
  manager: EntityManager,
  { id, benefits }: Contract,
): Promise<(Benefit & { remainingKrw: string })[]> {
  const unpaidClaims = await manager.findBy(Claim, { contractId: id, state: 'approved' });
  return benefits.map((benefit) => {
    const claims = unpaidClaims.filter(({ benefitName }) => benefitName === benefit.name);
    const usedKrw = sumKrw([
      benefit.paidKrw ?? '0',
      ...claims.map(({ approvedAmountKrw }) => approvedAmountKrw ?? '0'),
    ]);
    const remainingKrw = new Big(benefit.coverageKrw).minus(usedKrw);
    return { ...benefit, remainingKrw: clampToZero(remainingKrw).toFixed() };
  });
}
