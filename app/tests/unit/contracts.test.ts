import { calculateRepaidPct } from '../../src/lib/contracts';

describe('calculateRepaidPct', () => {
  it.each([
    ['20000000', '12400000', 38],
    ['20000000', '1', 99],
    ['20000000', '21000000', 0],
    ['0', '0', 0],
  ])('for principal %s and balance %s is %i', (principalKrw, balanceKrw, expected) => {
    expect(calculateRepaidPct({ principalKrw, balanceKrw })).toBe(expected);
  });
});
