import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { assetSchema } from '../../assets/dto/asset.dto.js';
import { krwSchema, positiveKrwSchema, signedKrwSchema } from '../../common/money.js';

const goalSchema = z.object({
  targetAge: z.int32(),
  targetMonthlyKrw: positiveKrwSchema,
  publicPensionMonthlyKrw: krwSchema.default('0'),
});

const planSchema = z.object({
  currentAge: z.int(),
  targetAge: z.int(),
  endAge: z.int().describe('The age until which the savings are drawn'),
  targetMonthlyKrw: krwSchema,
  publicPensionMonthlyKrw: krwSchema,
  pensionKrw: signedKrwSchema,
  investmentKrw: signedKrwSchema,
  countedKrw: signedKrwSchema.describe('pensionKrw and investmentKrw together'),
  payoutMonthCount: z.int(),
  drawdownMonthlyKrw: signedKrwSchema.describe('countedKrw spread over payoutMonthCount'),
  projectedMonthlyKrw: signedKrwSchema.describe('drawdownMonthlyKrw and publicPensionMonthlyKrw together'),
  readinessPct: z.int(),
  gapKrw: signedKrwSchema,
  monthlySavingKrw: signedKrwSchema.describe('Saved each month until targetAge, it closes the gap'),
  nationalPensionAge: z.int(),
  yearsBeforeNationalPension: z.int().describe('From targetAge; 0 if the pension has started by then'),
});

export class RetirementGoalDto extends createZodDto(goalSchema) {}

export class RetirementPlanDto extends createZodDto(planSchema) {}

export class RetirementOverviewDto extends createZodDto(
  z.object({
    currentAge: z.int(),
    minTargetAge: z.int(),
    maxTargetAge: z.int(),
    plan: planSchema.nullable().describe('The saved plan or a suggested one; null from the age of maxTargetAge'),
    isSaved: z.boolean(),
    countedKrw: signedKrwSchema,
    countedItems: z.array(assetSchema),
    areContractsIncluded: z.boolean(),
  }),
) {}
