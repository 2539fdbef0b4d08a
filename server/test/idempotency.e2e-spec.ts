import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { WRONG_PIN } from './support/members.js';
import { createBorrower, listRequestedTransactions, postPayment } from './support/payments.js';
import { advanceClock, injectFault, runDueJobs, sendInParallel } from './support/stack.js';

describe('one Idempotency-Key', () => {
  it('gives one transaction and one debit for 20 parallel repayments', async () => {
    const borrower = await createBorrower();

    await sendInParallel(20, () => postPayment(borrower, { amountKrw: '200000' }, 'key-1').expect(201));

    expect(await listRequestedTransactions(borrower)).toHaveLength(1);
    expect(borrower.bankAccount.balanceKrw).toBe('9800000');
  });

  it('answers parallel requests with the same transaction when the first closes the loan', async () => {
    const borrower = await createBorrower({ balanceKrw: '200000' });

    const responses = await sendInParallel(20, () =>
      postPayment(borrower, { amountKrw: '200000' }, 'key-1').expect(201),
    );

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it('is recognized before the PIN is checked', async () => {
    const borrower = await createBorrower();
    const { body: original } = await postPayment(borrower, {}, 'key-1');

    const { body: replay } = await postPayment(borrower, { pin: WRONG_PIN }, 'key-1');

    expect(replay).toEqual({ ...original, isReplay: true });
  });

  it('returns the current state on a replay', async () => {
    const borrower = await createBorrower();
    injectFault('PUT /core/transactions', 'lost_response');
    await postPayment(borrower, {}, 'key-1');
    advanceClock(30);
    await runDueJobs();

    const { body } = await postPayment(borrower, {}, 'key-1');

    expect(body).toMatchObject({ state: 'done', isReplay: true });
  });

  it.each([
    ['contractId', randomUUID()],
    ['kind', 'buy'],
    ['amountKrw', '200001'],
    ['paymentAccountId', randomUUID()],
  ])('is refused with another %s', async (field, value) => {
    const borrower = await createBorrower();
    await postPayment(borrower, {}, 'key-1');

    const { body } = await postPayment(borrower, { [field]: value }, 'key-1');

    expect(body).toMatchObject({ status: 422, code: 'IDEMPOTENCY_KEY_REUSED' });
  });

  it('is independent for each member', async () => {
    await postPayment(await createBorrower(), {}, 'key-1');

    const { body } = await postPayment(await createBorrower(), {}, 'key-1');

    expect(body).toMatchObject({ state: 'done', isReplay: false });
  });

  it('is required', async () => {
    const { body } = await postPayment(await createBorrower()).unset('Idempotency-Key');

    expect(body).toMatchObject({ status: 400, detail: expect.stringContaining('Idempotency-Key') });
  });
});
