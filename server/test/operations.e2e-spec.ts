import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { RECONCILE_DELETIONS_JOB } from '../src/deletion-requests/deletion-requests.service.js';
import { MetricsService } from '../src/metrics/metrics.service.js';
import { createApprovedClaim, createPolicyholder, submitClaim } from './support/claims.js';
import { deleteData, postDeletion } from './support/deletion-requests.js';
import { addDevice, createMember } from './support/members.js';
import { listSmsTexts } from './support/notifications.js';
import { createBorrower, getTransaction, postPayment } from './support/payments.js';
import { advanceClock, app, database, discardJobs, injectFault, runDueJobs, runJob } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

const STUCK_AGE_SECONDS = 301;

let admin;

beforeEach(async () => {
  admin = await createSignedInStaff(['admin']);
});

async function listItems(kind: string) {
  const { body } = await admin.get('/staff/operations').expect(200);
  return body.groups.find((group) => group.kind === kind).items;
}

function postRetry(kind: string, id: string) {
  return admin.post(`/staff/operations/${kind}/${id}/retry`);
}

describe('a pending transaction', () => {
  async function createPendingTransaction(ageSeconds: number) {
    const payer = await createBorrower();
    injectFault('PUT /core/transactions', 'error', payer.ci);
    const { body } = await postPayment(payer);
    await discardJobs();
    advanceClock(ageSeconds);
    return { payer, id: body.id };
  }

  it('is not listed in its first 5 minutes', async () => {
    const { id } = await createPendingTransaction(299);

    expect(await listItems('transaction')).not.toContainEqual(expect.objectContaining({ id }));
  });

  it('is listed without member data after 5 minutes', async () => {
    const { id } = await createPendingTransaction(STUCK_AGE_SECONDS);

    expect(await listItems('transaction')).toContainEqual({
      id,
      claimNo: null,
      attemptCount: null,
      since: '2027-01-08T01:00:00.000Z',
      ageSeconds: 301,
    });
  });

  it('counts in the metrics', async () => {
    await createPendingTransaction(STUCK_AGE_SECONDS);

    expect(await app.get(MetricsService).registry.metrics()).toMatch(
      /ondam_stuck_work_items\{kind="transaction"\} [1-9]/,
    );
  });

  it('settles on a retry', async () => {
    const { payer, id } = await createPendingTransaction(STUCK_AGE_SECONDS);

    await postRetry('transaction', id).expect(204);
    await runDueJobs();

    expect((await getTransaction(payer, id)).state).toBe('done');
  });

  it('has its retry audited', async () => {
    const { id } = await createPendingTransaction(STUCK_AGE_SECONDS);

    await postRetry('transaction', id);

    const { body } = await admin.get(`/staff/audit-log?search=${id}`);
    expect(body.items).toMatchObject([{ action: 'transaction_retried', staffName: '정하늘' }]);
  });
});

it('pays a pending payout once for two retries', async () => {
  const { member, claimNo } = await createApprovedClaim();
  await discardJobs();
  advanceClock(STUCK_AGE_SECONDS);
  const { id } = (await listItems('payout')).find((item) => item.claimNo === claimNo);

  await Promise.all([postRetry('payout', id), postRetry('payout', id)]);
  await runDueJobs();

  expect(member.bankAccount.balanceKrw).toBe('10148500');
});

describe('a refused payout', () => {
  async function createRefusedPayout() {
    const claim = await createApprovedClaim();
    claim.member.customer.accounts = [];
    await runDueJobs();
    return claim;
  }

  it('is listed by its claim number', async () => {
    const { claimId, claimNo } = await createRefusedPayout();

    expect(await listItems('refused_payout')).toContainEqual(expect.objectContaining({ id: claimId, claimNo }));
  });

  it('reminds the member once for two retries in a day', async () => {
    const { member, claimId } = await createRefusedPayout();
    const previousCount = listSmsTexts(member).length;

    await postRetry('refused_payout', claimId).expect(204);
    await postRetry('refused_payout', claimId).expect(429);
    await runDueJobs();

    expect(listSmsTexts(member).length).toBe(previousCount + 1);
  });
});

it('sends a message again whose attempts are used up', async () => {
  const member = await createMember();
  await discardJobs();
  await addDevice(member);
  await database.query(
    "SELECT graphile_worker.permanently_fail_jobs(array_agg(id), 'failed') FROM graphile_worker.jobs",
  );
  const previousCount = listSmsTexts(member).length;
  const [{ id }] = await listItems('message');

  await postRetry('message', id).expect(204);
  await runDueJobs();

  expect(listSmsTexts(member).length).toBe(previousCount + 1);
});

describe('a deletion request', () => {
  it('completes on a retry when it is overdue', async () => {
    const member = await createMember();
    const { body: request } = await postDeletion(member);
    await discardJobs();
    advanceClock(STUCK_AGE_SECONDS);

    await postRetry('deletion', request.id).expect(204);
    await runDueJobs();

    expect((await member.get('/deletion-requests')).body.items).toMatchObject([{ state: 'done' }]);
  });

  async function createWaitingClosure() {
    const member = await createPolicyholder();
    await submitClaim(member);
    const id = await deleteData(member, { closesAccount: true });
    advanceClock(STUCK_AGE_SECONDS);
    return id;
  }

  it('is not overdue while its closure waits for a claim', async () => {
    const id = await createWaitingClosure();

    await runJob(RECONCILE_DELETIONS_JOB);

    expect(await listItems('deletion')).not.toContainEqual(expect.objectContaining({ id }));
  });

  it('is overdue when its waiting closure has had no successful check for 5 minutes', async () => {
    const id = await createWaitingClosure();

    expect(await listItems('deletion')).toContainEqual(expect.objectContaining({ id, ageSeconds: 301 }));
  });
});

it('fetches the exchange rates on a retry', async () => {
  await admin.post('/staff/operations/exchange-rates/retry').expect(204);
  await runDueJobs();

  const { body } = await admin.get('/staff/operations');
  expect(body.exchangeRates).toMatchObject({ rateDate: expect.stringMatching(/^2027-01-0[78]$/), staleCurrencies: [] });
});

it('refuses a retry of work that is not stuck', async () => {
  expect((await postRetry('transaction', randomUUID())).body.code).toBe('WORK_NOT_STUCK');
});
