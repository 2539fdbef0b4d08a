import { describe, expect, it, vi } from 'vitest';
import { PinService } from '../src/credentials/pin.service.js';
import { RECONCILE_DELETIONS_JOB } from '../src/deletion-requests/deletion-requests.service.js';
import { postConsent } from './support/assets.js';
import {
  createPolicyholder,
  createReviewCase,
  postDecision,
  REJECTION_DECISION,
  submitClaim,
} from './support/claims.js';
import { deleteData, getDeletionRequests, postDeletion } from './support/deletion-requests.js';
import {
  addDevice,
  createClient,
  createMember,
  PIN,
  postPin,
  postRefresh,
  postVerified,
  verifyIdentity,
} from './support/members.js';
import { createBorrower, postPayment } from './support/payments.js';
import { app, injectFault, runDueJobs, runJob } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

describe('closing the account', () => {
  const CLOSURE = { closesAccount: true };

  it('ends the session', async () => {
    const member = await createMember();

    await deleteData(member, CLOSURE);

    expect((await member.get('/me')).status).toBe(401);
  });

  it('unregisters the device', async () => {
    const member = await createMember();

    await deleteData(member, CLOSURE);

    expect((await postPin(member, PIN)).body.code).toBe('DEVICE_TOKEN_INVALID');
  });

  it("tells the member's other device that the account is closed", async () => {
    const member = await createMember();
    const otherDevice = await addDevice(member);

    await deleteData(member, CLOSURE);

    expect((await postRefresh(otherDevice)).body.code).toBe('ACCOUNT_CLOSED');
  });

  it.each([
    ['consent', (member) => postConsent(member)],
    ['payment', (member) => postPayment(member)],
  ])('refuses a %s that was in flight', async (_name, sendRequest) => {
    const member = await createBorrower();
    await postDeletion(member, CLOSURE);
    vi.spyOn(app.get(PinService), 'verifyPin').mockImplementationOnce(() => runDueJobs());

    expect((await sendRequest(member)).body.code).toBe('ACCOUNT_CLOSED');
  });

  it('makes the person a non-member', async () => {
    const member = await createMember();

    await deleteData(member, CLOSURE);

    expect((await verifyIdentity(member.person)).isMember).toBe(false);
  });

  it('lets the same person join again with a new PIN', async () => {
    const member = await createMember();
    await deleteData(member, CLOSURE);

    const { body: tokens } = await postVerified('/join/complete', member.person, { pin: '482915' });

    expect((await postPin(tokens, '482915')).status).toBe(200);
  });

  it('shows the retained contracts to a person who joins again', async () => {
    const member = await createBorrower();
    await deleteData(member, CLOSURE);

    const { body: tokens } = await postVerified('/join/complete', member.person);

    expect((await createClient(tokens.accessToken).get('/contracts')).body.items).toMatchObject([
      { id: member.contractId },
    ]);
  });

  it('waits for a pending transaction', async () => {
    const member = await createBorrower();
    injectFault('PUT /core/transactions', 'error');
    await postPayment(member);

    await deleteData(member, CLOSURE);

    expect(await getDeletionRequests(member)).toMatchObject({
      items: [{ state: 'received', dataDeletedAt: expect.any(String) }],
      closureBlockers: ['pending_transaction'],
    });
  });

  it('proceeds once the open claim is decided', async () => {
    const member = await createPolicyholder();
    const claimId = await submitClaim(member);
    await deleteData(member, CLOSURE);
    await member.get('/me').expect(200);

    await postDecision(await createSignedInStaff(), claimId, REJECTION_DECISION);
    await runJob(RECONCILE_DELETIONS_JOB);

    expect((await member.get('/me')).status).toBe(401);
  });

  it('can be canceled while it waits', async () => {
    const member = await createPolicyholder();
    await submitClaim(member);
    const id = await deleteData(member, CLOSURE);

    await member.delete(`/deletion-requests/${id}/closure`).expect(204);

    expect((await getDeletionRequests(member)).items).toMatchObject([{ state: 'done', closesAccount: false }]);
  });

  it('cannot be canceled by another member', async () => {
    const { member } = await createReviewCase();
    const id = await deleteData(member, CLOSURE);
    const otherMember = await createMember();
    await postDeletion(otherMember, CLOSURE).expect(201);

    const { status } = await otherMember.delete(`/deletion-requests/${id}/closure`);

    expect(status).toBe(404);
  });

  it('can be canceled by its id in upper case', async () => {
    const { member } = await createReviewCase();
    const id = await deleteData(member, CLOSURE);

    const { status } = await member.delete(`/deletion-requests/${id.toUpperCase()}/closure`);

    expect(status).toBe(204);
  });
});
