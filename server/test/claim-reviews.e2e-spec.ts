import { describe, expect, it, onTestFinished } from 'vitest';
import { Claim } from '../src/claims/claim.entity.js';
import { MAX_COLLECTED_MATCH_COUNT } from '../src/database/text-search.js';
import { countQueue } from '../src/staff/review-queue.js';
import { User } from '../src/users/user.entity.js';
import {
  createApproval,
  createDraft,
  createImage,
  createPolicyholder,
  getClaim,
  getClaimReview,
  postDecision,
  postDocument,
  postSubmission,
  startReview,
  submitClaim,
  submitDocument,
} from './support/claims.js';
import { advanceClock, database, runDueJobs, sendInParallel } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

const MORE_INFO = { type: 'more_info', message: '진료비 세부내역서를 보내 주세요.' };

async function createReviewCase() {
  const member = await createPolicyholder();
  return { member, claimId: await submitClaim(member), reviewer: await createSignedInStaff() };
}

async function listQueueIds(reviewer, query) {
  const { body } = await reviewer.get('/staff/claims').query(query).expect(200);
  return body.items.map(({ id }) => id);
}

async function listMatchingFilters(reviewer, claimId: string) {
  const { claimNo } = await getClaimReview(reviewer, claimId);
  const filters = ['open', 'more_info', 'closed', 'all'];
  const queues = await Promise.all(filters.map((state) => listQueueIds(reviewer, { state, search: claimNo })));
  return filters.filter((_filter, index) => queues[index]?.includes(claimId));
}

describe('claim queue', () => {
  it('lists the earliest due date first', async () => {
    const { claimId: laterClaimId } = await createReviewCase();
    advanceClock(-3 * 86_400);
    const { claimId: earlierClaimId, reviewer } = await createReviewCase();

    expect(await listQueueIds(reviewer, {})).toEqual([earlierClaimId, laterClaimId]);
  });

  it('finds a claim by member name and leaves drafts out', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await createDraft(member);

    expect(await listQueueIds(reviewer, { state: 'all', search: member.person.name })).toEqual([claimId]);
  });

  it('finds a claim number typed without hyphens', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    const { claimNo } = await getClaim(member, claimId);

    expect(await listQueueIds(reviewer, { search: claimNo.replaceAll('-', '').toLowerCase() })).toEqual([claimId]);
  });

  it.each([
    ['남궁별', '궁별'],
    ['선우 솔', '우솔'],
    ['독고샘', '샘'],
    ['JANE QUINN', 'qU'],
    ['IVO ZWICK', 'ＺＷ'],
  ])('finds the claim of %s by the short text %s', async (name, search) => {
    const { member, claimId, reviewer } = await createReviewCase();
    await database.update(User, { id: member.userId }, { name });

    expect(await listQueueIds(reviewer, { search })).toEqual([claimId]);
  });

  it('lists the earliest due of more matches than a search collects', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    const { userId, contractId, createdAt, updatedAt } = await database.findOneByOrFail(Claim, { id: claimId });
    const laterClaim = { userId, contractId, createdAt, updatedAt, state: 'submitted', dueDate: '2027-03-02' } as const;
    await database.insert(
      Claim,
      Array.from({ length: MAX_COLLECTED_MATCH_COUNT + 1 }, () => ({ ...laterClaim })),
    );
    onTestFinished(async () => {
      await database.delete(Claim, { userId, dueDate: laterClaim.dueDate });
    });
    const lastClaimId = await submitClaim(member);

    const claimIds = await listQueueIds(reviewer, { search: member.person.name });

    expect(claimIds.slice(0, 2)).toEqual([claimId, lastClaimId]);
  });

  it('searches for % as text', async () => {
    const { reviewer } = await createReviewCase();

    expect(await listQueueIds(reviewer, { search: '%' })).toEqual([]);
  });

  it('filters by the reviewer who started the review', async () => {
    const { claimId, reviewer } = await createReviewCase();

    await startReview(reviewer, claimId);

    expect(await listQueueIds(reviewer, { assignee: 'me' })).toEqual([claimId]);
  });

  it.each([
    ['more_info', MORE_INFO, ['more_info', 'all']],
    ['approved', createApproval(), ['closed', 'all']],
    ['rejected', { type: 'rejected', message: '보장하지 않는 치료예요.' }, ['closed', 'all']],
  ])('lists a claim in state %s under the matching filters only', async (_state, decision, expectedFilters) => {
    const { claimId, reviewer } = await createReviewCase();

    await postDecision(reviewer, claimId, decision);

    expect(await listMatchingFilters(reviewer, claimId)).toEqual(expectedFilters);
  });

  it('lists a paid claim as closed', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, createApproval());
    await runDueJobs();

    const { body } = await reviewer.get('/staff/claims').query({ state: 'closed', search: member.person.name });

    expect(body.items).toMatchObject([{ id: claimId, state: 'paid' }]);
  });

  it('does not count a claim that waits for the member as open', async () => {
    const { claimId, reviewer } = await createReviewCase();
    const { body: initialSummary } = await reviewer.get('/staff/claims/summary');

    await postDecision(reviewer, claimId, MORE_INFO);

    const { body: summary } = await reviewer.get('/staff/claims/summary');
    expect(summary).toMatchObject({ openCount: initialSummary.openCount - 1, assignedCount: 0 });
  });

  it.each([
    [999, 999],
    [1001, 1000],
  ])('counts %i items as %i', async (rowCount, expectedCount) => {
    const items = database.createQueryBuilder().from(`(SELECT generate_series(1, ${rowCount}))`, 'item');

    expect(await countQueue(items)).toBe(expectedCount);
  });

  it("counts each claim's submitted documents only", async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, MORE_INFO);
    await submitDocument(member, claimId);
    await postDecision(reviewer, claimId, MORE_INFO);
    await postDocument(member, claimId);
    const otherClaimId = await submitClaim(member);

    const { body } = await reviewer.get('/staff/claims').query({ state: 'all', search: member.person.name });

    expect(body.items).toMatchObject([
      { id: otherClaimId, documentCount: 1 },
      { id: claimId, documentCount: 2 },
    ]);
  });

  it('pages through claims with one due date in the order of filing', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    const claimIds = [claimId];
    while (claimIds.length < 35) {
      claimIds.push(await submitClaim(member));
    }
    const search = member.person.name;

    const { body: firstPage } = await reviewer.get('/staff/claims').query({ search });
    const secondPageIds = await listQueueIds(reviewer, { search, cursor: firstPage.nextCursor });

    expect([...firstPage.items.map(({ id }) => id), ...secondPageIds]).toEqual(claimIds);
  });
});

