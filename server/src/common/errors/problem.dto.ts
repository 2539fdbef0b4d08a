import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { MEMBER_ERRORS, STAFF_ERRORS } from './error-code.js';

export const fieldProblemSchema = z.object({
  field: z.string().nullable().describe('Null if the input as a whole is invalid'),
  cause: z.enum([
    'missing',
    'too_long',
    'invalid',
    'before_start_date',
    'not_literature',
    'before_publish_date',
    'date_taken',
  ]),
});

export type FieldProblem = z.output<typeof fieldProblemSchema>;

const problemExtensionsSchema = z.object({
  remainingAttempts: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
  fileFormat: z.string().optional(),
  fieldProblems: z.array(fieldProblemSchema).optional(),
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
