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
  cur_unit: z.string().regex(/^[A-Z]{3}(\(100\))?$/),
  deal_bas_r: z.string().regex(/^\d[\d,]*(\.\d+)?$/),
});
const responseSchema = z.array(z.looseObject({ result: z.int() })).nullable();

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
    const failure = rows?.find(({ result }) => result !== SUCCESS_RESULT);
    if (failure) {
      throw new GatewayError('INTERNAL_ERROR', `The exchange rate request for ${date} gave result ${failure.result}`);
    }
    // A row that cannot be read leaves only its own currency stale.
    return (rows ?? []).flatMap((row) => rateRowSchema.safeParse(row).data ?? []).map(mapToDailyRate);
  }
}

function mapToDailyRate({ cur_unit, deal_bas_r }: z.output<typeof rateRowSchema>): DailyRate {
  const code = cur_unit.slice(0, 3);
  return {
    currency: ISO_CODES[code] ?? code,
    unitCount: cur_unit.endsWith('(100)') ? 100 : 1,
    rateKrw: deal_bas_r.replaceAll(',', ''),
  };
}
