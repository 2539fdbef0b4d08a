import { describe, expect, it, vi } from 'vitest';
import { PinService } from '../src/credentials/pin.service.js';
import { RECONCILE_DELETIONS_JOB } from '../src/deletion-requests/deletion-requests.service.js';
import { StoredFile } from '../src/files/stored-file.entity.js';
import {
  EIGHT_INSTITUTIONS,
  getInstitutionAccount,
  getOverview,
  linkInstitutions,
  postAsset,
  postConsent,
} from './support/assets.js';
import {
  createDraft,
  createPolicyholder,
  getClaim,
  PHOTO,
  postDecision,
  postDocument,
  submitClaim,
} from './support/claims.js';
import { postIrpDraft } from './support/irp.js';
import {
  addDevice,
  createClient,
  createMember,
  PIN,
  postPin,
  postVerified,
  verifyIdentity,
  WRONG_PIN,
} from './support/members.js';
import { createBorrower, postPayment } from './support/payments.js';
import { api, app, database, injectFault, runDueJobs, runJob, sendInParallel } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

function postDeletion(member, overrides = {}) {
  return member.post('/deletion-requests', { pin: PIN, ...overrides });
}

async function deleteData(member, overrides = {}) {
  const { body } = await postDeletion(member, overrides).expect(201);
  await runDueJobs();
  return body.id;
}

async function getRequests(member) {
  const { body } = await member.get('/deletion-requests').expect(200);
  return body;
}

describe('a data deletion', () => {
  it('takes the PIN', async () => {
    expect((await postDeletion(await createMember(), { pin: WRONG_PIN })).body.code).toBe('PIN_INCORRECT');
  });

  it('removes the connections before the job runs', async () => {
    const member = await createMember();
    await linkInstitutions(member);

    const { body } = await postDeletion(member);

    expect(body.state).toBe('received');
    expect((await getOverview(member)).connections).toEqual([]);
  });

  it('removes the assets, the schedule, the plan and the photo', async () => {
    const member = await createMember();
    await postAsset(member);
    await member.post('/schedule', { title: '월세', date: '2027-01-31', repeat: 'monthly' });
    await member.post('/retirement', { targetAge: 60, targetMonthlyKrw: '2000000' });
    await member.upload('/me/photo', PHOTO);

    await deleteData(member);

    expect(await getOverview(member)).toMatchObject({ items: [], photoId: null });
    expect((await member.get('/schedule')).body.items).toEqual([]);
    expect((await member.get('/retirement')).body.isSaved).toBe(false);
    expect((await getRequests(member)).items).toMatchObject([{ state: 'done' }]);
  });

  it('removes the drafts with their files', async () => {
    const member = await createPolicyholder();
    const fileCount = await database.count(StoredFile);
    await postDocument(member, await createDraft(member)).expect(201);
    const { body: application } = await postIrpDraft(member);
    await member.upload(`/irp/${application.id}/photo`, PHOTO).expect(201);

    await deleteData(member);

    expect((await member.get('/claims')).body.items).toEqual([]);
    expect((await member.get('/irp')).body.items).toEqual([]);
    expect(await database.count(StoredFile)).toBe(fileCount);
  });

  it('keeps a submitted claim with its document', async () => {
    const member = await createPolicyholder();
    const claimId = await submitClaim(member);

    await deleteData(member);

    expect((await getClaim(member, claimId)).documents).toHaveLength(1);
  });

  it('marks the contracts as retained, also after they change', async () => {
    const member = await createBorrower();

    await deleteData(member);
    await postPayment(member).expect(201);

    expect((await member.get('/contracts')).body.items).toMatchObject([{ isRetained: true }]);
  });

  it('makes one request of parallel ones', async () => {
    const member = await createMember();

    await sendInParallel(3, () => postDeletion(member).expect(201));

    expect((await getRequests(member)).items).toHaveLength(1);
  });

  it('leaves no asset, connection or token when 8 syncs are running', async () => {
    const member = await createMember();
    await postConsent(member, EIGHT_INSTITUTIONS);
    const syncs = sendInParallel(8, runDueJobs);
    await vi.waitUntil(() => getInstitutionAccount(member).requestCount > 0, { interval: 1, timeout: 10_000 });

    await deleteData(member);
    await syncs;
    await runDueJobs();

    expect(await getOverview(member)).toMatchObject({ items: [], connections: [] });
    expect(EIGHT_INSTITUTIONS.filter((code) => getInstitutionAccount(member, code).refreshToken)).toEqual([]);
  });

  it('leaves other members untouched', async () => {
    const otherMember = await createMember();
    await postAsset(otherMember);
    await linkInstitutions(otherMember);

    await deleteData(await createMember());

    expect((await getOverview(otherMember)).netWorthKrw).toBe('46980350');
  });
});

describe('closing the account', () => {
  const CLOSURE = { closesAccount: true };

  it('ends the session and the device', async () => {
    const member = await createMember();

    await deleteData(member, CLOSURE);

    expect((await member.get('/me')).status).toBe(401);
    expect((await postPin(member, PIN)).body.code).toBe('DEVICE_TOKEN_INVALID');
  });

  it("tells the member's other device that the account is closed", async () => {
    const member = await createMember();
    const { refreshToken } = await addDevice(member);

    await deleteData(member, CLOSURE);

    expect((await api.post('/auth/refresh').send({ refreshToken })).body.code).toBe('ACCOUNT_CLOSED');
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

  it('lets the same person join again and see the retained contracts', async () => {
    const member = await createBorrower();
    await deleteData(member, CLOSURE);

    const { body: tokens } = await postVerified('/join/complete', member.person, { pin: '482915' });

    expect((await createClient(tokens.accessToken).get('/contracts')).body.items).toMatchObject([
      { id: member.contractId },
    ]);
    expect((await postPin(tokens, '482915')).status).toBe(200);
  });

  it('waits for a pending transaction', async () => {
    const member = await createBorrower();
    injectFault('PUT /core/transactions', 'error');
    await postPayment(member);

    await deleteData(member, CLOSURE);

    expect(await getRequests(member)).toMatchObject({
      items: [{ state: 'received', dataDeletedAt: expect.any(String) }],
      closureBlockers: ['pending_transaction'],
    });
  });

  it('proceeds once the open claim is decided', async () => {
    const member = await createPolicyholder();
    const claimId = await submitClaim(member);
    await deleteData(member, CLOSURE);
    await member.get('/me').expect(200);

    await postDecision(await createSignedInStaff(), claimId, { type: 'rejected', message: '보장 대상이 아니에요.' });
    await runJob(RECONCILE_DELETIONS_JOB);

    expect((await member.get('/me')).status).toBe(401);
  });

  it('can be canceled while it waits', async () => {
    const member = await createPolicyholder();
    await submitClaim(member);
    const id = await deleteData(member, CLOSURE);

    await member.delete(`/deletion-requests/${id}/closure`).expect(204);

    expect((await getRequests(member)).items).toMatchObject([{ state: 'done', closesAccount: false }]);
  });
});
