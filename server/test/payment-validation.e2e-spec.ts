import { describe, expect, it } from 'vitest';
import { createMember, WRONG_PIN } from './support/members.js';
import { createBorrower, listRequestedTransactions, postPayment, postQuote } from './support/payments.js';

describe('POST /transactions', () => {
  it.each([
    [{ amountKrw: '-1' }, 400, 'INVALID_REQUEST'],
    [{ amountKrw: '0' }, 400, 'INVALID_REQUEST'],
    [{ amountKrw: '0.5' }, 400, 'INVALID_REQUEST'],
    [{ amountKrw: '1e6' }, 400, 'INVALID_REQUEST'],
    [{ amountKrw: 'NaN' }, 400, 'INVALID_REQUEST'],
    [{ amountKrw: '12345678901234567890' }, 400, 'INVALID_REQUEST'],
    [{ amountKrw: 200000 }, 400, 'INVALID_REQUEST'],
    [{ feeKrw: '-100' }, 400, 'INVALID_REQUEST'],
    [{ kind: 'payout' }, 400, 'INVALID_REQUEST'],
    [{ kind: 'redeem' }, 422, 'TRANSACTION_KIND_NOT_AVAILABLE'],
    [{ pin: WRONG_PIN }, 403, 'PIN_INCORRECT'],
    [{ amountKrw: '1000000' }, 403, 'SECURITY_DEVICE_REQUIRED'],
    [{ amountKrw: '1500000' }, 403, 'SECURITY_DEVICE_REQUIRED'],
  ])('refuses %j with %i %s and creates no transaction', async (overrides, status, code) => {
    const borrower = await createBorrower();

    const { body } = await postPayment(borrower, overrides);

    expect(body).toMatchObject({ status, code });
    expect(await listRequestedTransactions(borrower)).toEqual([]);
  });

  it.each(['contractId', 'paymentAccountId'])(
    "refuses another member's %s and creates no transaction",
    async (field) => {
      const borrower = await createBorrower();
      const otherBorrower = await createBorrower();

      const { body } = await postPayment(borrower, { [field]: otherBorrower[field] });

      expect(body).toMatchObject({ status: 404, code: 'NOT_FOUND' });
      expect(await listRequestedTransactions(borrower)).toEqual([]);
      expect(await listRequestedTransactions(otherBorrower)).toEqual([]);
    },
  );

  it.each(['lapsed', 'matured', 'closed'])('refuses a %s contract', async (status) => {
    const { body } = await postPayment(await createBorrower({ status }));

    expect(body).toMatchObject({ status: 422, code: 'CONTRACT_NOT_ACTIVE' });
  });

  it('accepts 999,999 won with the PIN alone', async () => {
    const { body } = await postPayment(await createBorrower(), { amountKrw: '999999' });

    expect(body).toMatchObject({ state: 'done', securityStep: 'none' });
  });
});

describe('POST /transactions/quote', () => {
  it('announces that 1,000,000 won needs a security device', async () => {
    const { body } = await postQuote(await createBorrower(), { amountKrw: '1000000' });

    expect(body.requiresSecurityDevice).toBe(true);
  });
});

describe('GET /transactions/:id', () => {
  it('is 404 for another member', async () => {
    const { body: transaction } = await postPayment(await createBorrower());
    const otherMember = await createMember();

    const response = await otherMember.get(`/transactions/${transaction.id}`);

    expect(response.status).toBe(404);
  });
});
