import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { findLatestBusinessDay } from '../../src/common/business-days.js';
import { getCurrentHour, getToday } from '../../src/common/dates.js';
import { parseCompactDate } from '../../src/gateways/my-data/fields.js';
import { FAKE_API_KEY } from '../dev-environment.js';
import type { FakeState } from './state.js';

const PUBLICATION_HOUR = 11;
const INVALID_KEY_RESULT = 3;

const RATES = {
  AUD: '912.45',
  CAD: '1,004.2',
  CHF: '1,721.38',
  CNH: '193.62',
  EUR: '1,602.75',
  GBP: '1,845.9',
  HKD: '177.31',
  'IDR(100)': '8.34',
  'JPY(100)': '905.5',
  KRW: '1',
  SGD: '1,068.44',
  THB: '42.87',
  USD: '1,380.1',
};

const querySchema = z.object({
  authkey: z.string(),
  searchdate: z.string().transform(parseCompactDate),
  data: z.literal('AP01'),
});

export function addExchangeRateRoutes(server: FastifyInstance, state: FakeState): void {
  server.get('/exchange-rates', async (request) => {
    const { authkey, searchdate } = querySchema.parse(request.query);
    if (state.exchangeRateResponse !== undefined) {
      return state.exchangeRateResponse;
    }
    if (authkey !== FAKE_API_KEY) {
      return [{ result: INVALID_KEY_RESULT, cur_unit: null, deal_bas_r: null }];
    }
    const isPublished = searchdate < getToday() || getCurrentHour() >= PUBLICATION_HOUR;
    if (!isPublished || (await findLatestBusinessDay(searchdate)) !== searchdate) {
      return [];
    }
    return Object.entries(RATES).map(([cur_unit, deal_bas_r]) => ({ result: 1, cur_unit, deal_bas_r }));
  });
}
