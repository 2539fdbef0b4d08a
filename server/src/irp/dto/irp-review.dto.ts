import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { nextCursorSchema, pageQuerySchema } from '../../common/pagination.js';
import { createTextSchema } from '../../common/text-schema.js';
import { reviewedMemberSchema, reviewerMessageSchema, versionSchema } from '../../staff/dto/review.dto.js';
import type { IrpApplication } from '../irp-application.entity.js';
import { irpApplicationSchema, mapToIrpApplicationDto } from './irp.dto.js';

const irpReviewSchema = irpApplicationSchema.extend({
  version: z.int(),
  member: reviewedMemberSchema,
  reviewerName: z.string().nullable(),
});

export class IrpReviewDto extends createZodDto(irpReviewSchema) {}

export class IrpQueuePageDto extends createZodDto(
  z.object({ items: z.array(irpReviewSchema), nextCursor: nextCursorSchema }),
) {}

export class IrpQueueQueryDto extends createZodDto(
  pageQuerySchema.extend({
    state: z.enum(['open', 'closed', 'all', 'approved', 'rejected']).default('open'),
    search: createTextSchema(100).optional().describe('Part of an application number, member name or employer'),
  }),
) {}

export class IrpDecisionDto extends createZodDto(
  versionSchema.extend({
    decision: z.discriminatedUnion('type', [
      z.object({ type: z.literal('approved') }),
      z.object({ type: z.literal('rejected'), message: reviewerMessageSchema }),
    ]),
  }),
) {}

/** `application.user` and `application.linkedAccount` must be loaded. */
export function mapToIrpReviewDto(application: IrpApplication): IrpReviewDto {
  const { version, user: member, reviewerName } = application;
  return { ...mapToIrpApplicationDto(application), version, member, reviewerName };
}
