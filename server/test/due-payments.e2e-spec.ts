import { describe, expect, it } from 'vitest';
import { createWholeLifePolicy } from '../dev/fixtures/insurance-contracts.js';
import { createPolicyLoan } from '../dev/fixtures/loan-contracts.js';
import { createDeposit, linkHoldings, linkInstitutions, postAsset } from './support/assets.js';
import { createMember } from './support/members.js';
import { createPayer, postPayment } from './support/payments.js';
import { advanceClock } from './support/stack.js';

const CARD_ISSUER = 'CARD000001';
const LENDER = 'BANK000903';

function linkDeposit(member, amount: string) {
  return linkHoldings(member, [createDeposit('1', amount)]);
}

/** Has 356,000 won left to pay, and a balance of `depositAmount` from before the premium was paid. */
async function payPremiumAfterSync(depositAmount: string) {
  const member = await createPayer(createWholeLifePolicy('2027-01-10'), createPolicyLoan('2027-01-14', '356000'));
  await linkDeposit(member, depositAmount);
  advanceClock(1);
  await postPayment(member, { kind: 'premium', amountKrw: '128000', dueDate: '2027-01-10' }).expect(201);
  return member;
}

async function getShortfall(member) {
  const { body } = await member.get('/schedule/shortfall').expect(200);
  return body.shortfall;
}

async function listJanuary(member) {
  const { body } = await member.get('/schedule').query({ month: '2027-01' }).expect(200);
  return body.items;
}

async function listDueDates(member) {
  const { body } = await member.get('/schedule/due-dates').expect(200);
  return body.items;
}

describe('linked items in the schedule', () => {
  it('lists a card bill with its amount', async () => {
    const member = await createMember();

    await linkInstitutions(member, [CARD_ISSUER]);

    expect(await listJanuary(member)).toMatchObject([
      { source: 'linked', linkedCategory: 'card', date: '2027-01-13', amountKrw: '842600' },
    ]);
  });

  it("lists a loan's repayment date without its balance as the amount", async () => {
    const member = await createMember();

    await linkInstitutions(member, [LENDER]);

    expect(await listJanuary(member)).toMatchObject([{ linkedCategory: 'loan', date: '2027-01-25', amountKrw: null }]);
  });

  it('leaves out a card bill of 0 won', async () => {
    const member = await createMember();

    await linkHoldings(
      member,
      [{ kind: 'card', number: '1', name: '', amount: '0', dueDate: '2027-01-13' }],
      CARD_ISSUER,
    );

    expect(await listJanuary(member)).toEqual([]);
  });

  it('refuses to delete a linked item', async () => {
    const member = await createMember();
    await linkInstitutions(member, [CARD_ISSUER]);
    const [bill] = await listJanuary(member);

    await member.delete(`/schedule/${bill.id}`).expect(404);
  });
});

describe('the shortfall', () => {
  it('starts on the first date that the deposits do not cover', async () => {
    const member = await createPayer(createWholeLifePolicy('2027-01-10'), createPolicyLoan('2027-01-14', '356000'));

    await linkDeposit(member, '400000');

    expect(await getShortfall(member)).toMatchObject({
      date: '2027-01-14',
      amountKrw: '84000',
      paymentsKrw: '484000',
      depositsKrw: '400000',
    });
  });

  it('includes the payments after that date', async () => {
    const member = await createPayer(createWholeLifePolicy('2027-01-10'), createPolicyLoan('2027-01-14', '356000'));

    await linkDeposit(member, '100000');

    expect(await getShortfall(member)).toMatchObject({ date: '2027-01-10', amountKrw: '384000' });
  });

  it('subtracts a payment that was made after the balances were read', async () => {
    const member = await payPremiumAfterSync('400000');

    expect(await getShortfall(member)).toMatchObject({ date: '2027-01-14', amountKrw: '84000', debitsKrw: '128000' });
  });

  it('does not subtract a payment from a balance that was read after it', async () => {
    const member = await payPremiumAfterSync('400000');
    advanceClock(1);

    await linkDeposit(member, '272000');

    expect(await getShortfall(member)).toMatchObject({ amountKrw: '84000', debitsKrw: '0' });
  });

  it('is at most the payments when more than the deposits was paid', async () => {
    const member = await payPremiumAfterSync('1000');

    expect(await getShortfall(member)).toMatchObject({ amountKrw: '356000' });
  });

  it('is absent without a linked deposit', async () => {
    const member = await createPayer(createWholeLifePolicy('2027-01-10'));
    await postAsset(member, { category: 'deposit', amount: '1000' }).expect(201);

    await linkInstitutions(member, [CARD_ISSUER]);

    expect(await getShortfall(member)).toBeNull();
  });

  it('is absent when no linked deposit has a value in won', async () => {
    const member = await createPayer(createWholeLifePolicy('2027-01-10'));

    await linkHoldings(member, [createDeposit('1', '42000000', { currency: 'VND' })]);

    expect(await getShortfall(member)).toBeNull();
  });

  it('is absent when the deposits equal the payments', async () => {
    const member = await createPayer(createWholeLifePolicy('2027-01-10'));

    await linkDeposit(member, '128000');

    expect(await getShortfall(member)).toBeNull();
  });

  it.each([
    ['2027-01-15', '128000'],
    ['2027-01-16', undefined],
  ])('for a premium due on %s is %s', async (nextDueDate, expectedAmountKrw) => {
    const member = await createPayer(createWholeLifePolicy(nextDueDate));

    await linkDeposit(member, '0');

    expect((await getShortfall(member))?.amountKrw).toBe(expectedAmountKrw);
  });

  it('counts each overdue installment as due today', async () => {
    const member = await createPayer(createWholeLifePolicy('2026-12-05'));

    await linkDeposit(member, '0');

    expect(await getShortfall(member)).toMatchObject({ date: '2027-01-08', amountKrw: '256000' });
  });

  it("counts card bills together with the member's own items", async () => {
    const member = await createMember();
    await member.post('/schedule', { title: '월세', date: '2026-11-09', repeat: 'monthly', amountKrw: '650000' });
    await linkInstitutions(member, [CARD_ISSUER]);

    await linkDeposit(member, '1000000');

    expect(await getShortfall(member)).toMatchObject({ date: '2027-01-13', amountKrw: '492600' });
  });
});

describe('due dates', () => {
  it('counts the payments of each date in the next three months', async () => {
    const member = await createPayer(createWholeLifePolicy('2027-01-13'));

    await linkInstitutions(member, [CARD_ISSUER]);

    expect(await listDueDates(member)).toEqual([
      { date: '2027-01-13', paymentCount: 2 },
      { date: '2027-02-13', paymentCount: 1 },
      { date: '2027-03-13', paymentCount: 1 },
    ]);
  });

  it('starts after today', async () => {
    const member = await createPayer(createWholeLifePolicy('2027-01-08'));

    expect((await listDueDates(member))[0].date).toBe('2027-02-08');
  });

  it('leaves out an own item without an amount', async () => {
    const member = await createMember();

    await member.post('/schedule', { title: '엄마 생신', date: '2027-01-23', repeat: 'yearly' }).expect(201);

    expect(await listDueDates(member)).toEqual([]);
  });
});
