import type { AssetDto } from '../assets/dto/asset.dto.js';
import type { ConnectionListDto } from '../connections/dto/connection.dto.js';
import type { Contract } from '../contracts/contract.entity.js';
import type { Benefit } from '../gateways/core-system/core-contract.schema.js';
import type { PolicyLabel } from './dto/coverage.dto.js';

/** An Ondam policy or a linked one. An amount is null if the insurer reports none in won. */
export interface Policy extends PolicyLabel {
  monthlyPremiumKrw: string | null;
  benefits: { kind: Benefit['kind']; coverageKrw: string | null }[];
}

export interface LinkedPolicy extends Policy {
  insurer: NonNullable<Policy['insurer']>;
}

/** A policy without a next installment is paid up. */
export function mapContractToPolicy({ id, productName, productNameEn, nextDueAmount, benefits }: Contract): Policy {
  return { id, productName, productNameEn, insurer: null, monthlyPremiumKrw: nextDueAmount ?? '0', benefits };
}

/** Omits the assets that are not linked policies. A sync stores only the policies that are in force. */
export function mapAssetsToPolicies(assets: AssetDto[], connections: ConnectionListDto['items']): LinkedPolicy[] {
  return assets.flatMap(({ id, connectionId, name, nameEn, policy }) => {
    const connection = connections.find((candidate) => candidate.id === connectionId);
    if (!policy || !connection) {
      return [];
    }
    const { institutionCode, institutionName, institutionNameEn } = connection;
    return {
      id,
      productName: name,
      productNameEn: nameEn ?? name,
      insurer: { code: institutionCode, name: institutionName, nameEn: institutionNameEn },
      monthlyPremiumKrw: policy.monthlyPremiumKrw,
      benefits: [{ kind: policy.kind, coverageKrw: policy.coverageKrw }],
    };
  });
}

export function sortByProductName<Item extends { productName: string }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => first.productName.localeCompare(second.productName, 'ko'));
}
