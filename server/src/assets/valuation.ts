import Big from 'big.js';
import { roundToWon } from '../common/money.js';
import { convertToKrw } from '../exchange-rates/conversion.js';
import type { KnownRate } from '../exchange-rates/dto/exchange-rate.dto.js';
import type { AssetDto } from './dto/asset.dto.js';

export type UnvaluedAsset = Omit<AssetDto, 'contractId' | 'manual' | 'amountKrw' | 'rate'>;

export function valueAsset(asset: UnvaluedAsset, rates: KnownRate[]): AssetDto {
  const { id, connectionId, category, name, nameEn, currency, dueDate, policy, updatedAt } = asset;
  const amount = new Big(asset.amount);
  const rate = rates.find((candidate) => candidate.currency === currency) ?? null;
  return {
    id,
    connectionId,
    contractId: null,
    manual: connectionId === null,
    category,
    name,
    nameEn,
    amount: amount.toFixed(),
    currency,
    amountKrw: currency === 'KRW' ? roundToWon(amount) : rate && convertToKrw(asset.amount, rate),
    rate,
    dueDate,
    policy,
    updatedAt,
  };
}
