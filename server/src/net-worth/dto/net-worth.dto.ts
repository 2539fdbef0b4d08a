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

const rangeSchema = z.enum(['month', 'quarter', 'year', 'all']);

const pointSchema = z.object({ date: z.iso.date(), netWorthKrw: signedKrwSchema });

const historySchema = z.object({
  points: z.array(pointSchema).describe('Up to 60, oldest first; the last is live. Empty without an earlier snapshot'),
  change: z
    .object({
      amountKrw: signedKrwSchema,
      startDate: z.iso.date(),
      coversRange: z.boolean().describe('Whether startDate is the first day of the range'),
    })
    .nullable()
    .describe('From the first point to the last'),
});

export type HistoryRange = z.output<typeof rangeSchema>;
export type HistoryPoint = z.output<typeof pointSchema>;
export type NetWorthHistory = z.output<typeof historySchema>;

export class HistoryQueryDto extends createZodDto(z.object({ range: rangeSchema })) {}

export class NetWorthHistoryDto extends createZodDto(historySchema) {}

export class AssetOverviewDto extends createZodDto(
  totalsSchema.extend({
    items: z.array(assetSchema).describe('Manual assets, linked assets and contracts, from the largest'),
    connections: z.array(connectionSchema.extend({ netKrw: signedKrwSchema.describe('Its assets minus its debts') })),
    monthHistory: historySchema,
    areContractsIncluded: z.boolean().describe("False until the member's first contract sync succeeds"),
    photoId: z.string().nullable().describe('Changes with the photo at GET /me/photo'),
    calculatedAt: z.iso.datetime(),
  }),
) {}
