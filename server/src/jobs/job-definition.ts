import { z } from 'zod';

export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** The gateway that the job waits for, which selects its workers. */
  gateway?: 'core_system' | 'my_data' | 'sms';
  /** Also runs the job on this schedule, in UTC. */
  cronExpression?: string;
  /** Also runs the job when a worker starts. */
  runsAtStartup?: boolean;
}

/** A job that runs each minute and enqueues unfinished work again, so that no backoff or lost job delays it longer. */
export function defineReconciliationJob(name: string): JobDefinition<unknown> {
  return { name, payloadSchema: z.unknown(), cronExpression: '* * * * *' };
}
