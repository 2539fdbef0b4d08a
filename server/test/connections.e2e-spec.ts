import { describe, expect, it } from 'vitest';
import { SECONDS_PER_DAY } from '../src/common/dates.js';
import { Connection } from '../src/connections/connection.entity.js';
import { RECONCILE_CONNECTIONS_JOB } from '../src/connections/connection.jobs.js';
import { User } from '../src/users/user.entity.js';
import {
  BANK,
  createDeposit,
  EIGHT_INSTITUTIONS,
  finishSyncs,
  getInstitutionAccount,
  getOverview,
  linkHoldings,
  linkInstitutions,
  postConsent,
  refreshConnections,
  refreshRates,
} from './support/assets.js';
import { addDevice, createMember, WRONG_PIN } from './support/members.js';
import {
  advanceClock,
  database,
  discardJobs,
  injectFault,
  lockJobs,
  retryFailedJobs,
  runDueJobs,
  runJob,
  sendInParallel,
} from './support/stack.js';

async function createLinkedMember() {
  const member = await createMember();
  const [connection] = await linkHoldings(member, [createDeposit('1', '1000000')]);
  return { ...member, connectionId: connection.id };
}

/** Signs in again, because the access token has expired by then. */
function advanceDays(member, dayCount: number) {
  advanceClock(dayCount * SECONDS_PER_DAY);
  return addDevice(member);
}

describe('institutions', () => {
  it('leaves out Ondam itself', async () => {
    const { body } = await (await createMember()).get('/connections/institutions');

    expect(body.items).toHaveLength(18);
    expect(body.items.map(({ nameEn }) => nameEn)).not.toContain('Ondam');
  });

  it('offers a minor banks only', async () => {
    const member = await createMember();
    await database.update(User, { id: member.userId }, { birthDate: '2008-01-09' });

    const { body } = await member.get('/connections/institutions');

    expect(new Set(body.items.map(({ industry }) => industry))).toEqual(new Set(['bank']));
  });
});

describe('linking', () => {
  it('gives the net worth of eight institutions to the won', async () => {
    await refreshRates();
    const member = await createMember();

    await linkInstitutions(member, EIGHT_INSTITUTIONS);

    // KRW holdings 77,482,750; USD 2,450.75 and 5,202.55; JPY 86,000; debts 50,092,600.
    expect((await getOverview(member)).netWorthKrw).toBe('38731199');
  });

  it('answers with a connection that is linking for one year', async () => {
    const { body } = await postConsent(await createMember());

    expect(body.items).toMatchObject([{ state: 'linking', isSyncing: true, consentUntil: '2028-01-08' }]);
  });

  it.each([
    [{ pin: WRONG_PIN }, 'PIN_INCORRECT'],
    [{ pin: undefined }, 'PIN_REQUIRED'],
    [{ institutionCodes: ['UNKNOWN'] }, 'NOT_FOUND'],
    [{ institutionCodes: ['a\0'] }, 'INVALID_REQUEST'],
  ])('refuses %j with %s', async (overrides, code) => {
    const member = await createMember();

    const { body } = await postConsent(member, [BANK], overrides);

    expect(body.code).toBe(code);
    expect((await getOverview(member)).connections).toEqual([]);
  });

  it('makes one connection when an institution is linked twice at once', async () => {
    const member = await createMember();

    await sendInParallel(2, () => postConsent(member).expect(201));
    await sendInParallel(2, runDueJobs);

    const { connections, items } = await getOverview(member);
    expect(connections).toMatchObject([{ state: 'active' }]);
    expect(items).toHaveLength(3);
  });

  it('finishes a connection whose job was lost in a restart', async () => {
    const member = await createMember();
    await postConsent(member);
    await discardJobs();
    advanceClock(60);

    await runJob(RECONCILE_CONNECTIONS_JOB);

    expect((await getOverview(member)).connections).toMatchObject([{ state: 'active' }]);
  });

  it('finishes a connection whose worker crashed during the sync', async () => {
    const member = await createMember();
    await postConsent(member);
    await database.update(Connection, { userId: member.userId }, { syncStartedAt: new Date() });
    await lockJobs();
    advanceClock(120);

    await runJob(RECONCILE_CONNECTIONS_JOB);
    await finishSyncs();

    expect((await getOverview(member)).connections).toMatchObject([{ state: 'active' }]);
  });

  it('starts no second job beside one that is running', async () => {
    const member = await createMember();
    await postConsent(member);
    await database.update(Connection, { userId: member.userId }, { syncStartedAt: new Date() });
    await lockJobs();
    advanceClock(60);

    await runJob(RECONCILE_CONNECTIONS_JOB);

    expect(getInstitutionAccount(member).requestCount).toBe(0);
  });

  it('stores the tokens encrypted', async () => {
    const member = await createLinkedMember();

    const row = await database.findOne(Connection, {
      where: { id: member.connectionId },
      select: { encryptedTokens: true },
    });

    expect(row.encryptedTokens).toMatch(/^dev:[\w+/=]+$/);
  });
});

