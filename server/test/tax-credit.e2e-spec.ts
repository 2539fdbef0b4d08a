import { describe, expect, it, vi } from 'vitest';
import { createPension } from '../dev/fixtures/savings-contracts.js';
import { ContractSyncState } from '../src/contracts/contract-sync-state.entity.js';
import { deleteData } from './support/deletion-requests.js';
import { createMember } from './support/members.js';
import { database } from './support/stack.js';

function createContributedPension(amountKrw: string, { year = 2027, ...overrides } = {}) {
  const { contract } = createPension();
  const terms = { ...contract.terms, yearlyContribution: { year, amountKrw } };
  return { contract: { ...contract, nextDueDate: null, nextDueAmount: null, terms, ...overrides }, history: [] };
}

async function createSaver(salaryBand: string, ...contracts) {
  const member = await createMember({ contracts });
  await member.put('/tax-credit/salary-band', { salaryBand }).expect(204);
  return member;
}

async function getEstimate(member) {
  const { body } = await member.get('/tax-credit').expect(200);
  return body;
}

async function previewCreditKrw(member, amountKrw, frequency = 'monthly') {
  const { body } = await member.post('/tax-credit/preview', { amountKrw, frequency }).expect(200);
  return body.additionalCreditKrw;
}

describe('the tax credit', () => {
  it('is 990,000 on 6,000,000 in the lower band, with 495,000 for 3,000,000 more', async () => {
    const member = await createSaver('lower', createContributedPension('6000000'));

    expect(await getEstimate(member)).toMatchObject({
      creditKrw: '990000',
      remainingKrw: '3000000',
      additionalCreditKrw: '495000',
    });
  });

  it('is 1,188,000 on 12,000,000 in the higher band, with nothing more to gain', async () => {
    const member = await createSaver('higher', createContributedPension('12000000'));

    expect(await getEstimate(member)).toMatchObject({
      creditKrw: '1188000',
      remainingKrw: '0',
      additionalCreditKrw: '0',
    });
  });

  it("counts this year's contributions to every pension", async () => {
    const member = await createSaver(
      'lower',
      createContributedPension('1000000'),
      createContributedPension('200000', { contractNo: '2006-0000-0002' }),
      createContributedPension('30000', { contractNo: '2006-0000-0003', year: 2026 }),
    );

    expect((await getEstimate(member)).contributedKrw).toBe('1200000');
  });

  it.each([
    ['2027-12-31T23:59:59+09:00', 2027, '990000'],
    ['2028-01-01T00:00:00+09:00', 2028, '0'],
  ])('at %s is that of %i, the year in Seoul', async (time, year, creditKrw) => {
    vi.setSystemTime(time);
    const member = await createSaver('lower', createContributedPension('6000000'));

    expect(await getEstimate(member)).toMatchObject({ year, creditKrw });
  });

  it('drops a fraction of a won', async () => {
    expect((await getEstimate(await createSaver('lower', createContributedPension('10')))).creditKrw).toBe('1');
  });

  it('uses the smaller rate until the member chooses a band', async () => {
    expect(await getEstimate(await createMember())).toMatchObject({ salaryBand: null, ratePct: '13.2' });
  });

  it('is refused before the contracts are loaded', async () => {
    const member = await createMember();
    await database.delete(ContractSyncState, { userId: member.userId });

    expect((await member.get('/tax-credit')).body.code).toBe('CONTRACTS_NOT_SYNCED');
  });

  it('has no salary band after a data deletion', async () => {
    const member = await createSaver('lower');

    await deleteData(member);

    expect((await getEstimate(member)).salaryBand).toBeNull();
  });
});

describe('the preview of a monthly contribution', () => {
  it('counts the months that are left in the year', async () => {
    vi.setSystemTime('2027-10-31T10:00:00+09:00');

    expect(await previewCreditKrw(await createSaver('lower'), '300000')).toBe('148500');
  });

  it.each([
    ['reports the limit when other pensions reach it', '9000000', true],
    ['does not report the limit for a credit that rounds to zero', '0', false],
  ])('%s', async (_, contributedKrw, isLimitReached) => {
    vi.setSystemTime('2027-12-01T10:00:00+09:00');
    const member = await createSaver('lower', createContributedPension(contributedKrw));

    const { body } = await member.post('/tax-credit/preview', { amountKrw: '3', frequency: 'monthly' }).expect(200);

    expect(body).toEqual({ additionalCreditKrw: '0', isLimitReached });
  });

  it('counts the installments of other pensions first', async () => {
    const pension = createContributedPension('500000', { nextDueDate: '2027-02-05', nextDueAmount: '500000' });

    expect(await previewCreditKrw(await createSaver('lower', pension), '300000')).toBe('495000');
  });
});

describe('the preview of a single contribution', () => {
  it.each([
    ['1000000', '165000'],
    ['3000000', '495000'],
    ['5000000', '495000'],
  ])('of %s after 6,000,000 is %s', async (amountKrw, expectedCreditKrw) => {
    const member = await createSaver('lower', createContributedPension('6000000'));

    expect(await previewCreditKrw(member, amountKrw, 'once')).toBe(expectedCreditKrw);
  });

  it('does not count installments that are still due', async () => {
    const pension = createContributedPension('6000000', { nextDueDate: '2027-02-05', nextDueAmount: '500000' });

    expect(await previewCreditKrw(await createSaver('lower', pension), '1000000', 'once')).toBe('165000');
  });
});
