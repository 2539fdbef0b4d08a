import type { INestApplicationContext } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { addToDate } from '../../src/common/dates.js';
import { JobRunner } from '../../src/jobs/job-runner.service.js';
import { LoginRecord } from '../../src/sessions/login-record.entity.js';
import { Transaction } from '../../src/transactions/transaction.entity.js';
import type { FakeServer } from '../fake-server/create-fake-server.js';
import { addCustomer, deriveCi } from '../fake-server/state.js';
import { createPortfolio, PORTFOLIO_NAMES } from '../fixtures/portfolios.js';
import { findUserId } from './member-lookup.js';

const newCustomerSchema = z.object({ portfolio: z.enum(PORTFOLIO_NAMES) });

/** Gives tests in other processes what in-process tests have: the stored rows and the job queue. */
export function addTestControlRoutes({ server, state }: FakeServer, getApp: () => INestApplicationContext): void {
  server.post('/test/customers', (request) => {
    const customerCount = Object.keys(state.customersByCi).length;
    const person = {
      name: '김서연',
      birthDate: addToDate('1985-03-01', { days: customerCount }),
      phone: `0106000${String(customerCount).padStart(4, '0')}`,
    };
    addCustomer(state, person, createPortfolio(newCustomerSchema.parse(request.body).portfolio));
    return { ...person, ci: deriveCi(person) };
  });

  server.get('/test/member-records', async (request) => {
    const userId = await findUserId(getApp(), request.query);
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
    const userId = await findUserId(getApp(), request.body);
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
