import { describe, expect, it } from 'vitest';
import { createSampleDocument } from '../dev/fixtures/sample-documents.js';
import { createPension } from '../dev/fixtures/savings-contracts.js';
import { StoredFile } from '../src/files/stored-file.entity.js';
import { PHOTO } from './support/claims.js';
import { getLatestIrpApplication, postIrpDecision, postIrpDraft, submitIrpApplication } from './support/irp.js';
import { createPayer } from './support/payments.js';
import { database, injectFault, retryFailedJobs, runDueJobs, sendInParallel } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

const REJECTION = { type: 'rejected', message: '신분증 사진이 흐려요.' };

describe('IRP drafts', () => {
  async function createDraftWithPhoto() {
    const member = await createPayer();
    const { body } = await postIrpDraft(member);
    const { body: draft } = await member.upload(`/irp/${body.id}/photo`, PHOTO).expect(201);
    return { member, draft };
  }

  it('stays a draft without a photo', async () => {
    const member = await createPayer();
    const { body: draft } = await postIrpDraft(member);

    const { body } = await member.post(`/irp/${draft.id}/submit`);

    expect(body.code).toBe('PHOTO_REQUIRED');
    expect(await getLatestIrpApplication(member)).toMatchObject({ state: 'draft', employer: '한빛전자' });
  });

  it('refuses a PDF as the photo', async () => {
    const member = await createPayer();
    const { body: draft } = await postIrpDraft(member);

    const { body } = await member.upload(`/irp/${draft.id}/photo`, await createSampleDocument('id.pdf'));

    expect(body.code).toBe('PHOTO_REQUIRED');
  });

  it('deletes the photo that a new one replaces', async () => {
    const { member, draft } = await createDraftWithPhoto();

    await member.upload(`/irp/${draft.id}/photo`, PHOTO).expect(201);

    expect(await database.existsBy(StoredFile, { id: draft.idPhotoId })).toBe(false);
  });

  it('deletes a draft with its photo', async () => {
    const { member, draft } = await createDraftWithPhoto();

    await member.delete(`/irp/${draft.id}`).expect(204);

    expect((await member.get('/irp')).body.items).toEqual([]);
    expect(await database.existsBy(StoredFile, { id: draft.idPhotoId })).toBe(false);
  });

  it('refuses to delete a submitted application', async () => {
    const member = await createPayer();

    const { body } = await member.delete(`/irp/${await submitIrpApplication(member)}`);

    expect(body.code).toBe('STATE_CONFLICT');
  });

  it('needs no employer from a self-employed member', async () => {
    const { body } = await postIrpDraft(await createPayer(), { employer: '', isSelfEmployed: true });

    expect(body).toMatchObject({ state: 'draft', employer: null });
  });

  it('needs an employer from an employee', async () => {
    expect((await postIrpDraft(await createPayer(), { employer: ' ' })).status).toBe(400);
  });

  it('accepts 1,500,000 a month, which is the yearly limit', async () => {
    expect((await postIrpDraft(await createPayer(), { monthlyKrw: '1500000' })).body.state).toBe('draft');
  });

  it('counts an existing pension toward the yearly limit', async () => {
    const { body } = await postIrpDraft(await createPayer(createPension()), { monthlyKrw: '1010000' });

    expect(body.code).toBe('CONTRIBUTION_LIMIT_EXCEEDED');
  });

  it("counts this year's contributions toward the yearly limit", async () => {
    const pension = createPension();
    pension.contract.terms.yearlyContribution = { year: 2027, amountKrw: '17900000' };
    const member = await createPayer(pension);

    expect((await member.get('/irp')).body.maxMonthlyKrw).toBe('100000');
  });

  it('keeps one draft for parallel requests', async () => {
    const member = await createPayer();

    await sendInParallel(5, () => postIrpDraft(member));

    expect((await member.get('/irp')).body.items).toHaveLength(1);
  });

  it('refuses a second application while one is open', async () => {
    const member = await createPayer();
    await submitIrpApplication(member);

    expect((await postIrpDraft(member)).body.code).toBe('IRP_ALREADY_OPEN');
  });
});

describe('IRP decisions', () => {
  it('opens one contract for 10 parallel approvals', async () => {
    const member = await createPayer();
    const id = await submitIrpApplication(member);
    const reviewer = await createSignedInStaff();

    const responses = await sendInParallel(10, () => postIrpDecision(reviewer, id));
    await runDueJobs();

    const { contractId } = await getLatestIrpApplication(member);
    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
    expect((await member.get('/contracts')).body.items).toMatchObject([
      { id: contractId, type: 'pension', nextDueAmount: '300000' },
    ]);
  });

  it("opens one contract when the core system's response is lost", async () => {
    const member = await createPayer();
    await postIrpDecision(await createSignedInStaff(), await submitIrpApplication(member));
    injectFault('PUT /core/pensions', 'lost_response', member.ci);

    await runDueJobs();
    await retryFailedJobs();

    expect(member.customer.contracts).toHaveLength(1);
    expect((await getLatestIrpApplication(member)).contractId).not.toBeNull();
  });

  it('shows the rejection reason', async () => {
    const member = await createPayer();

    await postIrpDecision(await createSignedInStaff(), await submitIrpApplication(member), REJECTION);

    expect(await getLatestIrpApplication(member)).toMatchObject({
      state: 'rejected',
      rejectionReason: REJECTION.message,
    });
  });

  it('allows a new application after a rejection', async () => {
    const member = await createPayer();
    await postIrpDecision(await createSignedInStaff(), await submitIrpApplication(member), REJECTION);

    expect((await postIrpDraft(member)).body.state).toBe('draft');
  });

  it('lists only decided applications as closed', async () => {
    const reviewer = await createSignedInStaff();
    const employer = '한결물산';
    const approvedId = await submitIrpApplication(await createPayer(), { employer });
    const rejectedId = await submitIrpApplication(await createPayer(), { employer });
    await submitIrpApplication(await createPayer(), { employer });
    await postIrpDecision(reviewer, approvedId, { type: 'approved' });
    await postIrpDecision(reviewer, rejectedId, REJECTION);

    const { body } = await reviewer.get('/staff/irp').query({ state: 'closed', search: employer });

    expect(body.items).toMatchObject([{ id: rejectedId }, { id: approvedId }]);
  });

  it('finds an employer whose name has a compatibility character', async () => {
    const id = await submitIrpApplication(await createPayer(), { employer: '㈜한결물산' });
    const reviewer = await createSignedInStaff();

    expect((await reviewer.get('/staff/irp').query({ search: '㈜한결' })).body.items).toMatchObject([{ id }]);
  });

  it('finds an application in the queue by employer', async () => {
    const id = await submitIrpApplication(await createPayer(), { employer: '푸른바다상사' });
    const reviewer = await createSignedInStaff();

    expect((await reviewer.get('/staff/irp').query({ search: '바다' })).body.items).toMatchObject([{ id }]);
  });
});
