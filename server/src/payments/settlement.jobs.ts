import { z } from 'zod';
import type { JobDefinition } from '../jobs/job-definition.js';

export const RECHECK_TRANSACTION_JOB: JobDefinition<{ userId: string; transactionId: string }> = {
  name: 'recheck_transaction',
  payloadSchema: z.object({ userId: z.uuid(), transactionId: z.uuid() }),
};

/** Replaces recheck jobs that a crashed worker left locked; the queue would release them only after 4 hours. */
export const RECONCILE_TRANSACTIONS_JOB: JobDefinition<unknown> = {
  name: 'reconcile_transactions',
  payloadSchema: z.unknown(),
  cronExpression: '* * * * *',
};
