import { describe, expect, it } from 'vitest';
import {
  createApproval,
  createDraft,
  createImage,
  createReviewCase,
  getClaim,
  getClaimReview,
  MORE_INFO_DECISION,
  postDecision,
  postDocument,
  postSubmission,
  REJECTION_DECISION,
  startReview,
  submitClaim,
  submitDocument,
} from './support/claims.js';
import { runDueJobs, sendInParallel } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

describe('request for more information', () => {
  it.each(['more_info', 'rejected'])('refuses %s without a message', async (type) => {
    const { claimId, reviewer } = await createReviewCase();

    expect((await postDecision(reviewer, claimId, { type, message: ' ' })).status).toBe(400);
  });

  it("shows the member the message but not the reviewer's name", async () => {
    const { member, claimId, reviewer } = await createReviewCase();

    await postDecision(reviewer, claimId, MORE_INFO_DECISION);

    expect((await getClaim(member, claimId)).events.at(-1)).toEqual({
      state: 'more_info',
      message: MORE_INFO_DECISION.message,
      at: new Date().toISOString(),
    });
  });

  it('returns to the reviewer when the member has no further document', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, MORE_INFO_DECISION);

    expect((await postSubmission(member, claimId)).body.state).toBe('submitted');
  });

  it('allows 10 more documents', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, MORE_INFO_DECISION);

    await sendInParallel(11, () => postDocument(member, claimId));

    expect((await getClaim(member, claimId)).documents).toHaveLength(11);
  });

  it('lists no added document to the reviewer until it is submitted', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, MORE_INFO_DECISION);

    await postDocument(member, claimId).expect(201);

    expect((await getClaimReview(reviewer, claimId)).documents).toHaveLength(1);
  });

  it('serves no added document to the reviewer until it is submitted', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, MORE_INFO_DECISION);
    const { body: document } = await postDocument(member, claimId).expect(201);

    const { status } = await reviewer.get(`/staff/claims/${claimId}/documents/${document.id}`);

    expect(status).toBe(404);
  });

  it('marks the resubmitted document as new', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, MORE_INFO_DECISION);

    await submitDocument(member, claimId);

    expect(await getClaimReview(reviewer, claimId)).toMatchObject({
      state: 'submitted',
      documents: [{ isNew: false }, { isNew: true }],
    });
  });
});

describe('claim decisions', () => {
  it('refuses a decision on a claim that changed meanwhile', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    const version = await startReview(reviewer, claimId);
    const otherReviewer = await createSignedInStaff();
    await otherReviewer.post(`/staff/claims/${claimId}/decision`, { version, decision: MORE_INFO_DECISION });
    await submitDocument(member, claimId);

    const { status, body } = await reviewer.post(`/staff/claims/${claimId}/decision`, {
      version,
      decision: createApproval(),
    });

    expect([status, body.code]).toEqual([409, 'VERSION_CONFLICT']);
  });

  it('refuses to approve a rejected claim', async () => {
    const { claimId, reviewer } = await createReviewCase();
    const { body: claim } = await postDecision(reviewer, claimId, REJECTION_DECISION);

    const { body } = await reviewer.post(`/staff/claims/${claimId}/decision`, {
      version: claim.version,
      decision: createApproval(),
    });

    expect(body.code).toBe('STATE_CONFLICT');
  });

  it.each([
    ['100000', 200],
    ['100001', 422],
  ])('answers an approval of %s with %i when 100,000 of the coverage remains', async (amountKrw, status) => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, createApproval('200000'));
    await runDueJobs();

    expect((await postDecision(reviewer, await submitClaim(member), createApproval(amountKrw))).status).toBe(status);
  });

  it('lets only one of two parallel claims take the remaining coverage', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    const claimIds = [claimId, await submitClaim(member)];

    const responses = await Promise.all(claimIds.map((id) => postDecision(reviewer, id, createApproval('200000'))));

    expect(responses.map(({ body }) => body.code ?? body.state).toSorted()).toEqual([
      'AMOUNT_EXCEEDS_COVERAGE',
      'approved',
    ]);
  });

  it('flags only the file that a paid claim on the policy already used', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    const { body: paidClaim } = await postDecision(reviewer, claimId, createApproval());
    await runDueJobs();
    const nextClaimId = await createDraft(member);
    await postDocument(member, nextClaimId, await createImage(60, 40, 'gray').jpeg().toBuffer());

    await submitDocument(member, nextClaimId);

    expect((await getClaimReview(reviewer, nextClaimId)).documents).toMatchObject([
      { duplicateOfClaimNo: null },
      { duplicateOfClaimNo: paidClaim.claimNo },
    ]);
  });
});
