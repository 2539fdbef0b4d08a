import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../src/jobs/enqueue-job.js';
import { RECONCILE_TRANSACTIONS_JOB } from '../src/payments/settlement.jobs.js';
import { createBorrower, getTransaction, postPayment } from './support/payments.js';
import { advanceClock, database, injectFault, lockJobs, runDueJobs } from './support/stack.js';

async function createPendingRepayment(faultMode) {
  const borrower = await createBorrower();
  injectFault('PUT /core/transactions', faultMode);
  const { body: transaction } = await postPayment(borrower, { amountKrw: '200000' }).expect(201);
  return { borrower, transaction };
}

async function runJobsAfter(seconds: number) {
  advanceClock(seconds);
  await runDueJobs();
}

describe.each([
  ['debits but its response is lost', 'lost_response'],
  ['fails before it receives the request', 'error'],
])('when the core system %s', (_description, faultMode) => {
  it('keeps the transaction pending for 29 seconds', async () => {
    const { borrower, transaction } = await createPendingRepayment(faultMode);

    await runJobsAfter(29);

    expect(await getTransaction(borrower, transaction.id)).toMatchObject({ state: 'pending' });
  });

  it('completes the transaction after 30 seconds with one debit', async () => {
    const { borrower, transaction } = await createPendingRepayment(faultMode);

    await runJobsAfter(30);

    expect(await getTransaction(borrower, transaction.id)).toMatchObject({ state: 'done' });
    expect(borrower.bankAccount.balanceKrw).toBe('9800000');
  });
});

describe('a pending transaction', () => {
  it('results from a core call that times out', async () => {
    const { transaction } = await createPendingRepayment('delay');

    expect(transaction.state).toBe('pending');
  });

  it('is resubmitted under its own id', async () => {
    const { borrower, transaction } = await createPendingRepayment('error');

    await runJobsAfter(30);

    expect(Object.keys(borrower.customer.outcomesByTransactionId)).toEqual([transaction.id]);
  });

  it('is rechecked again after a failed recheck', async () => {
    const { borrower, transaction } = await createPendingRepayment('lost_response');
    injectFault('GET /core/transactions', 'error', borrower.ci);
    await runJobsAfter(30);
    expect(await getTransaction(borrower, transaction.id)).toMatchObject({ state: 'pending' });

    await runJobsAfter(30);

    expect(await getTransaction(borrower, transaction.id)).toMatchObject({ state: 'done' });
  });

  it('is settled by reconciliation when a crashed worker holds its recheck', async () => {
    const { borrower, transaction } = await createPendingRepayment('lost_response');
    await lockJobs();
    await enqueueJob(database, RECONCILE_TRANSACTIONS_JOB, { payload: {}, key: 'cron', delaySeconds: 60 });

    await runJobsAfter(60);

    expect(await getTransaction(borrower, transaction.id)).toMatchObject({ state: 'done' });
  });

  it('blocks another transaction on its contract', async () => {
    const { borrower, transaction } = await createPendingRepayment('error');

    const { body } = await postPayment(borrower);

    expect(body).toMatchObject({
      status: 409,
      code: 'TRANSACTION_ALREADY_PENDING',
      pendingTransactionId: transaction.id,
    });
  });

  it('fails with the reason when the core system refuses it', async () => {
    const { borrower, transaction } = await createPendingRepayment('error');
    borrower.bankAccount.balanceKrw = '199999';

    await runJobsAfter(30);

    expect(await getTransaction(borrower, transaction.id)).toMatchObject({
      state: 'failed',
      failureReason: 'INSUFFICIENT_FUNDS',
    });
  });
});
