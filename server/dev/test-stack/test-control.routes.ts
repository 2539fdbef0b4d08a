import type { INestApplicationContext } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { JobRunner } from '../../src/jobs/job-runner.service.js';
import { LoginRecord } from '../../src/sessions/login-record.entity.js';
import { Transaction } from '../../src/transactions/transaction.entity.js';
import { UsersService } from '../../src/users/users.service.js';

const memberSchema = z.object({ ci: z.string() });

/** Gives tests in other processes what in-process tests have: the stored rows and the job queue. */
export function addTestControlRoutes(server: FastifyInstance, getApp: () => INestApplicationContext): void {
  async function findUserId(input: unknown): Promise<string | undefined> {
    const user = await getApp().get(UsersService).findUserByCi(memberSchema.parse(input).ci);
    return user?.id;
  }

  server.get('/test/member-records', async (request) => {
    const userId = await findUserId(request.query);
    if (!userId) {
      return null;
    }
    const { manager } = getApp().get(DataSource);
    const transactions = await manager.find(Transaction, { where: { userId }, order: { at: 'ASC' } });
    return {
      failedLoginCount: await manager.countBy(LoginRecord, { userId, success: false }),
      requestedTransactions: transactions
        .filter(({ idempotencyKey }) => idempotencyKey !== null)
        .map(({ kind, amountKrw, state }) => ({ kind, amountKrw, state })),
    };
  });

  // Makes only this member's jobs due, because other tests share the queue.
  server.post('/test/job-runs', async (request) => {
    const userId = await findUserId(request.body);
    await getApp()
      .get(DataSource)
      .query(
        'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => $2) FROM graphile_worker.jobs WHERE strpos(key, $1) > 0',
        [userId, new Date()],
      );
    await getApp().get(JobRunner).runDueJobs();
    return {};
  });
}
