import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createWholeLifePolicy } from '../dev/fixtures/insurance-contracts.js';
import { ScheduleItem } from '../src/schedule/schedule-item.entity.js';
import { createMember } from './support/members.js';
import { createBorrower, createPayer, overrideContract, postPayment } from './support/payments.js';
import { database, injectFault, sendInParallel } from './support/stack.js';

const RENT = { title: '월세', date: '2027-01-31', repeat: 'monthly', amountKrw: '650000' };

async function getMonth(member, month: string) {
  const { body } = await member.get('/schedule').query({ month }).expect(200);
  return body;
}

async function listDates(member, months: string[]) {
  const schedules = await Promise.all(months.map((month) => getMonth(member, month)));
  return schedules.flatMap(({ items }) => items.map(({ date }) => date));
}

describe("the member's items", () => {
  it('repeats monthly from January 31 at the end of each short month', async () => {
    const member = await createMember();
    await member.post('/schedule', RENT).expect(201);

    expect(await listDates(member, ['2026-12', '2027-02', '2027-03', '2027-04'])).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  it("totals a month's amounts", async () => {
    const member = await createBorrower();
    await member.post('/schedule', RENT);
    await member.post('/schedule', { title: '엄마 생신', date: '2027-01-23', repeat: 'yearly' });

    expect((await getMonth(member, '2027-01')).totalKrw).toBe('798400');
  });

  it('keeps an edit through a contract sync', async () => {
    const member = await createBorrower();
    const { body } = await member.post('/schedule', RENT);
    await member.put(`/schedule/${body.id}`, { title: '관리비', date: '2027-01-05', repeat: 'none' }).expect(200);

    await member.post('/contracts/sync').expect(204);

    expect((await getMonth(member, '2027-01')).items[0]).toMatchObject({
      id: body.id,
      title: '관리비',
      amountKrw: null,
    });
  });

  it('deletes an item with its repeats', async () => {
    const member = await createMember();
    const { body } = await member.post('/schedule', RENT);

    await member.delete(`/schedule/${body.id}`).expect(204);

    expect(await listDates(member, ['2027-01', '2027-02'])).toEqual([]);
  });

  it('stores a retried request once', async () => {
    const member = await createMember();
    const id = randomUUID();

    await sendInParallel(3, () => member.post('/schedule', { ...RENT, id }).expect(201));

    expect(await listDates(member, ['2027-01'])).toEqual(['2027-01-31']);
  });

  it('refuses an item beyond 1,000', async () => {
    const member = await createMember();
    await database.insert(
      ScheduleItem,
      Array.from({ length: 999 }, () => ({ ...RENT, userId: member.userId })),
    );
    await member.post('/schedule', RENT).expect(201);

    const { body } = await member.post('/schedule', RENT);

    expect(body.code).toBe('ITEM_LIMIT_REACHED');
  });

  it.each([{ date: '2027-02-30' }, { date: '0000-01-01' }, { title: '' }, { amountKrw: '1.5' }])(
    'refuses %j',
    async (overrides) => {
      expect((await (await createMember()).post('/schedule', { ...RENT, ...overrides })).status).toBe(400);
    },
  );
});

describe('contract items', () => {
  it('are reported as missing while the core system has never answered', async () => {
    injectFault('GET /core/contracts', 'error');

    expect((await getMonth(await createMember(), '2027-01')).areContractsIncluded).toBe(false);
  });

  it('cannot be deleted', async () => {
    const member = await createBorrower();

    expect((await member.delete(`/schedule/${member.contractId}`)).status).toBe(404);
  });

  it('drops an installment once it is paid', async () => {
    const member = await createBorrower();

    await postPayment(member).expect(201);

    expect(await listDates(member, ['2027-01', '2027-02'])).toEqual(['2027-02-20']);
  });

  it('ends with the last premium', async () => {
    const terms = { startDate: '2020-01-31', paidInstallmentCount: 85, totalInstallmentCount: 87 };
    const member = await createPayer(overrideContract(createWholeLifePolicy(), { nextDueDate: '2027-02-28', terms }));

    expect(await listDates(member, ['2027-01', '2027-02', '2027-03', '2027-04'])).toEqual(['2027-02-28', '2027-03-31']);
  });
});

describe('upcoming items', () => {
  it('lists the next three, each once', async () => {
    const member = await createMember();
    for (const date of ['2027-01-07', '2027-01-08', '2027-04-01', '2027-05-01']) {
      await member.post('/schedule', { ...RENT, date });
    }

    const { body } = await member.get('/schedule/upcoming');

    expect(body.items.map(({ date }) => date)).toEqual(['2027-01-08', '2027-02-07', '2027-04-01']);
  });

  it('leaves out a maturity that is more than a year away', async () => {
    const member = await createBorrower();

    expect((await member.get('/schedule/upcoming')).body.items).toMatchObject([{ contractEvent: 'installment' }]);
  });

  it('starts with an overdue installment', async () => {
    const member = await createBorrower({ nextDueDate: '2027-01-03' });

    expect((await member.get('/schedule/upcoming')).body.items[0]).toMatchObject({
      date: '2027-01-03',
      isOverdue: true,
    });
  });
});
