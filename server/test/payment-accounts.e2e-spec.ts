import { describe, expect, it } from 'vitest';
import { createMember, createWrongCode } from './support/members.js';
import { postVerification, requestDepositCode } from './support/payment-accounts.js';
import { advanceClock, sendInParallel } from './support/stack.js';

describe('GET /payment-accounts', () => {
  it('lists the accounts of the core system without their full numbers', async () => {
    const member = await createMember();

    const { body } = await member.get('/payment-accounts');

    expect(body.items).toEqual([
      {
        id: expect.any(String),
        bankCode: '901',
        bankName: '한빛은행',
        bankNameEn: 'Hanbit Bank',
        lastFourDigits: '4821',
      },
    ]);
  });

  it('omits an account that the core system removed', async () => {
    const member = await createMember();
    member.customer.accounts = [];
    advanceClock(1);
    await member.post('/contracts/sync');

    const { body } = await member.get('/payment-accounts');

    expect(body.items).toEqual([]);
  });
});

describe('adding an account', () => {
  it('succeeds with the deposit code for a member with no contracts', async () => {
    const member = await createMember({ contracts: [], accounts: [] });

    await member.post('/payment-accounts', await requestDepositCode(member)).expect(201);

    const { body } = await member.get('/payment-accounts');
    expect(body.items).toMatchObject([{ lastFourDigits: '7305' }]);
  });

  it.each([
    ['110234569999', 'ACCOUNT_HOLDER_MISMATCH'],
    ['110234560000', 'ACCOUNT_NOT_FOUND_AT_BANK'],
    ['110 234 564821', 'ACCOUNT_ALREADY_REGISTERED'],
    ['110-234', 'ACCOUNT_NUMBER_INVALID'],
    ['11O234564821', 'ACCOUNT_NUMBER_INVALID'],
  ])('refuses account number %s with %s', async (accountNumber, code) => {
    const { body } = await postVerification(await createMember(), accountNumber);

    expect(body.code).toBe(code);
  });

  it('returns the same account when the request is repeated', async () => {
    const member = await createMember();
    const depositCode = await requestDepositCode(member);
    const { body: account } = await member.post('/payment-accounts', depositCode).expect(201);

    const { body } = await member.post('/payment-accounts', depositCode);

    expect(body).toEqual(account);
  });

  it('refuses the correct code after 5 wrong ones', async () => {
    const member = await createMember();
    const { verificationId, code } = await requestDepositCode(member);
    await sendInParallel(5, () => member.post('/payment-accounts', { verificationId, code: createWrongCode(code) }));

    const { body } = await member.post('/payment-accounts', { verificationId, code });

    expect(body.code).toBe('CODE_ATTEMPTS_EXHAUSTED');
  });

  it('sends at most 5 deposits a day', async () => {
    const member = await createMember();

    const responses = await sendInParallel(7, () => postVerification(member));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 429, 429]);
  });

  it('makes at most 20 holder checks a day', async () => {
    const member = await createMember();
    await sendInParallel(20, () => postVerification(member, '110234569999').expect(422));

    const { body } = await postVerification(member);

    expect(body.code).toBe('ACCOUNT_VERIFICATION_LIMIT_REACHED');
  });

  it("is 404 with another member's verification", async () => {
    const depositCode = await requestDepositCode(await createMember());
    const otherMember = await createMember();

    const response = await otherMember.post('/payment-accounts', depositCode);

    expect(response.status).toBe(404);
  });
});
