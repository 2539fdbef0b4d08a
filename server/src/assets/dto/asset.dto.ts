import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { clientIdSchema } from '../../common/id-params.dto.js';
import { signedKrwSchema } from '../../common/money.js';
import { createLineSchema } from '../../common/text-schema.js';
import { exchangeRateSchema } from '../../exchange-rates/dto/exchange-rate.dto.js';
import { benefitSchema } from '../../gateways/core-system/core-contract.schema.js';
import { ASSET_CATEGORIES } from '../asset.entity.js';

const MAX_NAME_LENGTH = 50;

export const assetCategorySchema = z.enum(ASSET_CATEGORIES);

export const assetSchema = z.object({
  id: z.string(),
  connectionId: z.string().nullable(),
  contractId: z.string().nullable().describe("Set for one of the member's Ondam contracts"),
  manual: z.boolean(),
  category: assetCategorySchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  amount: z.string().describe('For a loan or a card, the amount owed'),
  currency: z.string(),
  amountKrw: signedKrwSchema.nullable().describe('Null if the currency has never had a rate; then it is in no total'),
  rate: exchangeRateSchema.nullable(),
  dueDate: z.iso.date().nullable(),
  policy: z
    .object({
      kind: benefitSchema.shape.kind,
      coverageKrw: z.string().nullable(),
      monthlyPremiumKrw: z.string().nullable(),
    })
    .nullable()
    .describe('Set for a linked insurance policy, whose amount is 0 because coverage is not wealth'),
  updatedAt: z.iso.datetime(),
});

const assetFieldsSchema = z.object({
  category: assetCategorySchema,
  name: createLineSchema(MAX_NAME_LENGTH),
  amount: z.string().regex(/^\d{1,12}(\.\d{1,3})?$/, 'expected a decimal string of up to 12 digits and 3 decimals'),
  currency: z.string().trim().length(3).toUpperCase(),
});

export class AssetDto extends createZodDto(assetSchema) {}

export class UpdateAssetDto extends createZodDto(assetFieldsSchema) {}

export class CreateAssetDto extends createZodDto(assetFieldsSchema.extend({ id: clientIdSchema })) {}
