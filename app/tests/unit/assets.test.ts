import { calculateDebtRatio, listChartSlices } from '../../src/lib/assets';
import { plotPoints } from '../../src/lib/lineChart';
import { formatCompactKrw, formatDecimal } from '../../src/lib/money';

describe('listChartSlices', () => {
  it('combines the categories after the fourth when there are more than five', () => {
    const categories = ['real_estate', 'pension', 'investment', 'deposit', 'vehicle', 'other'];

    const slices = listChartSlices(categories.map((category) => ({ category, totalKrw: '1000', sharePct: 3 })));

    expect(slices.slice(4)).toEqual([{ id: 'remainder', categories: ['vehicle', 'other'], sharePct: 6 }]);
  });

  it.each([
    ['a debt', { category: 'loan', isDebt: true, totalKrw: '1000' }],
    ['a category that is worth nothing', { category: 'insurance', isDebt: false, totalKrw: '0' }],
  ])('has no slice for %s', (_, total) => {
    expect(listChartSlices([total])).toEqual([]);
  });
});

it.each([
  ['300', '100', 0.25],
  ['0', '100', 1],
  ['-50', '100', 1],
  ['0', '0', null],
])('calculateDebtRatio for assets %s and debts %s is %s', (assetsKrw, debtsKrw, expected) => {
  expect(calculateDebtRatio({ assetsKrw, debtsKrw })).toBe(expected);
});

it.each([
  ['319313400', 'en', '₩319M'],
  ['999999', 'en', '₩1M'],
  ['319313400', 'ko', '3.2억'],
  ['45000000', 'ko', '4,500만'],
  ['900', 'ko', '900원'],
])('formatCompactKrw shortens %s in %s to %s', (amountKrw, language, expected) => {
  expect(formatCompactKrw(amountKrw, language)).toBe(expected);
});

it.each([
  ['1380.1', '1,380.10'],
  ['10000', '10,000'],
  ['-1234.5678', '−1,234.5678'],
])('formatDecimal formats %s as %s', (decimal, expected) => {
  expect(formatDecimal(decimal)).toBe(expected);
});

describe('plotPoints', () => {
  const area = { width: 110, height: 50, inset: 5 };

  function createPoints(...amountsKrw: string[]) {
    const dates = ['2027-01-01', '2027-01-02', '2027-01-05'];
    return amountsKrw.map((netWorthKrw, index) => ({ date: dates[index], netWorthKrw }));
  }

  it('scales negative values between their extremes, spaced by date', () => {
    expect(plotPoints(createPoints('-300', '-100', '100'), area)).toEqual([
      { x: 5, y: 45 },
      { x: 30, y: 25 },
      { x: 105, y: 5 },
    ]);
  });

  it('draws a flat history at half height', () => {
    expect(plotPoints(createPoints('7', '7'), area).map(({ y }) => y)).toEqual([25, 25]);
  });
});
