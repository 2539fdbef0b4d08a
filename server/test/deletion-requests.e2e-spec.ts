import { describe, expect, it, vi } from 'vitest';
import { StoredFile } from '../src/files/stored-file.entity.js';
import {
  EIGHT_INSTITUTIONS,
  getInstitutionAccount,
  getOverview,
  linkInstitutions,
  postAsset,
  postConsent,
} from './support/assets.js';
import { createClaimant, createPolicyholder, getClaim, PHOTO, postDocument, submitClaim } from './support/claims.js';
import { deleteData, getDeletionRequests, postDeletion } from './support/deletion-requests.js';
import { postIrpDraft } from './support/irp.js';
import { createMember, WRONG_PIN } from './support/members.js';
import { createBorrower, postPayment } from './support/payments.js';
import { database, runDueJobs, sendInParallel } from './support/stack.js';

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

  it('is done once its job has run', async () => {
    const member = await createMember();

    await deleteData(member);

    expect((await getDeletionRequests(member)).items).toMatchObject([{ state: 'done' }]);
  });

  it('removes the assets', async () => {
    const member = await createMember();
    await postAsset(member).expect(201);

    await deleteData(member);

    expect((await getOverview(member)).items).toEqual([]);
  });

  it('removes the schedule items', async () => {
    const member = await createMember();
    await member.post('/schedule', { title: '월세', date: '2027-01-31', repeat: 'monthly' }).expect(201);

    await deleteData(member);

    expect((await member.get('/schedule')).body.items).toEqual([]);
  });

  it('removes the retirement plan', async () => {
    const member = await createMember();
    await member.post('/retirement', { targetAge: 60, targetMonthlyKrw: '2000000' }).expect(201);

    await deleteData(member);

    expect((await member.get('/retirement')).body.isSaved).toBe(false);
  });

  it('removes the profile photo', async () => {
    const member = await createMember();
    await member.upload('/me/photo', PHOTO).expect(201);

    await deleteData(member);

    expect((await getOverview(member)).photoId).toBeNull();
  });

  it('removes a claim draft with its file', async () => {
    const { member, claimId } = await createClaimant();
    const fileCount = await database.count(StoredFile);
    await postDocument(member, claimId).expect(201);

    await deleteData(member);

    expect((await member.get('/claims')).body.items).toEqual([]);
    expect(await database.count(StoredFile)).toBe(fileCount);
  });

  it('removes an IRP draft with its photo', async () => {
    const member = await createPolicyholder();
    const { body: draft } = await postIrpDraft(member);
    const { body: application } = await member.upload(`/irp/${draft.id}/photo`, PHOTO).expect(201);

    await deleteData(member);

    expect((await member.get('/irp')).body.items).toEqual([]);
    expect(await database.existsBy(StoredFile, { id: application.idPhotoId })).toBe(false);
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

    expect((await getDeletionRequests(member)).items).toHaveLength(1);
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
