import { describe, expect, it, onTestFinished } from 'vitest';
import { Claim } from '../src/claims/claim.entity.js';
import { MAX_COLLECTED_MATCH_COUNT } from '../src/database/text-search.js';
import { countQueue } from '../src/staff/review-queue.js';
import { User } from '../src/users/user.entity.js';
import {
  createApproval,
  createDraft,
  createReviewCase,
  getClaim,
  getClaimReview,
  MORE_INFO_DECISION,
  postDecision,
  postDocument,
  REJECTION_DECISION,
  startReview,
  submitClaim,
  submitDocument,
} from './support/claims.js';
import { advanceClock, database, runDueJobs } from './support/stack.js';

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
    const { member, claimId: laterClaimId, reviewer } = await createReviewCase();
    advanceClock(-3 * 86_400);
    const earlierClaimId = await submitClaim(member);

    expect(await listQueueIds(reviewer, { search: member.person.name })).toEqual([earlierClaimId, laterClaimId]);
  });

  it('finds a claim by member name', async () => {
    const { member, claimId, reviewer } = await createReviewCase();

    expect(await listQueueIds(reviewer, { search: member.person.name })).toEqual([claimId]);
  });

  it('leaves out a draft', async () => {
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
    ['more_info', MORE_INFO_DECISION, ['more_info', 'all']],
    ['approved', createApproval(), ['closed', 'all']],
    ['rejected', REJECTION_DECISION, ['closed', 'all']],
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

    await postDecision(reviewer, claimId, MORE_INFO_DECISION);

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
    await postDecision(reviewer, claimId, MORE_INFO_DECISION);
    await submitDocument(member, claimId);
    await postDecision(reviewer, claimId, MORE_INFO_DECISION);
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
