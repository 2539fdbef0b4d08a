import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { krwSchema, positiveKrwSchema } from '../../common/money.js';
import { SALARY_BANDS } from '../../contracts/tax-credit.js';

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

export class MonthlyContributionDto extends createZodDto(z.object({ monthlyKrw: positiveKrwSchema })) {}

export class TaxCreditPreviewDto extends createZodDto(
  z.object({
    additionalCreditKrw: krwSchema.describe("From this month to December, after the other pensions' installments"),
    isLimitReached: z.boolean().describe('The other pensions alone reach the limit by December'),
  }),
) {}
