import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { krwSchema, positiveKrwSchema } from '../../common/money.js';
import { nextCursorSchema, pageQuerySchema } from '../../common/pagination.js';
import { createTextSchema } from '../../common/text-schema.js';
import {
  benefitSchema,
  contractStatusSchema,
  contractTermsSchema,
} from '../../gateways/core-system/core-contract.schema.js';
import { reviewerMessageSchema, reviewedMemberSchema, versionSchema } from '../../staff/dto/review.dto.js';
import { TREATMENT_TYPES } from '../treatment-types.js';
import { claimDocumentSchema, claimEventSchema, claimSchema, claimSummarySchema } from './claim.dto.js';

const decisionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('approved'),
    benefitName: createTextSchema(200),
    amountKrw: positiveKrwSchema,
    message: reviewerMessageSchema.optional(),
  }),
  z.object({ type: z.enum(['more_info', 'rejected']), message: reviewerMessageSchema }),
]);

export class ClaimDecisionDto extends createZodDto(versionSchema.extend({ decision: decisionSchema })) {}

export class StartReviewDto extends createZodDto(versionSchema) {}

export class ClaimQueueQueryDto extends createZodDto(
  pageQuerySchema.extend({
    state: z
      .enum(['open', 'closed', 'all', 'submitted', 'in_review', 'more_info', 'approved', 'rejected', 'paid'])
      .default('open')
      .describe('open is submitted or in_review; closed is approved, paid or rejected'),
    search: createTextSchema(100).optional().describe('Part of a claim number, contract number or member name'),
    treatmentType: z.enum(TREATMENT_TYPES).optional(),
    assignee: z.enum(['me']).optional(),
  }),
) {}

export class ClaimQueuePageDto extends createZodDto(
  z.object({
    items: z.array(
      claimSummarySchema.extend({
        memberName: z.string(),
        documentCount: z.int().describe('Submitted documents only'),
        reviewerId: z.string().nullable(),
        reviewerName: z.string().nullable(),
      }),
    ),
    nextCursor: nextCursorSchema,
  }),
) {}

export class ClaimReviewDto extends createZodDto(
  claimSchema.omit({ remainingDocumentCount: true }).extend({
    version: z.int(),
    reviewerId: z.string().nullable(),
    reviewerName: z.string().nullable(),
    member: reviewedMemberSchema,
    policy: z.object({ contractNo: z.string(), status: contractStatusSchema, terms: contractTermsSchema }),
    benefits: z.array(benefitSchema.extend({ remainingKrw: krwSchema })),
    suggestedBenefitName: z.string().nullable().describe('The benefit that best fits the treatment'),
    earlierClaims: z
      .array(claimSummarySchema)
      .describe("The member's other claims, newest first, without siblingClaims"),
    events: z.array(claimEventSchema.extend({ staffName: z.string().nullable() })),
    documents: z.array(
      claimDocumentSchema.extend({
        isNew: z.boolean().describe('Added in the latest resubmission'),
        duplicateOfClaimNo: z
          .string()
          .nullable()
          .describe('An approved or paid claim on this policy with the same file'),
      }),
    ),
  }),
) {}
