import supertest from 'supertest';
import { DataSource } from 'typeorm';
import { afterAll, beforeEach, vi } from 'vitest';
import type { Fault } from '../../dev/fake-server/faults.js';
import { startTestStack } from '../../dev/test-stack/start-test-stack.js';
import { JobRunner } from '../../src/jobs/job-runner.service.js';

const stack = await startTestStack({ GATEWAY_TIMEOUT_MS: '3000' });

export const { app } = stack;
export const api = supertest(`${stack.serverUrl}/api`);
export const database = stack.app.get(DataSource).manager;
export const fakeState = stack.fakeServer.state;

beforeEach(() => {
  vi.setSystemTime('2027-01-08T10:00:00+09:00');
  stack.fakeServer.faults.length = 0;
});

afterAll(() => stack.stopStack());

export function advanceClock(seconds: number) {
  vi.setSystemTime(Date.now() + seconds * 1000);
}

export function runDueJobs() {
  return stack.app.get(JobRunner).runDueJobs();
}

/** The retry delay of a failed job follows the database's clock, which tests cannot advance. */
export async function retryFailedJobs() {
  await database.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => $1) FROM graphile_worker.jobs WHERE attempts > 0',
    [new Date()],
  );
  await runDueJobs();
}

export function injectFault(route: string, mode: Fault['mode'], ci?: string) {
  stack.fakeServer.faults.push({ route, mode, ci, remainingCount: 1 });
}

export function sendInParallel<Response>(requestCount: number, sendRequest: () => PromiseLike<Response>) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}
