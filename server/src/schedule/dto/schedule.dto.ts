import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { clientIdSchema } from '../../common/id-params.dto.js';
import { krwSchema, signedKrwSchema } from '../../common/money.js';
import { createLineSchema } from '../../common/text-schema.js';
import { contractTypeSchema } from '../../gateways/core-system/core-contract.schema.js';
import { REPEATS } from '../recurrence.js';

const MAX_TITLE_LENGTH = 50;
const YEAR_PATTERN = /^(19|20|21)\d\d-/;
const YEAR_MESSAGE = 'expected a year from 1900 to 2199';

const occurrenceSchema = z.object({
  id: z.string().describe('The same for every occurrence of an item'),
  source: z.enum(['user', 'contract', 'linked']),
  contractId: z.string().nullable(),
  contractType: contractTypeSchema.nullable(),
  contractEvent: z.enum(['installment', 'maturity']).nullable(),
  connectionId: z.string().nullable(),
  linkedCategory: z.enum(['card', 'loan']).nullable(),
  title: z.string(),
  titleEn: z.string().nullable(),
  date: z.iso.date().describe('Of this occurrence'),
  originalDate: z.iso.date().describe('From which the repeats are computed; the date that an edit shows'),
  amountKrw: krwSchema.nullable(),
  repeat: z.enum(REPEATS),
  isOverdue: z.boolean().describe('An installment that is past its date and unpaid'),
});

const itemFieldsSchema = z.object({
  title: createLineSchema(MAX_TITLE_LENGTH),
  date: z.iso.date().regex(YEAR_PATTERN, YEAR_MESSAGE),
  repeat: z.enum(REPEATS),
  amountKrw: krwSchema.nullish(),
});

export class OccurrenceDto extends createZodDto(occurrenceSchema) {}

export class UpdateScheduleItemDto extends createZodDto(itemFieldsSchema) {}

export class CreateScheduleItemDto extends createZodDto(itemFieldsSchema.extend({ id: clientIdSchema })) {}

export class ScheduleQueryDto extends createZodDto(
  z.object({
    month: z
      .string()
      .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'expected YYYY-MM')
      .regex(YEAR_PATTERN, YEAR_MESSAGE)
      .optional()
      .describe('YYYY-MM; the current month by default'),
  }),
) {}

const occurrenceListSchema = z.object({
  items: z.array(occurrenceSchema),
  areContractsIncluded: z.boolean().describe("False until the member's first contract sync succeeds"),
});

export class OccurrenceListDto extends createZodDto(occurrenceListSchema) {}

export class ScheduleMonthDto extends createZodDto(occurrenceListSchema.extend({ totalKrw: signedKrwSchema })) {}

export class DueDateListDto extends createZodDto(
  z.object({ items: z.array(z.object({ date: z.iso.date(), paymentCount: z.int() })) }),
) {}

const shortfallSchema = z.object({
  date: z.iso.date().describe('The first date whose payments the deposits do not cover'),
  amountKrw: signedKrwSchema.describe('paymentsKrw minus what debitsKrw leaves of depositsKrw'),
  paymentsKrw: signedKrwSchema.describe('Due within 7 days, or overdue'),
  depositsKrw: signedKrwSchema,
  depositsUpdatedAt: z.iso.datetime().describe('Of the oldest balance'),
  debitsKrw: signedKrwSchema.describe('Paid to Ondam since the balances were read'),
});

export type Shortfall = z.output<typeof shortfallSchema>;

export class ShortfallResultDto extends createZodDto(z.object({ shortfall: shortfallSchema.nullable() })) {}
