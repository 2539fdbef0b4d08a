import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export const exchangeRateSchema = z.object({
  currency: z.string(),
  unitCount: z.int().describe('The number of currency units that rateKrw buys'),
  rateKrw: z.string(),
  rateDate: z.iso.date(),
  isStale: z.boolean().describe('A later rate should have arrived'),
});

export type KnownRate = z.output<typeof exchangeRateSchema>;

export class ExchangeRateListDto extends createZodDto(z.object({ items: z.array(exchangeRateSchema) })) {}