describe('consent', () => {
  it.each([
    [334, { state: 'active', isRenewable: false }],
    [335, { state: 'active', isRenewable: true }],
    [365, { state: 'active', isRenewable: true }],
    [366, { state: 'expired', isRenewable: true }],
  ])('after %i days is %j', async (dayCount, expectedConnection) => {
    const member = await advanceDays(await createLinkedMember(), dayCount);

    expect((await getOverview(member)).connections).toMatchObject([expectedConnection]);
  });

  it('keeps counting the assets after it ends', async () => {
    const member = await advanceDays(await createLinkedMember(), 366);

    await runJob(RECONCILE_CONNECTIONS_JOB);

    expect((await getOverview(member)).netWorthKrw).toBe('1000000');
  });

  it('refuses a sync after it ends', async () => {
    const member = await advanceDays(await createLinkedMember(), 366);

    const { body } = await member.post(`/connections/${member.connectionId}/sync`);

    expect(body.code).toBe('CONSENT_EXPIRED');
  });

  it('stops every call after it ends', async () => {
    const member = await advanceDays(await createLinkedMember(), 366);
    const { requestCount } = getInstitutionAccount(member);

    await refreshConnections(member);
    await runJob(RECONCILE_CONNECTIONS_JOB);
    await member.delete(`/connections/${member.connectionId}`).expect(204);
    await runDueJobs();

    expect(getInstitutionAccount(member).requestCount).toBe(requestCount);
  });

  it('has no asset twice after a renewal with new account numbers', async () => {
    const member = await advanceDays(await createLinkedMember(), 366);
    getInstitutionAccount(member).holdings = [createDeposit('2', '1200000')];

    await linkInstitutions(member);

    expect(await getOverview(member)).toMatchObject({
      netWorthKrw: '1200000',
      connections: [{ id: member.connectionId, state: 'active', consentUntil: '2029-01-09' }],
    });
  });
});

describe('the weekly sync', () => {
  it.each([
    [6, 'user-consent'],
    [7, 'scheduled'],
  ])('after %i days leaves the last transfer type %s', async (dayCount, transferType) => {
    const member = await advanceDays(await createLinkedMember(), dayCount);

    await runJob(RECONCILE_CONNECTIONS_JOB);

    expect(getInstitutionAccount(member).lastTransferType).toBe(transferType);
  });
});

describe('unlinking', () => {
  it('deletes the connection with its assets', async () => {
    const member = await createLinkedMember();

    await member.delete(`/connections/${member.connectionId}`).expect(204);

    expect(await getOverview(member)).toMatchObject({ connections: [], items: [] });
  });

  it('revokes the token, also when the first attempt fails', async () => {
    const member = await createLinkedMember();
    injectFault('POST /mydata/oauth/2.0/revoke', 'error');

    await member.delete(`/connections/${member.connectionId}`);
    await runDueJobs();
    await retryFailedJobs();

    expect(getInstitutionAccount(member).refreshToken).toBeNull();
  });
});
