import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { krwSchema, positiveKrwSchema } from '../../common/money.js';
import { CONTRIBUTION_FREQUENCIES, SALARY_BANDS } from '../../contracts/tax-credit.js';

const salaryBandSchema = z.enum(SALARY_BANDS);

export class SalaryBandDto extends createZodDto(z.object({ salaryBand: salaryBandSchema })) {}

export class TaxCreditDto extends createZodDto(
  z.object({
    year: z.int(),
    salaryBand: salaryBandSchema.nullable().describe('Null until the member chooses; the smaller rate then applies'),
    ratePct: z.string(),
    limitKrw: krwSchema.describe('Contributions above it earn no credit'),
    contributedKrw: krwSchema.describe("This year, to all of the member's Ondam pensions"),
    creditKrw: krwSchema,
    remainingKrw: krwSchema.describe('The contribution that would reach limitKrw'),
    additionalCreditKrw: krwSchema.describe('What contributing remainingKrw would add'),
  }),
) {}

export class ContributionDto extends createZodDto(
  z.object({
    amountKrw: positiveKrwSchema,
    frequency: z
      .enum(CONTRIBUTION_FREQUENCIES)
      .describe("`monthly` is from this month to December, after the other pensions' installments"),
  }),
) {}

export class TaxCreditPreviewDto extends createZodDto(
  z.object({
    additionalCreditKrw: krwSchema,
    isLimitReached: z.boolean().describe('The limit is reached without this contribution'),
  }),
) {}
