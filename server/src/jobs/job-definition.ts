import { z } from 'zod';

export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Also runs the job on this schedule, in UTC. */
  cronExpression?: string;
  /** Also runs the job when a worker starts. */
  runsAtStartup?: boolean;
}

/**
 * A job that runs each minute and enqueues unfinished work again. It replaces the jobs that a crashed worker left
 * locked, which the queue would release only after 4 hours.
 */
export function defineReconciliationJob(name: string): JobDefinition<unknown> {
  return { name, payloadSchema: z.unknown(), cronExpression: '* * * * *' };
}
