import { createAssetOverview } from './stubApi';

export const USD_RATE = { currency: 'USD', unitCount: 1, rateKrw: '1380.1', rateDate: '2027-01-08', isStale: false };

export const CAR = {
  id: 'car-1',
  connectionId: null,
  contractId: null,
  manual: true,
  category: 'vehicle',
  name: 'Family car',
  nameEn: null,
  amount: '18000000',
  currency: 'KRW',
  amountKrw: '18000000',
  rate: null,
  dueDate: null,
  policy: null,
};

/** An overview that lists `items`, each in a category of its own. */
export function createOverviewOf(items, overrides = {}) {
  const categories = items.map(({ category, amountKrw }) => ({
    category,
    isDebt: category === 'loan',
    totalKrw: amountKrw ?? '0',
    sharePct: 100 / items.length,
  }));
  return createAssetOverview({ items, categories, ...overrides });
}
