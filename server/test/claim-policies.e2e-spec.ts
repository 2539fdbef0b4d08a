import { describe, expect, it } from 'vitest';
import {
  createLapsedAccidentPolicy,
  createMedicalPolicy,
  createWholeLifePolicy,
} from '../dev/fixtures/insurance-contracts.js';
import { linkInstitutions } from './support/assets.js';
import {
  createApproval,
  createDraft,
  createImage,
  createPolicyholder,
  getClaim,
  getClaimReview,
  MORE_INFO_DECISION,
  postDecision,
  postDocument,
  postDraft,
  postSubmission,
  submitDocument,
} from './support/claims.js';
import { createPayer } from './support/payments.js';
import { advanceClock, runDueJobs } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

function createMemberWithThreePolicies() {
  return createPayer(createMedicalPolicy(), createWholeLifePolicy(), createLapsedAccidentPolicy());
}

function getOptions(member, treatmentType: string, accidentDate = '2027-01-02') {
  return member.get(`/claims/policy-options?accidentDate=${accidentDate}&treatmentType=${treatmentType}`);
}

async function createTwoPolicyDraft() {
  const member = await createMemberWithThreePolicies();
  const claimId = await createDraft(member, {
    treatmentType: 'fracture_or_burn',
    additionalContractIds: [member.contractIds[1]],
  });
  await postDocument(member, claimId).expect(201);
  await postDocument(member, claimId, await createImage(80).jpeg().toBuffer(), { fileName: 'receipt.jpg' }).expect(201);
  return { member, claimId };
}

async function submitTwoClaims() {
  const { member, claimId } = await createTwoPolicyDraft();
  const { body } = await postSubmission(member, claimId).expect(200);
  return { member, claimId, siblingId: body.siblingClaims[0].id };
}

async function listClaims(member) {
  const { body } = await member.get('/claims').expect(200);
  return Promise.all(body.items.map(({ id }) => getClaim(member, id)));
}

describe('policy options', () => {
  it.each([
    ['fracture_or_burn', 'covered', 'covered'],
    ['outpatient', 'covered', 'conditional'],
    ['cancer', 'covered', 'covered'],
  ])('rates %s as %s on the medical policy, %s on whole life', async (treatmentType, ...expectedEligibilities) => {
    const { body } = await getOptions(await createPayer(createMedicalPolicy(), createWholeLifePolicy()), treatmentType);

    expect(body.policies.map(({ eligibility }) => eligibility)).toEqual(expectedEligibilities);
  });

  it.each([
    ['2026-07-01', 'disability', 'covered'],
    ['2026-07-01', 'cancer', 'treatment_not_covered'],
    ['2027-01-02', 'disability', 'date_not_covered'],
  ])('rates a lapsed accident policy on %s for %s as %s', async (accidentDate, treatmentType, eligibility) => {
    const { body } = await getOptions(await createPayer(createLapsedAccidentPolicy()), treatmentType, accidentDate);

    expect(body.policies).toMatchObject([{ eligibility }]);
  });

  it('names only the linked policies that cover the treatment', async () => {
    const member = await createPolicyholder();
    await linkInstitutions(member, ['INSU000001', 'INSU000002']);

    const { body } = await getOptions(member, 'outpatient');

    expect(body.linkedPolicies).toMatchObject([
      { productName: '해든 실손의료보험', insurer: { name: '해든손해보험' } },
    ]);
  });

  it('refuses a date in the future', async () => {
    const { body } = await getOptions(await createPolicyholder(), 'outpatient', '2027-01-09');

    expect(body.code).toBe('ACCIDENT_DATE_IN_FUTURE');
  });
});

