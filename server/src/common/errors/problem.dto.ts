import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { MEMBER_ERRORS, STAFF_ERRORS } from './error-code.js';

const problemExtensionsSchema = z.object({
  remainingAttempts: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
  fileFormat: z.string().optional(),
  pendingTransactionId: z.string().optional(),
});

export type ProblemExtensions = z.output<typeof problemExtensionsSchema>;

/** RFC 9457 problem details. */
const problemSchema = problemExtensionsSchema.extend({
  title: z.string().optional(),
  status: z.int(),
  detail: z.string(),
});

export class ProblemDto extends createZodDto(problemSchema.extend({ code: z.enum(Object.keys(MEMBER_ERRORS)) })) {}

export class StaffProblemDto extends createZodDto(problemSchema.extend({ code: z.enum(Object.keys(STAFF_ERRORS)) })) {}
