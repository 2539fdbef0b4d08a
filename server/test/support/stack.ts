import supertest from 'supertest';
import { DataSource, type EntityManager } from 'typeorm';
import { onTestFinished, vi } from 'vitest';
import type { Fault } from '../../dev/fake-server/faults.js';
import type { FakeState } from '../../dev/fake-server/state.js';
import { startTestStack, type TestStack } from '../../dev/test-stack/start-test-stack.js';
import { CONFIG, type Config } from '../../src/config/config.js';
import { createApp } from '../../src/create-app.js';
import { enqueueJob } from '../../src/jobs/enqueue-job.js';
import type { JobDefinition } from '../../src/jobs/job-definition.js';
import { JobRunner } from '../../src/jobs/job-runner.service.js';

export const TEST_START_TIME = '2027-01-08T10:00:00+09:00';
export const LOCKING_POOL_ID = 'another-pool';

let stack: TestStack;

// Test files share loaded modules, and `setup.ts` assigns these again for each file.
export let app: TestStack['app'];
export let api: ReturnType<typeof supertest>;
export let database: EntityManager;
export let fakeState: FakeState;

export async function startStack() {
  stack = await startTestStack({ GATEWAY_TIMEOUT_MS: '3000' });
  app = stack.app;
  setServerUrl(stack.serverUrl);
  database = app.get(DataSource).manager;
  fakeState = stack.fakeServer.state;
  return stack;
}

/** Starts another instance on the same database, for the running test. */
export async function startInstance(settings: Partial<Config> = {}) {
  const instance = await createApp({ ...app.get(CONFIG), ...settings });
  await instance.listen(0, '127.0.0.1');
  const url = await instance.getUrl();
  onTestFinished(() => (instance.getHttpServer().listening ? instance.close() : undefined));
  return { app: instance, url, api: supertest(`${url}/api`) };
}

/** Directs the requests of every support function to another server on the same database. */
export function setServerUrl(serverUrl: string) {
  api = supertest(`${serverUrl}/api`);
}

export function advanceClock(seconds: number) {
  vi.setSystemTime(Date.now() + seconds * 1000);
}

export function runDueJobs() {
  return stack.app.get(JobRunner).runDueJobs();
}

/** Runs a job that is normally started by its schedule, and the jobs that it enqueues. */
export async function runJob(job: JobDefinition<unknown>) {
  await enqueueJob(database, job, { payload: {}, key: 'test' });
  await runDueJobs();
}

/** The retry delay of a failed job follows the database's clock, which tests cannot advance. */
export async function retryFailedJobs() {
  await database.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => $1) FROM graphile_worker.jobs WHERE attempts > 0',
    [new Date()],
  );
  await runDueJobs();
}

export function discardJobs() {
  return database.query('SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs');
}

/** Marks every job as running in another process. */
export function lockJobs() {
  return database.query('UPDATE graphile_worker._private_jobs SET locked_at = $1, locked_by = $2', [
    new Date(),
    LOCKING_POOL_ID,
  ]);
}

/** Waits until a statement on the test's database waits for a lock, and ends its connection. */
export async function dropBlockedConnection() {
  const sql = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await database.query(sql)).length > 0, 10_000);
}

export function injectFault(route: string, mode: Fault['mode'], ci?: string) {
  stack.fakeServer.faults.push({ route, mode, ci, remainingCount: 1 });
}

export function sendInParallel<Response>(requestCount: number, sendRequest: () => PromiseLike<Response>) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}
