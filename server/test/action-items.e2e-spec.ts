import { describe, expect, it } from 'vitest';
import { createMedicalPolicy, createWholeLifePolicy } from '../dev/fixtures/insurance-contracts.js';
import { Connection } from '../src/connections/connection.entity.js';
import {
  BANK,
  createDeposit,
  getInstitutionAccount,
  linkHoldings,
  linkInstitutions,
  refreshConnections,
} from './support/assets.js';
import {
  createDraft,
  createPolicyholder,
  MORE_INFO_DECISION,
  postDecision,
  submitClaim,
  submitDocument,
} from './support/claims.js';
import { postIrpDraft, submitIrpApplication } from './support/irp.js';
import { createMember } from './support/members.js';
import { createBorrower, createPayer, postPayment } from './support/payments.js';
import { advanceClock, database, injectFault, runDueJobs } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

const SECOND_BANK = 'BANK000902';

async function listItems(member) {
  const { body } = await member.get('/action-items').expect(200);
  return body.items;
}

async function listKinds(member) {
  return (await listItems(member)).map(({ kind }) => kind);
}

function createOverduePolicy(nextDueDate = '2027-01-05') {
  return createWholeLifePolicy(nextDueDate);
}

function postOverduePremium(member) {
  return postPayment(member, { kind: 'premium', amountKrw: '128000', dueDate: '2027-01-05' }).expect(201);
}

async function requestDocument(member) {
  const claimId = await submitClaim(member);
  await postDecision(await createSignedInStaff(), claimId, MORE_INFO_DECISION);
  return claimId;
}

async function linkWithConsentUntil(consentUntil: string, institutionCodes = [BANK]) {
  const member = await createMember();
  await linkInstitutions(member, institutionCodes);
  await database.update(Connection, { userId: member.userId }, { consentUntil });
  return member;
}

async function createMemberWithFailedConnection() {
  const member = await createMember();
  await linkInstitutions(member);
  getInstitutionAccount(member).failure = { rspCode: '50001', pageNumber: 1 };
  await refreshConnections(member);
  return member;
}

it('has no item for a member with nothing to do', async () => {
  const member = await createPolicyholder();
  await submitClaim(member);
  await linkInstitutions(member);

  expect(await listItems(member)).toEqual([]);
});

it('keeps the three most urgent items', async () => {
  const member = await createPayer(createMedicalPolicy(), createOverduePolicy());
  await createDraft(member);
  await linkHoldings(member, [createDeposit('1', '0')]);
  await requestDocument(member);

  expect(await listKinds(member)).toEqual(['claim_documents', 'overdue_premium', 'shortfall']);
});

describe('claims and applications', () => {
  it('lists a claim that needs a document', async () => {
    const member = await createPolicyholder();

    const id = await requestDocument(member);

    expect(await listItems(member)).toEqual([
      { kind: 'claim_documents', id, name: '실손의료비보험', nameEn: 'Medical Expense Plus' },
    ]);
  });

  it('drops the claim once the document is submitted', async () => {
    const member = await createPolicyholder();
    const claimId = await requestDocument(member);

    await submitDocument(member, claimId);

    expect(await listItems(member)).toEqual([]);
  });

  it('lists a claim draft before an IRP draft', async () => {
    const member = await createPolicyholder();

    await postIrpDraft(member);
    await createDraft(member);

    expect(await listKinds(member)).toEqual(['claim_draft', 'irp_draft']);
  });

  it('drops an IRP draft once it is submitted', async () => {
    const member = await createPolicyholder();

    await submitIrpApplication(member);

    expect(await listItems(member)).toEqual([]);
  });
});

describe('payments', () => {
  it("lists only a policy's oldest overdue premium", async () => {
    const member = await createPayer(createOverduePolicy('2026-12-05'));

    expect(await listItems(member)).toMatchObject([
      { kind: 'overdue_premium', id: member.contractId, date: '2026-12-05', amountKrw: '128000' },
    ]);
  });

  it('does not list a premium that is due today', async () => {
    const member = await createPayer(createOverduePolicy('2027-01-08'));

    expect(await listItems(member)).toEqual([]);
  });

  it('drops an overdue premium once it is paid', async () => {
    const member = await createPayer(createOverduePolicy());

    await postOverduePremium(member);

    expect(await listItems(member)).toEqual([]);
  });

  it('replaces an overdue premium with its pending payment', async () => {
    const member = await createPayer(createOverduePolicy());
    injectFault('PUT /core/transactions', 'lost_response');

    const { body } = await postOverduePremium(member);

    expect(await listItems(member)).toEqual([{ kind: 'pending_transaction', id: body.id, amountKrw: '128000' }]);
  });

  it('drops a pending transaction once it has settled', async () => {
    const member = await createBorrower();
    injectFault('PUT /core/transactions', 'lost_response');
    await postPayment(member).expect(201);

    advanceClock(30);
    await runDueJobs();

    expect(await listItems(member)).toEqual([]);
  });
});

describe('connections', () => {
  it.each([
    ['2027-02-08', []],
    ['2027-02-07', ['consent_ending']],
    ['2027-01-08', ['consent_ending']],
    ['2027-01-07', ['consent_ended']],
  ])('for a consent until %s lists %j', async (consentUntil, expectedKinds) => {
    const member = await linkWithConsentUntil(consentUntil);

    expect(await listKinds(member)).toEqual(expectedKinds);
  });

  it('lists the ending consents as one item', async () => {
    const member = await linkWithConsentUntil('2027-01-20', [BANK, SECOND_BANK]);

    expect(await listItems(member)).toMatchObject([{ date: '2027-01-20', institutionCodes: [BANK, SECOND_BANK] }]);
  });

  it('drops a consent once it is renewed', async () => {
    const member = await linkWithConsentUntil('2027-01-20');

    await linkInstitutions(member);

    expect(await listItems(member)).toEqual([]);
  });

  it('lists a failed connection', async () => {
    const member = await createMemberWithFailedConnection();

    expect(await listItems(member)).toMatchObject([{ kind: 'connection_failed', name: '한빛은행' }]);
  });

  it('drops a failed connection while it is retried', async () => {
    const member = await createMemberWithFailedConnection();

    await member.post('/connections/sync').expect(202);

    expect(await listItems(member)).toEqual([]);
  });
});
