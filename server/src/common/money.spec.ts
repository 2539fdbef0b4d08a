import { array, assert, bigInt, property } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumKrw } from './money.js';

describe('sumKrw', () => {
  it('equals the integer sum, also beyond the precision of a double', () => {
    const isExact = property(array(bigInt({ min: 0n, max: 10n ** 18n })), (amounts) => {
      const expected = amounts.reduce((total, amount) => total + amount, 0n);
      expect(sumKrw(amounts.map(String)).toFixed()).toBe(String(expected));
    });

    assert(isExact, { seed: 1 });
  });
});
