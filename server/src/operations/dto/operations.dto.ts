import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { STUCK_WORK_KINDS } from '../stuck-work.query.js';

const kindSchema = z.enum(STUCK_WORK_KINDS);

const stuckWorkGroupSchema = z.object({
  kind: kindSchema,
  totalCount: z.int(),
  items: z
    .array(
      z.object({
        id: z.string(),
        claimNo: z.string().nullable(),
        attemptCount: z.int().nullable(),
        since: z.string(),
        ageSeconds: z.int(),
      }),
    )
    .describe('The oldest items only'),
});

export type StuckWorkGroup = z.output<typeof stuckWorkGroupSchema>;

export class OperationsDto extends createZodDto(
  z.object({
    checkedAt: z.string(),
    groups: z.array(stuckWorkGroupSchema),
    exchangeRates: z.object({
      rateDate: z.string().nullable().describe('Of the newest rate; null before the first is stored'),
      currencyCount: z.int(),
      staleCurrencies: z.array(z.string()),
    }),
  }),
) {}

export class StuckWorkParamsDto extends createZodDto(z.object({ kind: kindSchema, id: z.uuid() })) {}
