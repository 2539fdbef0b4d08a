import { Logger } from 'graphile-worker';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { CONFIG } from '../src/config/config.js';
import { Connection } from '../src/connections/connection.entity.js';
import { JobRecoveryService } from '../src/jobs/job-recovery.service.js';
import { WorkerHeartbeat } from '../src/jobs/worker-heartbeat.entity.js';
import { WorkerPool } from '../src/jobs/worker-pool.js';
import { finishSyncs, getInstitutionAccount, getOverview, linkInstitutions, postConsent } from './support/assets.js';
import { createMember } from './support/members.js';
import {
  advanceClock,
  app,
  database,
  dropBlockedConnection,
  LOCKING_POOL_ID,
  lockJobs,
  runDueJobs,
} from './support/stack.js';

async function recoverJobs() {
  await app.get(JobRecoveryService).releaseAbandonedJobs();
  await runDueJobs();
}

/** Returns the institution's account of a member whose revocation job a worker has locked. */
async function createLockedRevocation() {
  const member = await createMember();
  const [connection] = await linkInstitutions(member);
  await member.delete(`/connections/${connection.id}`).expect(204);
  await lockJobs();
  return getInstitutionAccount(member);
}

describe('a locked job', () => {
  beforeEach(() => database.deleteAll(WorkerHeartbeat));

  it('runs again after 30 seconds without a heartbeat of its worker', async () => {
    const account = await createLockedRevocation();
    await app.get(JobRecoveryService).recordHeartbeats([LOCKING_POOL_ID]);
    advanceClock(31);

    await recoverJobs();

    expect(account.refreshToken).toBeNull();
  });

  it.each([
    ['stays locked', 599, expect.any(String)],
    ['runs again', 601, null],
  ])('of a live worker %s after %i seconds', async (_result, seconds, expectedToken) => {
    const account = await createLockedRevocation();
    advanceClock(seconds);
    await app.get(JobRecoveryService).recordHeartbeats([LOCKING_POOL_ID]);

    await recoverJobs();

    expect(account.refreshToken).toEqual(expectedToken);
  });

  it('finishes the sync that its crashed worker had started', async () => {
    const member = await createMember();
    await postConsent(member);
    await database.update(Connection, { userId: member.userId }, { syncStartedAt: new Date() });
    await lockJobs();
    advanceClock(31);

    await recoverJobs();
    await finishSyncs();

    expect((await getOverview(member)).connections).toMatchObject([{ state: 'active' }]);
  });

  it('is deleted if another job has replaced it', async () => {
    const member = await createMember();
    await postConsent(member);
    await lockJobs();
    await postConsent(member);
    advanceClock(31);

    await recoverJobs();

    expect(await database.query('SELECT id FROM graphile_worker.jobs WHERE key IS NULL')).toEqual([]);
  });
});

describe('a worker pool', () => {
  it("restarts after it has lost the connection that stores a job's result", async () => {
    let runCount = 0;
    const addJob = () => database.query("SELECT graphile_worker.add_job('count_runs')");
    const lockHolder = database.dataSource.createQueryRunner();
    const countRuns = async (_payload, { job }) => {
      if (runCount++ === 0) {
        await lockHolder.startTransaction();
        await lockHolder.query('SELECT FROM graphile_worker._private_jobs WHERE id = $1 FOR UPDATE', [job.id]);
      }
    };
    const pool = new WorkerPool({
      connectionString: app.get(CONFIG).DATABASE_URL,
      taskList: { count_runs: countRuns },
      parsedCronItems: [],
      noHandleSignals: true,
      logger: new Logger(() => () => undefined),
    });
    onTestFinished(() => pool.stop());
    vi.useRealTimers();
    await addJob();
    await pool.start();
    const firstPoolId = pool.poolId;

    await dropBlockedConnection();
    await lockHolder.rollbackTransaction();
    await lockHolder.release();
    await vi.waitUntil(() => pool.poolId !== firstPoolId, 10_000);
    await addJob();

    await expect.poll(() => runCount, { timeout: 10_000 }).toBe(2);
  });
});