describe('policy selection', () => {
  it('removes a policy from the draft', async () => {
    const { member, claimId } = await createTwoPolicyDraft();

    await member.patch(`/claims/${claimId}`, { additionalContractIds: [] }).expect(200);

    expect((await getClaim(member, claimId)).additionalContractIds).toEqual([]);
  });

  it('refuses a policy that does not cover the treatment', async () => {
    const member = await createMemberWithThreePolicies();
    const fields = { accidentDate: '2026-07-01', treatmentType: 'cancer' };

    const { body } = await postDraft(member, { ...fields, additionalContractIds: [member.contractIds[2]] });

    expect(body.code).toBe('TREATMENT_NOT_COVERED');
  });

  it('refuses the same policy twice', async () => {
    const member = await createPolicyholder();

    expect((await postDraft(member, { additionalContractIds: [member.contractId.toUpperCase()] })).status).toBe(400);
  });

  it("refuses another member's policy", async () => {
    const { contractId } = await createPolicyholder();

    expect((await postDraft(await createPolicyholder(), { additionalContractIds: [contractId] })).status).toBe(404);
  });
});

describe('one accident on two policies', () => {
  const documents = [
    { fileName: 'bill.jpg', isSubmitted: true },
    { fileName: 'receipt.jpg', isSubmitted: true },
  ];
  const expectedClaims = [
    { productNameEn: 'Ondam Whole Life', state: 'submitted', documents, events: [{ state: 'submitted' }] },
    { productNameEn: 'Medical Expense Plus', state: 'submitted', documents, events: [{ state: 'submitted' }] },
  ];

  it('gives two claims with the documents after a repeated submit', async () => {
    const { member, claimId } = await submitTwoClaims();

    await postSubmission(member, claimId).expect(200);

    expect(await listClaims(member)).toMatchObject(expectedClaims);
  });

  it('gives two claims with the documents after two parallel submits', async () => {
    const { member, claimId } = await createTwoPolicyDraft();

    await Promise.all([postSubmission(member, claimId).expect(200), postSubmission(member, claimId).expect(200)]);

    expect(await listClaims(member)).toMatchObject(expectedClaims);
  });

  it('gives each claim its own number', async () => {
    const { member } = await submitTwoClaims();

    const [first, second] = await listClaims(member);

    expect(first.claimNo).toMatch(/^C-270108-\d+$/);
    expect(first.claimNo).not.toBe(second.claimNo);
  });

  it('serves a shared file through the second claim', async () => {
    const { member, siblingId } = await submitTwoClaims();
    const [{ id }] = (await getClaim(member, siblingId)).documents;

    expect((await member.get(`/claims/${siblingId}/documents/${id}`)).type).toBe('image/jpeg');
  });

  it('submits nothing when one policy stopped covering the date', async () => {
    const { member, claimId } = await createTwoPolicyDraft();
    const { contract } = member.customer.contracts[1];
    contract.terms.coverageEndDate = '2026-12-31';
    contract.version += 1;
    advanceClock(1);
    await member.post('/contracts/sync');

    await postSubmission(member, claimId).expect(422);

    expect(await listClaims(member)).toMatchObject([{ state: 'draft' }]);
  });

  it('pays one claim without changing the other', async () => {
    const { member, claimId } = await submitTwoClaims();

    await postDecision(await createSignedInStaff(), claimId, createApproval());
    await runDueJobs();

    expect(await listClaims(member)).toMatchObject([{ state: 'submitted' }, { state: 'paid' }]);
  });

  it('adds a requested document to its own claim only', async () => {
    const { member, claimId } = await submitTwoClaims();
    await postDecision(await createSignedInStaff(), claimId, MORE_INFO_DECISION);

    await submitDocument(member, claimId);

    expect((await listClaims(member)).map((claim) => claim.documents.length)).toEqual([2, 3]);
  });

  it('shows the reviewer an approved sibling without flagging its files', async () => {
    const { claimId, siblingId } = await submitTwoClaims();
    const reviewer = await createSignedInStaff();
    await postDecision(reviewer, claimId, createApproval());

    expect(await getClaimReview(reviewer, siblingId)).toMatchObject({
      siblingClaims: [{ id: claimId, state: 'approved' }],
      earlierClaims: [],
      documents: [{ duplicateOfClaimNo: null }, { duplicateOfClaimNo: null }],
    });
  });

  it("suggests the accident benefit to the reviewer, not the policy's first", async () => {
    const { siblingId } = await submitTwoClaims();

    expect((await getClaimReview(await createSignedInStaff(), siblingId)).suggestedBenefitName).toBe('재해 치료비');
  });
});
