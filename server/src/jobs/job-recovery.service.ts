import { Injectable } from '@nestjs/common';
import { DataSource, LessThan } from 'typeorm';
import { getInstantAfter } from '../common/dates.js';
import { WorkerHeartbeat } from './worker-heartbeat.entity.js';

const HEARTBEAT_TIMEOUT_SECONDS = 30;
/** Covers a live worker that never received its job, because the connection dropped after the lock had committed. */
const MAX_LOCK_SECONDS = 600;

/** Releases the jobs of crashed workers, which the queue would keep locked for 4 hours. */
@Injectable()
export class JobRecoveryService {
  constructor(private readonly dataSource: DataSource) {}

  async recordHeartbeats(poolIds: string[]): Promise<void> {
    const heartbeats = poolIds.map((poolId) => ({ poolId, at: new Date() }));
    await this.dataSource.manager.upsert(WorkerHeartbeat, heartbeats, ['poolId']);
  }

  async releaseAbandonedJobs(): Promise<void> {
    const { manager } = this.dataSource;
    const timeoutCutoff = getInstantAfter(-HEARTBEAT_TIMEOUT_SECONDS);
    await manager.delete(WorkerHeartbeat, { at: LessThan(timeoutCutoff) });
    await manager.query(
      `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
       FROM graphile_worker.jobs
       WHERE (locked_at < $1 AND locked_by NOT IN (SELECT pool_id FROM worker_heartbeats)) OR locked_at < $2`,
      [timeoutCutoff, getInstantAfter(-MAX_LOCK_SECONDS)],
    );
    await this.deleteReplacedJobs();
  }

  /** A job that is replaced while locked loses its key and its attempts. Unless it then succeeds, its row stays. */
  private async deleteReplacedJobs(): Promise<void> {
    await this.dataSource.query(
      `SELECT graphile_worker.complete_jobs(array_agg(id))
       FROM graphile_worker.jobs
       WHERE key IS NULL AND attempts >= max_attempts AND locked_at IS NULL`,
    );
  }
}
