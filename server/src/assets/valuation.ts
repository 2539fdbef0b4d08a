import Big from 'big.js';
import { roundToWon } from '../common/money.js';
import { convertToKrw } from '../exchange-rates/conversion.js';
import type { KnownRate } from '../exchange-rates/dto/exchange-rate.dto.js';
import type { Asset } from './asset.entity.js';
import type { AssetDto } from './dto/asset.dto.js';

export function valueAsset(asset: Asset, rates: KnownRate[]): AssetDto {
  const { id, connectionId, category, name, nameEn, currency, dueDate, policy } = asset;
  const amount = new Big(asset.amount).toFixed();
  const rate = rates.find((candidate) => candidate.currency === currency) ?? null;
  return {
    id,
    connectionId,
    contractId: null,
    manual: connectionId === null,
    category,
    name,
    nameEn,
    amount,
    currency,
    amountKrw: currency === 'KRW' ? roundToWon(amount) : rate && convertToKrw(amount, rate),
    rate,
    dueDate,
    policy,
    updatedAt: asset.updatedAt.toISOString(),
  };
}
