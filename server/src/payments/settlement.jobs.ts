import { z } from 'zod';
import { defineReconciliationJob, type JobDefinition } from '../jobs/job-definition.js';

export const RECHECK_TRANSACTION_JOB: JobDefinition<{ userId: string; transactionId: string }> = {
  name: 'recheck_transaction',
  gateway: 'core_system',
  payloadSchema: z.object({ userId: z.uuid(), transactionId: z.uuid() }),
};

export const RECONCILE_TRANSACTIONS_JOB = defineReconciliationJob('reconcile_transactions');
