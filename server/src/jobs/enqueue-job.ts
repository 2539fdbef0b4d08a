import type { EntityManager } from 'typeorm';
import { getInstantAfter } from '../common/dates.js';
import type { JobDefinition } from './job-definition.js';

interface JobRequest<Payload> {
  payload: Payload;
  /** A waiting job with the same name and key is replaced. A member's job has the user id in its key. */
  key: string;
  delaySeconds?: number;
  /** Yields to the jobs that a member is waiting for. */
  isLowPriority?: boolean;
}

/** Enqueues through `manager`, so the job commits or rolls back with the change that caused it. */
export async function enqueueJob<Payload>(
  manager: EntityManager,
  job: JobDefinition<Payload>,
  { payload, key, delaySeconds = 0, isLowPriority }: JobRequest<Payload>,
): Promise<void> {
  await manager.query('SELECT graphile_worker.add_job($1, $2::json, run_at => $3, job_key => $4, priority => $5)', [
    job.name,
    JSON.stringify(payload),
    getInstantAfter(delaySeconds),
    `${job.name}:${key}`,
    isLowPriority ? 1 : 0,
  ]);
}
