import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { HTTP_STATUS_BY_ERROR_CODE } from './error-code.js';

const problemExtensionsSchema = z.object({
  remainingAttempts: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
  pendingTransactionId: z.string().optional(),
});

export type ProblemExtensions = z.output<typeof problemExtensionsSchema>;

/** RFC 9457 problem details. */
export class ProblemDto extends createZodDto(
  problemExtensionsSchema.extend({
    title: z.string().optional(),
    status: z.int(),
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE)),
    detail: z.string(),
  }),
) {}
