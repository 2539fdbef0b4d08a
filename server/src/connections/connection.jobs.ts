import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import type { TransferType } from '../gateways/my-data/my-data.types.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { defineReconciliationJob, type JobDefinition } from '../jobs/job-definition.js';
import type { Connection } from './connection.entity.js';

export interface PendingSync {
  id: string;
  syncId: string;
}

export const SYNC_CONNECTION_JOB: JobDefinition<PendingSync> = {
  name: 'sync_connection',
  gateway: 'my_data',
  payloadSchema: z.object({ id: z.uuid(), syncId: z.uuid() }),
};

export const REVOKE_TOKENS_JOB: JobDefinition<{ institutionCode: string; encryptedTokens: string }> = {
  name: 'revoke_mydata_tokens',
  gateway: 'my_data',
  payloadSchema: z.object({ institutionCode: z.string(), encryptedTokens: z.string() }),
};

export const RECONCILE_CONNECTIONS_JOB = defineReconciliationJob('reconcile_connections');

type SyncColumns = Pick<Connection, 'syncId' | 'syncType' | 'syncFailCount' | 'syncRequestedAt' | 'syncStartedAt'>;

export function createSync(syncType: TransferType): SyncColumns {
  return { syncId: randomUUID(), syncType, syncFailCount: 0, syncRequestedAt: new Date(), syncStartedAt: null };
}

export async function enqueueSync(
  manager: EntityManager,
  { id, userId, syncId, syncType }: Pick<Connection, 'id' | 'userId' | 'syncId' | 'syncType'>,
  delaySeconds = 0,
): Promise<void> {
  if (syncId) {
    const isLowPriority = syncType === 'scheduled';
    await enqueueJob(manager, SYNC_CONNECTION_JOB, {
      payload: { id, syncId },
      key: `${userId}:${id}`,
      delaySeconds,
      isLowPriority,
    });
  }
}

export async function enqueueRevocation(
  manager: EntityManager,
  { id, userId, institutionCode }: Connection,
  encryptedTokens: string,
): Promise<void> {
  await enqueueJob(manager, REVOKE_TOKENS_JOB, {
    payload: { institutionCode, encryptedTokens },
    key: `${userId}:${id}`,
  });
}
