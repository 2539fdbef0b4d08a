import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { getInstantAfter } from '../common/dates.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import type { JobDefinition } from '../jobs/job-definition.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { PURGE_RULES, type PurgeRule } from './purge-rules.js';

const BATCH_SIZE = 1000;

export const PURGE_JOB: JobDefinition<unknown> = {
  name: 'purge_expired_rows',
  payloadSchema: z.unknown(),
  cronExpression: '*/5 * * * *',
};

@Injectable()
export class PurgeService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobRunner: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(PURGE_JOB, () => this.purgeExpiredRows());
  }

  /** Deletes one batch of each table, and enqueues itself while a batch is full. */
  private async purgeExpiredRows(): Promise<void> {
    const deletedCounts = [];
    for (const rule of PURGE_RULES) {
      deletedCounts.push(await this.deleteBatch(rule));
    }
    if (deletedCounts.includes(BATCH_SIZE)) {
      await enqueueJob(this.dataSource.manager, PURGE_JOB, { payload: {}, key: 'next-batch', isLowPriority: true });
    }
  }

  private async deleteBatch({ table, condition, retentionSeconds }: PurgeRule): Promise<number> {
    const [, deletedCount] = await this.dataSource.query<[unknown, number]>(
      `DELETE FROM ${table}
       WHERE ctid = ANY (ARRAY(SELECT ctid FROM ${table} WHERE ${condition} LIMIT $2 FOR UPDATE SKIP LOCKED))`,
      [getInstantAfter(-retentionSeconds), BATCH_SIZE],
    );
    return deletedCount;
  }
}
