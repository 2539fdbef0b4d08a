import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { signedKrwSchema } from '../../common/money.js';
import { connectionSchema } from '../../connections/dto/connection.dto.js';

export const COVERAGE_KINDS = ['death', 'medical_expense', 'cancer', 'accident'] as const;

export const insurerSchema = z.object({ code: z.string(), name: z.string(), nameEn: z.string() });

export const policyLabelSchema = z.object({
  id: z.string().describe('The id of the contract, or of the asset for a linked policy'),
  productName: z.string(),
  productNameEn: z.string(),
  insurer: insurerSchema.nullable().describe('Null for an Ondam policy'),
});

const reportedKrwSchema = signedKrwSchema.nullable().describe('Null if the insurer reports no amount in won');

const kindCoverageSchema = z.object({
  kind: z.enum(COVERAGE_KINDS),
  totalKrw: signedKrwSchema.nullable().describe('Null if no policy of this kind has a reported amount'),
  isOverlapping: z.boolean().describe('Several policies share one medical bill pro rata'),
  policies: z.array(policyLabelSchema.extend({ coverageKrw: reportedKrwSchema })),
});

export type KindCoverage = z.output<typeof kindCoverageSchema>;
export type PolicyLabel = z.output<typeof policyLabelSchema>;

export class CoverageDto extends createZodDto(
  z.object({
    monthlyPremiumKrw: signedKrwSchema.describe('The sum of the reported premiums'),
    kinds: z.array(kindCoverageSchema),
    policies: z.array(policyLabelSchema.extend({ monthlyPremiumKrw: reportedKrwSchema })),
    hasLinkedInsurer: z.boolean(),
    isSyncing: z.boolean().describe('A linked insurer is being read'),
    outdatedConnections: z
      .array(connectionSchema.pick({ id: true, institutionName: true, institutionNameEn: true }))
      .describe('Insurers whose last sync failed or whose consent has ended; their policies may be missing or stale'),
  }),
) {}
