import { Big } from 'big.js';
import type { Asset, AssetCategory, AssetOverview } from '../api/types';

const MAX_SLICE_COUNT = 5;

type CategoryTotal = AssetOverview['categories'][number];

export interface ChartSlice {
  /** `remainder` combines the smallest categories. */
  id: AssetCategory | 'remainder';
  categories: AssetCategory[];
  sharePct: number;
}

export type AssetListItem =
  | { kind: 'heading'; id: string; total: CategoryTotal }
  | { kind: 'asset'; id: string; asset: Asset; isFirst: boolean; isLast: boolean };

/** Keeps the server's order, from the largest. A debt, or a category that is worth nothing, has no slice. */
export function listChartSlices(totals: CategoryTotal[]): ChartSlice[] {
  const slices = totals
    .filter(({ isDebt, totalKrw }) => !isDebt && new Big(totalKrw).gt(0))
    .map(({ category, sharePct }) => ({ id: category, categories: [category], sharePct }));
  if (slices.length <= MAX_SLICE_COUNT) {
    return slices;
  }
  const smallestSlices = slices.slice(MAX_SLICE_COUNT - 1);
  const remainder: ChartSlice = {
    id: 'remainder',
    categories: smallestSlices.map(({ id }) => id),
    sharePct: smallestSlices.reduce((sum, { sharePct }) => sum + sharePct, 0),
  };
  return [...slices.slice(0, MAX_SLICE_COUNT - 1), remainder];
}

/** Each category's heading followed by its assets; with `slice`, only the categories of that slice. */
export function listAssetItems({ categories, items }: AssetOverview, slice?: ChartSlice): AssetListItem[] {
  return categories
    .filter(({ category }) => !slice || slice.categories.includes(category))
    .flatMap((total) => {
      const assets = items.filter(({ category }) => category === total.category);
      const assetItems = assets.map((asset, index): AssetListItem => ({
        kind: 'asset',
        id: asset.id,
        asset,
        isFirst: index === 0,
        isLast: index === assets.length - 1,
      }));
      return [{ kind: 'heading', id: total.category, total }, ...assetItems];
    });
}

/** The width of the debts in a bar of assets and debts, from 0 to 1. Null if there are neither. */
export function calculateDebtRatio({
  assetsKrw,
  debtsKrw,
}: Pick<AssetOverview, 'assetsKrw' | 'debtsKrw'>): number | null {
  const assets = Math.max(Number(assetsKrw), 0);
  const debts = Math.max(Number(debtsKrw), 0);
  return assets + debts === 0 ? null : debts / (assets + debts);
}
