import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { getToday } from '../common/dates.js';
import { describeError } from '../common/logging/describe-error.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import type { JobDefinition } from '../jobs/job-definition.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { UsersService } from '../users/users.service.js';
import { calculateTotals } from './net-worth.js';
import { NetWorthService } from './net-worth.service.js';
import { SnapshotsService } from './snapshots.service.js';

export const SNAPSHOT_BATCH_SIZE = 200;

/** Runs at 22:00 and 23:00 in Seoul. The second run also covers the members that a failure or a crash left out. */
export const RECORD_SNAPSHOTS_JOB: JobDefinition<{ afterUserId?: string }> = {
  name: 'record_net_worth_snapshots',
  payloadSchema: z.object({ afterUserId: z.uuid().optional() }),
  cronExpression: '0 13,14 * * *',
};

/** Records every member's snapshot of the day. Each job handles one batch and enqueues the next. */
@Injectable()
export class SnapshotRecorderService implements OnModuleInit {
  private readonly logger = new Logger(SnapshotRecorderService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly jobRunner: JobRunner,
    private readonly usersService: UsersService,
    private readonly netWorthService: NetWorthService,
    private readonly snapshotsService: SnapshotsService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(RECORD_SNAPSHOTS_JOB, ({ afterUserId }) => this.recordBatch(afterUserId));
  }

  private async recordBatch(afterUserId: string | undefined): Promise<void> {
    const userIds = await this.usersService.listMemberIds(afterUserId, SNAPSHOT_BATCH_SIZE);
    for (const userId of userIds) {
      // One member's failure must not block the others. The next run tries again.
      await this.recordSnapshot(userId).catch((error: unknown) =>
        this.logger.error(`The snapshot of userId ${userId} failed: ${describeError(error)}`),
      );
    }
    await this.enqueueNextBatch(userIds);
  }

  private async enqueueNextBatch(userIds: string[]): Promise<void> {
    const afterUserId = userIds[SNAPSHOT_BATCH_SIZE - 1];
    if (afterUserId) {
      await enqueueJob(this.dataSource.manager, RECORD_SNAPSHOTS_JOB, {
        payload: { afterUserId },
        key: `after:${afterUserId}`,
        isLowPriority: true,
      });
    }
  }

  private recordSnapshot(userId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      // A data deletion holds the same lock, so a figure read before a deletion cannot be saved after it.
      const { memberType } = await this.usersService.lockUser(manager, userId);
      const { items, areContractsIncluded } = await this.netWorthService.listItems(userId);
      if (memberType === 'member' && areContractsIncluded) {
        const { netWorthKrw } = calculateTotals(items);
        await this.snapshotsService.saveSnapshot(manager, userId, { date: getToday(), netWorthKrw });
      }
    });
  }
}
