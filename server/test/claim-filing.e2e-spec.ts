import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createLapsedAccidentPolicy, createMedicalPolicy } from '../dev/fixtures/insurance-contracts.js';
import { StoredFile } from '../src/files/stored-file.entity.js';
import {
  createDraft,
  createPolicyholder,
  getClaim,
  postDocument,
  postDraft,
  postSubmission,
  submitClaim,
} from './support/claims.js';
import { addDevice } from './support/members.js';
import { createBorrower, createPayer } from './support/payments.js';
import { advanceClock, database, sendInParallel } from './support/stack.js';

describe('claim drafts', () => {
  it('continues on another device', async () => {
    const member = await createPolicyholder();
    const claimId = await createDraft(member);
    await member.patch(`/claims/${claimId}`, { description: '손목을 다쳤어요.' }).expect(200);

    expect(await getClaim(await addDevice(member), claimId)).toMatchObject({
      state: 'draft',
      accidentDate: '2027-01-02',
      description: '손목을 다쳤어요.',
    });
  });

  it('stores a repeated request once', async () => {
    const member = await createPolicyholder();
    const id = randomUUID();

    await sendInParallel(3, () => postDraft(member, { id }).expect(201));

    expect((await member.get('/claims')).body.items).toMatchObject([{ id }]);
  });

  it("refuses the id of another member's draft", async () => {
    const id = await createDraft(await createPolicyholder());

    expect((await postDraft(await createPolicyholder(), { id })).status).toBe(404);
  });

  it('deletes the files with the draft', async () => {
    const member = await createPolicyholder();
    const claimId = await createDraft(member);
    const fileCount = await database.count(StoredFile);
    await postDocument(member, claimId).expect(201);

    await member.delete(`/claims/${claimId}`).expect(204);

    await member.get(`/claims/${claimId}`).expect(404);
    expect(await database.count(StoredFile)).toBe(fileCount);
  });

  it.each([
    ['1,000 syllables', '가'.repeat(1000), 201],
    ['1,000 decomposed syllables', '각'.normalize('NFD').repeat(1000), 201],
    ['1,001 syllables', '가'.repeat(1001), 400],
  ])('answers a description of %s', async (_name, description, status) => {
    expect((await postDraft(await createPolicyholder(), { description })).status).toBe(status);
  });

  it('refuses a contract that is not a policy', async () => {
    expect((await postDraft(await createBorrower())).body.code).toBe('CONTRACT_NOT_CLAIMABLE');
  });

  it('refuses an eleventh draft', async () => {
    const member = await createPolicyholder();
    await sendInParallel(10, () => createDraft(member));

    const { body } = await postDraft(member);

    expect(body.code).toBe('DRAFT_LIMIT_REACHED');
  });
});

describe('accident date', () => {
  it('accepts today at 00:30 in Seoul, when it is still yesterday in UTC', async () => {
    vi.setSystemTime('2027-03-02T00:30:00+09:00');

    expect((await postDraft(await createPolicyholder(), { accidentDate: '2027-03-02' })).status).toBe(201);
  });

  it('refuses to move a draft to a policy that lapsed before the date', async () => {
    const member = await createPayer(createMedicalPolicy(), createLapsedAccidentPolicy());
    const claimId = await createDraft(member);

    const { body } = await member.patch(`/claims/${claimId}`, { contractId: member.contractIds[1] });

    expect(body.code).toBe('ACCIDENT_DATE_NOT_COVERED');
  });

  it('refuses tomorrow', async () => {
    expect((await postDraft(await createPolicyholder(), { accidentDate: '2027-01-09' })).body.code).toBe(
      'ACCIDENT_DATE_IN_FUTURE',
    );
  });

  it.each([
    ['2024-01-08', false],
    ['2024-01-07', true],
  ])('sets isPastClaimPeriod for %s to %s', async (accidentDate, isPastClaimPeriod) => {
    expect((await postDraft(await createPolicyholder(), { accidentDate })).body).toMatchObject({
      state: 'draft',
      isPastClaimPeriod,
    });
  });

  it('accepts the last covered day of a lapsed policy', async () => {
    const member = await createPayer(createLapsedAccidentPolicy());

    expect((await postDraft(member, { accidentDate: '2026-10-08' })).status).toBe(201);
  });

  it.each(['2026-10-09', '2019-03-07'])('refuses %s, which is outside the covered period', async (accidentDate) => {
    const member = await createPayer(createLapsedAccidentPolicy());

    expect((await postDraft(member, { accidentDate })).body.code).toBe('ACCIDENT_DATE_NOT_COVERED');
  });
});

describe('claim submission', () => {
  it('assigns a claim number', async () => {
    const member = await createPolicyholder();

    const claim = await getClaim(member, await submitClaim(member));

    expect(claim).toMatchObject({ state: 'submitted', claimNo: expect.stringMatching(/^C-270108-\d{4}$/) });
  });

  it('sets the due date three business days ahead', async () => {
    const member = await createPolicyholder();

    const claim = await getClaim(member, await submitClaim(member));

    expect(claim.dueDate).toBe('2027-01-13');
  });

  it('needs a document', async () => {
    const member = await createPolicyholder();

    expect((await postSubmission(member, await createDraft(member))).body.code).toBe('DOCUMENT_REQUIRED');
  });

  it.each(['accidentDate', 'treatmentType', 'description', 'payoutAccountId'])('needs %s', async (field) => {
    const member = await createPolicyholder();

    expect((await postSubmission(member, await createDraft(member, { [field]: undefined }))).body.code).toBe(
      'CLAIM_INCOMPLETE',
    );
  });

  it('refuses an account that was removed after the draft was saved', async () => {
    const member = await createPolicyholder();
    const claimId = await createDraft(member);
    await postDocument(member, claimId);
    member.customer.accounts = [];
    advanceClock(1);
    await member.post('/contracts/sync');

    expect((await postSubmission(member, claimId)).body.detail).toContain('was removed');
  });

  it('counts a retried submission once', async () => {
    const member = await createPolicyholder();
    const claimId = await submitClaim(member);

    const { body } = await postSubmission(member, claimId).expect(200);

    expect(body.events).toHaveLength(1);
  });

  it.each(['patch', 'delete'])('refuses %s after submission', async (method) => {
    const member = await createPolicyholder();

    expect((await member[method](`/claims/${await submitClaim(member)}`)).body.code).toBe('STATE_CONFLICT');
  });
});