describe('request for more information', () => {
  it.each(['more_info', 'rejected'])('refuses %s without a message', async (type) => {
    const { claimId, reviewer } = await createReviewCase();

    expect((await postDecision(reviewer, claimId, { type, message: ' ' })).status).toBe(400);
  });

  it("shows the member the message but not the reviewer's name", async () => {
    const { member, claimId, reviewer } = await createReviewCase();

    await postDecision(reviewer, claimId, MORE_INFO);

    expect((await getClaim(member, claimId)).events.at(-1)).toEqual({
      state: 'more_info',
      message: MORE_INFO.message,
      at: new Date().toISOString(),
    });
  });

  it('returns to the reviewer when the member has no further document', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, MORE_INFO);

    expect((await postSubmission(member, claimId)).body.state).toBe('submitted');
  });

  it('allows 10 more documents', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, MORE_INFO);

    await sendInParallel(11, () => postDocument(member, claimId));

    expect((await getClaim(member, claimId)).documents).toHaveLength(11);
  });

  it('hides an added document from the reviewer until it is submitted', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, MORE_INFO);

    const { body } = await postDocument(member, claimId);

    expect((await getClaimReview(reviewer, claimId)).documents).toHaveLength(1);
    await reviewer.get(`/staff/claims/${claimId}/documents/${body.id}`).expect(404);
  });

  it('marks the resubmitted document as new', async () => {
    const { member, claimId, reviewer } = await createReviewCase();
    await postDecision(reviewer, claimId, MORE_INFO);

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
    await otherReviewer.post(`/staff/claims/${claimId}/decision`, { version, decision: MORE_INFO });
    await submitDocument(member, claimId);

    const { status, body } = await reviewer.post(`/staff/claims/${claimId}/decision`, {
      version,
      decision: createApproval(),
    });

    expect([status, body.code]).toEqual([409, 'VERSION_CONFLICT']);
  });

  it('refuses to approve a rejected claim', async () => {
    const { claimId, reviewer } = await createReviewCase();
    const { body: claim } = await postDecision(reviewer, claimId, {
      type: 'rejected',
      message: '보장하지 않는 치료예요.',
    });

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
