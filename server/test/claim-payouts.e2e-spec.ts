import { describe, expect, it } from 'vitest';
import { createAccount } from '../dev/fixtures/banks.js';
import { createLapsedAccidentPolicy } from '../dev/fixtures/insurance-contracts.js';
import { RECONCILE_PAYOUTS_JOB } from '../src/claims/claim-payouts.service.js';
import {
  createApproval,
  createApprovedClaim,
  createPolicyholder,
  getClaim,
  postDecision,
  startReview,
  submitClaim,
} from './support/claims.js';
import { listNotificationKinds } from './support/notifications.js';
import { createPayer, listRequestedTransactions, postPayment } from './support/payments.js';
import {
  advanceClock,
  discardJobs,
  injectFault,
  retryFailedJobs,
  runDueJobs,
  runJob,
  sendInParallel,
} from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

describe('claim payouts', () => {
  it('stays approved until the core system has paid', async () => {
    const { member, claimId } = await createApprovedClaim();

    expect(await getClaim(member, claimId)).toMatchObject({ state: 'approved', paidAmountKrw: null });
  });

  it('becomes paid when the core system has paid', async () => {
    const { member, claimId } = await createApprovedClaim();

    await runDueJobs();

    expect(await getClaim(member, claimId)).toMatchObject({ state: 'paid', paidAmountKrw: '148500' });
  });

  it('pays once for 10 parallel approvals', async () => {
    const member = await createPolicyholder();
    const claimId = await submitClaim(member);
    const reviewer = await createSignedInStaff();
    const version = await startReview(reviewer, claimId);

    const responses = await sendInParallel(10, () =>
      reviewer.post(`/staff/claims/${claimId}/decision`, { version, decision: createApproval('1000') }),
    );
    await runDueJobs();

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
    expect(await listRequestedTransactions(member)).toMatchObject([
      { kind: 'payout', amountKrw: '1000', state: 'done' },
    ]);
    expect(member.bankAccount.balanceKrw).toBe('10001000');
  });

  it.each(['lost_response', 'error'] as const)('pays once when the first attempt ends in %s', async (mode) => {
    const { member, claimId } = await createApprovedClaim();
    injectFault('PUT /core/payouts', mode, member.ci);

    await runDueJobs();
    await retryFailedJobs();

    expect((await getClaim(member, claimId)).state).toBe('paid');
    expect(member.bankAccount.balanceKrw).toBe('10148500');
  });

  it('reconciles a payout whose job is gone', async () => {
    const { member, claimId } = await createApprovedClaim();
    await discardJobs();

    await runJob(RECONCILE_PAYOUTS_JOB);

    expect((await getClaim(member, claimId)).state).toBe('paid');
  });

  it('pays on a lapsed policy', async () => {
    const member = await createPayer(createLapsedAccidentPolicy());
    const claimId = await submitClaim(member, { accidentDate: '2026-07-01' });

    await postDecision(await createSignedInStaff(), claimId, {
      ...createApproval(),
      benefitName: '상해 치료·후유장해',
    });
    await runDueJobs();

    expect((await getClaim(member, claimId)).state).toBe('paid');
  });

  it('accepts a premium while a payout on the policy is pending', async () => {
    const { member } = await createApprovedClaim();

    const { body } = await postPayment(member, { kind: 'premium', amountKrw: '34200', dueDate: '2027-01-25' });

    expect(body.state).toBe('done');
  });
});

describe('a refused payout', () => {
  async function createRefusedPayout() {
    const { member, claimId } = await createApprovedClaim();
    const newAccount = createAccount({ bankCode: '902', accountNumber: '3560912277305', balanceKrw: '0' });
    member.customer.accounts = [newAccount];
    await runDueJobs();
    advanceClock(1);
    await member.post('/contracts/sync');
    const { body } = await member.get('/payment-accounts');
    return { member, claimId, newAccount, payoutAccountId: body.items[0].id };
  }

  it('leaves the claim approved', async () => {
    const { member, claimId } = await createRefusedPayout();

    expect(await getClaim(member, claimId)).toMatchObject({ state: 'approved', isPayoutRefused: true });
  });

  it('notifies the member', async () => {
    const { member } = await createRefusedPayout();

    expect(await listNotificationKinds(member)).toContain('claim_payout_refused');
  });

  it('becomes an action item', async () => {
    const { member, claimId } = await createRefusedPayout();

    const { body } = await member.get('/action-items');

    expect(body.items).toMatchObject([{ kind: 'claim_payout', id: claimId }]);
  });

  it('pays the new account once for 10 parallel retries', async () => {
    const { member, claimId, newAccount, payoutAccountId } = await createRefusedPayout();

    await sendInParallel(10, () => member.post(`/claims/${claimId}/payout`, { payoutAccountId }).expect(200));
    await runDueJobs();

    expect((await getClaim(member, claimId)).state).toBe('paid');
    expect(newAccount.balanceKrw).toBe('148500');
  });

  it('refuses a retry to the removed account', async () => {
    const { member, claimId } = await createRefusedPayout();

    const { status } = await member.post(`/claims/${claimId}/payout`, { payoutAccountId: member.paymentAccountId });

    expect(status).toBe(404);
  });

  it('ignores a retry of a payout that was not refused', async () => {
    const { member, claimId } = await createApprovedClaim();
    await runDueJobs();

    await member.post(`/claims/${claimId}/payout`, { payoutAccountId: member.paymentAccountId });
    await runDueJobs();

    expect(member.bankAccount.balanceKrw).toBe('10148500');
  });
});
