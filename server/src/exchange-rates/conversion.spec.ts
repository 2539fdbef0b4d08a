import fc from 'fast-check';
import { expect, it } from 'vitest';
import { convertToKrw } from './conversion.js';

function formatFixed(scaledValue: bigint, decimalCount: number) {
  const digits = String(scaledValue).padStart(decimalCount + 1, '0');
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

it('rounds half a won up', () => {
  expect(convertToKrw('45', { rateKrw: '1380.10', unitCount: 1 })).toBe('62105');
});

it('equals the same conversion in integers', () => {
  const thousandths = fc.bigInt(0n, 10n ** 15n);
  const hundredths = fc.bigInt(1n, 500_000n);
  fc.assert(
    fc.property(thousandths, hundredths, fc.constantFrom(1, 100), (amount, rate, unitCount) => {
      const divisor = 100_000n * BigInt(unitCount);

      const amountKrw = convertToKrw(formatFixed(amount, 3), { rateKrw: formatFixed(rate, 2), unitCount });

      expect(amountKrw).toBe(String((amount * rate + divisor / 2n) / divisor));
    }),
    { seed: 20270108 },
  );
});
