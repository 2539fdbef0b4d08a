import type { AssetCategory } from '../assets/asset.entity.js';
import type { AssetDto } from '../assets/dto/asset.dto.js';
import type { ContractListDto } from '../contracts/dto/contract.dto.js';
import type { ContractType } from '../gateways/core-system/core-contract.schema.js';

const CATEGORIES_BY_TYPE: Record<ContractType, AssetCategory> = {
  insurance: 'insurance',
  pension: 'pension',
  loan: 'loan',
  fund: 'investment',
  trust: 'investment',
};

/** The balance of a policy is its surrender value. */
export function mapContractsToAssets({ items, syncedAt }: ContractListDto): AssetDto[] {
  return items
    .filter(({ status, balanceKrw }) => status !== 'closed' && balanceKrw !== '0')
    .map(({ id, type, productName, productNameEn, balanceKrw }) => ({
      id,
      connectionId: null,
      contractId: id,
      manual: false,
      category: CATEGORIES_BY_TYPE[type],
      name: productName,
      nameEn: productNameEn,
      amount: balanceKrw,
      currency: 'KRW',
      amountKrw: balanceKrw,
      rate: null,
      dueDate: null,
      policy: null,
      updatedAt: syncedAt,
    }));
}
