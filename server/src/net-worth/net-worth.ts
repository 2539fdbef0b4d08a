import Big from 'big.js';
import { ASSET_CATEGORIES, type AssetCategory } from '../assets/asset.entity.js';
import type { AssetDto } from '../assets/dto/asset.dto.js';
import { clampToZero, sumKrw } from '../common/money.js';
import type { NetWorthTotals } from './dto/net-worth.dto.js';

type ValuedItem = Pick<AssetDto, 'category' | 'amountKrw'>;

const DEBT_CATEGORIES: AssetCategory[] = ['loan', 'card'];

export function sumCategory(items: ValuedItem[], category: AssetCategory): Big {
  return sumKrw(items.filter((item) => item.category === category).map(({ amountKrw }) => amountKrw ?? '0'));
}

export function calculateTotals(items: ValuedItem[]): NetWorthTotals {
  const totals = ASSET_CATEGORIES.filter((category) => items.some((item) => item.category === category))
    .map((category) => ({
      category,
      isDebt: DEBT_CATEGORIES.includes(category),
      totalKrw: sumCategory(items, category).toFixed(),
    }))
    .sort((left, right) => new Big(right.totalKrw).cmp(left.totalKrw));
  const assets = totals.filter(({ isDebt }) => !isDebt);
  const debts = totals.filter(({ isDebt }) => isDebt);
  const assetsKrw = sumKrw(assets.map(({ totalKrw }) => totalKrw));
  const debtsKrw = sumKrw(debts.map(({ totalKrw }) => totalKrw));
  const sharesPct = distributePercent(assets.map(({ totalKrw }) => totalKrw));
  return {
    netWorthKrw: assetsKrw.minus(debtsKrw).toFixed(),
    assetsKrw: assetsKrw.toFixed(),
    debtsKrw: debtsKrw.toFixed(),
    categories: [...assets, ...debts].map((total, index) => ({ ...total, sharePct: sharesPct[index] ?? 0 })),
  };
}

/** The largest remainder method. An amount that is not positive has no share. */
function distributePercent(amountsKrw: string[]): number[] {
  const weights = amountsKrw.map((amountKrw) => clampToZero(new Big(amountKrw)).toFixed());
  const totalKrw = sumKrw(weights);
  if (totalKrw.eq(0)) {
    return [];
  }
  const shares = weights.map((weight) => {
    const exactPct = new Big(weight).times(100).div(totalKrw);
    return { pct: exactPct.round(0, Big.roundDown).toNumber(), remainder: exactPct.mod(1) };
  });
  const missingPct = shares.reduce((rest, { pct }) => rest - pct, 100);
  for (const share of shares.toSorted((left, right) => right.remainder.cmp(left.remainder)).slice(0, missingPct)) {
    share.pct += 1;
  }
  return shares.map(({ pct }) => pct);
}
