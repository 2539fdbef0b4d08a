import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ASSET_CATEGORIES } from '../assets/asset.entity.js';
import { calculateTotals } from './net-worth.js';

const SEED = { seed: 20270108 };

function createItems(minAmountKrw: bigint) {
  const amountKrw = fc.option(fc.bigInt(minAmountKrw, 10n ** 17n).map(String));
  return fc.array(fc.record({ category: fc.constantFrom(...ASSET_CATEGORIES), amountKrw }));
}

it('equals the signed sum of the rows', () => {
  fc.assert(
    fc.property(createItems(-(10n ** 9n)), (items) => {
      const signedAmounts = items.map(
        ({ category, amountKrw }) => BigInt(amountKrw ?? 0) * (['loan', 'card'].includes(category) ? -1n : 1n),
      );

      expect(calculateTotals(items).netWorthKrw).toBe(String(signedAmounts.reduce((sum, amount) => sum + amount, 0n)));
    }),
    SEED,
  );
});

it('gives shares that add up to 100 whenever there is an asset', () => {
  fc.assert(
    fc.property(createItems(0n), (items) => {
      const { categories, assetsKrw } = calculateTotals(items);

      expect(categories.reduce((sum, { sharePct }) => sum + sharePct, 0)).toBe(assetsKrw === '0' ? 0 : 100);
    }),
    SEED,
  );
});
