import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ExchangeRate } from '../src/exchange-rates/exchange-rate.entity.js';
import { getOverview, postAsset, refreshRates } from './support/assets.js';
import { createMember } from './support/members.js';
import { database, fakeState } from './support/stack.js';

const FRIDAY_NOON = '2027-01-08T12:00:00+09:00';

async function getRate(currency: string) {
  const { body } = await (await createMember()).get('/exchange-rates').expect(200);
  return body.items.find((rate) => rate.currency === currency);
}

beforeEach(async () => {
  vi.setSystemTime(FRIDAY_NOON);
  fakeState.exchangeRateResponse = undefined;
  await database.clear(ExchangeRate);
});

describe('conversion', () => {
  it.each([
    ['45', 'USD', '62105'],
    ['10000', 'JPY', '90550'],
    ['100', 'CNY', '19362'],
    ['45', 'usd', '62105'],
  ])('values %s %s at %s won', async (amount, currency, amountKrw) => {
    await refreshRates();
    const member = await createMember();

    const { body } = await postAsset(member, { category: 'cash_foreign', amount, currency });

    expect(body.amountKrw).toBe(amountKrw);
    expect((await getOverview(member)).netWorthKrw).toBe(amountKrw);
  });

  it('revalues an asset when a new rate arrives', async () => {
    vi.setSystemTime('2027-01-08T10:55:00+09:00');
    await refreshRates();
    const member = await createMember();
    await postAsset(member, { amount: '1000', currency: 'USD' });
    fakeState.exchangeRateResponse = [{ result: 1, cur_unit: 'USD', deal_bas_r: '1,483.4' }];

    await refreshRates();

    expect((await getOverview(member)).items).toMatchObject([
      { amountKrw: '1483400', rate: { rateDate: '2027-01-08' } },
    ]);
  });

  it('refuses a currency that has never had a rate', async () => {
    await refreshRates();

    expect((await postAsset(await createMember(), { currency: 'VND' })).body.code).toBe('CURRENCY_NOT_SUPPORTED');
  });
});

describe('staleness', () => {
  it.each([
    ['Sunday', false, '2027-01-10T15:00:00+09:00'],
    ['Monday before noon', false, '2027-01-11T11:59:00+09:00'],
    ['Monday at noon', true, '2027-01-11T12:00:00+09:00'],
    ['Tuesday', true, '2027-01-12T09:00:00+09:00'],
  ])("Friday's rate on %s has isStale %s", async (_day, isStale, now) => {
    await refreshRates();

    vi.setSystemTime(now);

    expect(await getRate('USD')).toMatchObject({ rateDate: '2027-01-08', isStale });
  });
});

describe('the refresh', () => {
  it('goes back past the holidays on a first run', async () => {
    vi.setSystemTime('2027-02-09T15:00:00+09:00');

    await refreshRates();

    expect(await getRate('USD')).toMatchObject({ rateDate: '2027-02-05', isStale: false });
  });

  it('keeps the last known rates when the key is refused', async () => {
    await refreshRates();
    vi.setSystemTime('2027-01-11T13:00:00+09:00');
    fakeState.exchangeRateResponse = [{ result: 3, cur_unit: null, deal_bas_r: null }];

    await expect(refreshRates()).rejects.toThrow('result 3');

    expect(await getRate('USD')).toMatchObject({ rateKrw: '1380.1', rateDate: '2027-01-08' });
  });

  it('stores the other rates when one row is malformed', async () => {
    fakeState.exchangeRateResponse = [
      { result: 1, cur_unit: 'XDR(SDR)', deal_bas_r: '-' },
      { result: 1, cur_unit: 'USD', deal_bas_r: '1,400' },
    ];

    await refreshRates();

    expect(await getRate('USD')).toMatchObject({ rateKrw: '1400' });
  });

  it.each([[null], [[{ result: 1, cur_unit: 'USD', deal_bas_r: '0' }]]])('stores no rate from %j', async (response) => {
    fakeState.exchangeRateResponse = response;

    await refreshRates();

    expect(await getRate('USD')).toBeUndefined();
  });
});
