import { describe, expect, it } from 'vitest';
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
} from './support/assets.js';
import { createMember } from './support/members.js';
import { database, injectFault } from './support/stack.js';

async function createLinkedMember(holdings, institutionCode = BANK) {
  const member = await createMember();
  await linkHoldings(member, holdings, institutionCode);
  return { member, account: getInstitutionAccount(member, institutionCode) };
}

async function listAmounts(member) {
  const { items } = await getOverview(member);
  return items.map(({ category, amountKrw }) => [category, amountKrw]);
}

describe('holdings', () => {
  it('follows every page', async () => {
    const { member } = await createLinkedMember(
      ['1', '2', '3', '4', '5'].map((number) => createDeposit(number, '100')),
    );

    expect((await getOverview(member)).netWorthKrw).toBe('500');
  });

  it('stores an account that two pages list once', async () => {
    const { member } = await createLinkedMember(['1', '2', '1'].map((number) => createDeposit(number, '100')));

    expect((await getOverview(member)).netWorthKrw).toBe('200');
  });

  it('counts an overdraft once', async () => {
    const { member } = await createLinkedMember([createDeposit('1', '-1250000', { kind: 'overdraft' })]);

    expect(await listAmounts(member)).toEqual([['loan', '1250000']]);
  });

  it('adds the cash of a securities account to its products', async () => {
    const { member } = await createLinkedMember(
      [createDeposit('1', '700', { kind: 'securities', cash: '50' })],
      'INVS000001',
    );

    expect(await listAmounts(member)).toEqual([['investment', '750']]);
  });

  it("does not count a policy's coverage", async () => {
    const policy = createDeposit('1', '30000000', { kind: 'insurance', insuranceType: '05', premium: '42000' });
    const { member } = await createLinkedMember([policy], 'INSU000001');

    expect(await getOverview(member)).toMatchObject({
      netWorthKrw: '0',
      items: [{ policy: { kind: 'cancer', coverageKrw: '30000000', monthlyPremiumKrw: '42000' } }],
    });
  });

  it('gives a holding no value in won when its currency has no rate', async () => {
    const { member } = await createLinkedMember([createDeposit('1', '42000000', { currency: 'VND' })]);

    expect(await getOverview(member)).toMatchObject({
      netWorthKrw: '0',
      items: [{ amount: '42000000', amountKrw: null }],
    });
  });

  it('reads only deposits under a consent that a minor gave', async () => {
    const member = await createMember();
    await database.update(User, { id: member.userId }, { birthDate: '2010-05-05' });
    await linkInstitutions(member, ['BANK000903']);
    await database.update(User, { id: member.userId }, { birthDate: '2000-05-05' });

    await refreshConnections(member);

    expect(await listAmounts(member)).toEqual([['deposit', '612400']]);
  });
});

describe('result codes', () => {
  it('updates one changed account among unchanged ones', async () => {
    const { member, account } = await createLinkedMember([createDeposit('1', '100'), createDeposit('2', '200')]);
    account.holdings[1].amount = '250';

    await refreshConnections(member);

    expect(await listAmounts(member)).toEqual([
      ['deposit', '250'],
      ['deposit', '100'],
    ]);
  });

  it('removes an account that is closed', async () => {
    const { member, account } = await createLinkedMember([createDeposit('1', '100'), createDeposit('2', '200')]);
    account.holdings[1].isClosed = true;

    await refreshConnections(member);

    expect(await listAmounts(member)).toEqual([['deposit', '100']]);
  });

  it('refreshes an expired access token', async () => {
    const { member, account } = await createLinkedMember([createDeposit('1', '100')]);
    Object.assign(account, { accessToken: null, holdings: [createDeposit('1', '300')] });

    await refreshConnections(member);

    expect(await listAmounts(member)).toEqual([['deposit', '300']]);
  });

  it('expires a connection whose consent the institution has ended', async () => {
    const { member, account } = await createLinkedMember([createDeposit('1', '100')]);
    account.failure = { rspCode: '40106', pageNumber: 1 };

    await refreshConnections(member);

    expect((await getOverview(member)).connections).toMatchObject([{ state: 'expired', netKrw: '100' }]);
  });

  it('keeps the accounts of a member who is no IRP customer', async () => {
    const { member, account } = await createLinkedMember([createDeposit('1', '100')]);
    account.failure = { rspCode: '40403', pageNumber: 1, resource: 'irps' };

    await refreshConnections(member);

    expect((await getOverview(member)).connections).toMatchObject([{ state: 'active', netKrw: '100' }]);
  });

  it('treats a member who is no customer as linked with nothing', async () => {
    const { member } = await createLinkedMember(null);

    expect(await getOverview(member)).toMatchObject({ connections: [{ state: 'active' }], items: [] });
  });
});

describe('failures', () => {
  it.each(['50001', '42901', '40403'])(
    'keeps the old figures of the one of 8 that answers page 2 with %s',
    async (rspCode) => {
      const member = await createMember();
      await linkInstitutions(member, EIGHT_INSTITUTIONS);
      const account = getInstitutionAccount(member);
      account.holdings = ['7', '8', '9'].map((number) => createDeposit(number, '1'));
      account.failure = { rspCode, pageNumber: 2 };

      await refreshConnections(member);

      const { connections } = await getOverview(member);
      expect(connections.filter(({ state }) => state === 'active')).toHaveLength(7);
      expect(connections[0]).toMatchObject({ institutionCode: BANK, state: 'error', netKrw: '32480350' });
    },
  );

  it('retries a lost response by itself', async () => {
    const member = await createMember();
    await postConsent(member);
    injectFault('GET /mydata/v1/bank', 'lost_response');

    await finishSyncs();

    expect((await getOverview(member)).connections).toMatchObject([{ state: 'active' }]);
  });

  it('becomes active when the member retries', async () => {
    const { member, account } = await createLinkedMember([createDeposit('1', 'invalid')]);
    await finishSyncs();
    const { connections } = await getOverview(member);
    account.holdings = [createDeposit('1', '100')];

    await member.post(`/connections/${connections[0].id}/sync`).expect(202);
    await finishSyncs();

    expect(connections).toMatchObject([{ state: 'error' }]);
    expect((await getOverview(member)).connections).toMatchObject([{ state: 'active', netKrw: '100' }]);
  });
});
