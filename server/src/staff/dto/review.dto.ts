import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { createTextSchema } from '../../common/text-schema.js';

const MAX_MESSAGE_LENGTH = 1000;

export const reviewerMessageSchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1);
export const reviewedMemberSchema = z.object({ name: z.string(), birthDate: z.iso.date() });
export const versionSchema = z.object({ version: z.int32().describe('The version that the reviewer saw') });

export class QueueSummaryDto extends createZodDto(
  z
    .object({
      openCount: z.int(),
      dueTodayCount: z.int(),
      overdueCount: z.int(),
      assignedCount: z.int().optional().describe("The caller's open claims; absent for IRP applications"),
    })
    .describe('Each count stops at 1,000'),
) {}
