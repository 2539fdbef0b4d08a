import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, LessThanOrEqual, Not, Repository } from 'typeorm';
import { getInstantAfter } from '../common/dates.js';
import { SYNC_INTERVAL_SECONDS } from '../gateways/my-data/sync-interval.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { ConnectionSyncService } from './connection-sync.service.js';
import { Connection } from './connection.entity.js';
import { enqueueSync, RECONCILE_CONNECTIONS_JOB } from './connection.jobs.js';
import { ConnectionsService } from './connections.service.js';

const MAX_WAIT_SECONDS = 60;
const MAX_RUN_SECONDS = 120;
/** Per minute, which allows 2 million weekly syncs. */
const BATCH_SIZE = 200;

/** Starts the weekly syncs, and restarts those whose worker crashed. */
@Injectable()
export class SyncSchedulerService implements OnModuleInit {
  constructor(
    @InjectRepository(Connection) private readonly connections: Repository<Connection>,
    private readonly jobRunner: JobRunner,
    private readonly connectionsService: ConnectionsService,
    private readonly syncService: ConnectionSyncService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(RECONCILE_CONNECTIONS_JOB, async () => {
      await this.restartStalledSyncs();
      await this.startWeeklySyncs();
    });
  }

  private async restartStalledSyncs(): Promise<void> {
    const syncId = Not(IsNull());
    const syncRequestedAt = LessThanOrEqual(getInstantAfter(-MAX_WAIT_SECONDS));
    for (const connection of await this.connections.findBy({ syncId, syncRequestedAt, syncStartedAt: IsNull() })) {
      await enqueueSync(this.connections.manager, connection);
    }
    const syncStartedAt = LessThanOrEqual(getInstantAfter(-MAX_RUN_SECONDS));
    for (const connection of await this.connections.findBy({ syncId, syncStartedAt })) {
      await this.syncService.failAttempt(connection);
    }
  }

  /** The job of a connection whose consent has ended stores the expiry and makes no call. */
  private async startWeeklySyncs(): Promise<void> {
    const syncRequestedAt = LessThanOrEqual(getInstantAfter(-SYNC_INTERVAL_SECONDS));
    const dueConnections = await this.connections.find({
      where: { syncId: IsNull(), state: Not('expired'), syncRequestedAt },
      order: { syncRequestedAt: 'ASC' },
      take: BATCH_SIZE,
    });
    for (const connection of dueConnections) {
      await this.connectionsService.requestSync(connection, 'scheduled');
    }
  }
}
