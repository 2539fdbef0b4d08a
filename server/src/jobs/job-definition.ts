import type { z } from 'zod';

export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Also runs the job on this schedule, in UTC. */
  cronExpression?: string;
}
