import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { assetCategorySchema, assetSchema } from '../../assets/dto/asset.dto.js';
import { signedKrwSchema } from '../../common/money.js';
import { connectionSchema } from '../../connections/dto/connection.dto.js';

const totalsSchema = z.object({
  netWorthKrw: signedKrwSchema,
  assetsKrw: signedKrwSchema,
  debtsKrw: signedKrwSchema,
  categories: z
    .array(
      z.object({
        category: assetCategorySchema,
        isDebt: z.boolean(),
        totalKrw: signedKrwSchema,
        sharePct: z.int().describe('Of the assets. The shares add up to 100; a debt has 0'),
      }),
    )
    .describe('Those with an item: assets from the largest, then debts'),
});

export type NetWorthTotals = z.output<typeof totalsSchema>;

export class AssetOverviewDto extends createZodDto(
  totalsSchema.extend({
    items: z.array(assetSchema).describe('Manual assets, linked assets and contracts, from the largest'),
    connections: z.array(connectionSchema.extend({ netKrw: signedKrwSchema.describe('Its assets minus its debts') })),
    areContractsIncluded: z.boolean().describe("False until the member's first contract sync succeeds"),
    photoId: z.string().nullable().describe('Changes with the photo at GET /me/photo'),
    calculatedAt: z.iso.datetime(),
  }),
) {}
