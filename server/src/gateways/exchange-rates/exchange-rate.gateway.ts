import { Inject, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { CONFIG, type Config } from '../../config/config.js';
import { GatewayClient, GatewayError } from '../gateway-client.js';

const SUCCESS_RESULT = 1;
/** The provider quotes the yuan under its offshore code. */
const ISO_CODES: Record<string, string> = { CNH: 'CNY' };

export interface DailyRate {
  currency: string;
  /** The number of currency units that `rateKrw` buys: 100 for JPY and IDR, otherwise 1. */
  unitCount: number;
  rateKrw: string;
}

const rateRowSchema = z.object({
  result: z.literal(SUCCESS_RESULT),
  cur_unit: z.string().regex(/^[A-Z]{3}(\(100\))?$/),
  deal_bas_r: z.string().regex(/^\d[\d,]*(\.\d+)?$/),
});
const failureRowSchema = z.object({ result: z.literal([2, 3, 4]) });
const responseSchema = z.array(z.discriminatedUnion('result', [rateRowSchema, failureRowSchema])).nullable();

@Injectable()
export class ExchangeRateGateway {
  private readonly client: GatewayClient;

  constructor(@Inject(CONFIG) private readonly config: Config) {
    this.client = new GatewayClient({
      baseUrl: config.EXCHANGE_RATE_URL,
      timeoutMs: config.GATEWAY_TIMEOUT_MS,
      errorCode: 'INTERNAL_ERROR',
    });
  }

  /** Empty on a non-business day, and before the day's rates are published. */
  async listRates(date: string): Promise<DailyRate[]> {
    const rows = await this.client.sendRequest({
      method: 'GET',
      path: '',
      query: { authkey: this.config.EXCHANGE_RATE_API_KEY, searchdate: date.replaceAll('-', ''), data: 'AP01' },
      responseSchema,
    });
    return (rows ?? []).map((row) => {
      if (row.result !== SUCCESS_RESULT) {
        throw new GatewayError('INTERNAL_ERROR', `The exchange rate request for ${date} gave result ${row.result}`);
      }
      const code = row.cur_unit.slice(0, 3);
      return {
        currency: ISO_CODES[code] ?? code,
        unitCount: row.cur_unit.endsWith('(100)') ? 100 : 1,
        rateKrw: row.deal_bas_r.replaceAll(',', ''),
      };
    });
  }
}
