import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { AuthorizationService } from '../src/payments/authorization.service.js';
import { freezeAccount } from './support/account-freeze.js';
import {
  addDevice,
  createClient,
  createMember,
  createPerson,
  PIN,
  postPin,
  resetPin,
  verifyIdentity,
  WRONG_PIN,
} from './support/members.js';
import { deliverLatestSms, listNotificationKinds } from './support/notifications.js';
import { createBorrower, getTransaction, listRequestedTransactions, postPayment } from './support/payments.js';
import { advanceClock, app, injectFault, runDueJobs } from './support/stack.js';

async function createFrozenMember() {
  return freezeAccount(await createMember());
}

async function postLift(member, { person = member.person, pin = PIN } = {}) {
  const { verificationToken } = await verifyIdentity(person);
  return member.post('/account-freeze/lift', { verificationToken, pin });
}

async function getFrozenAt(member) {
  const { body } = await member.get('/me').expect(200);
  return body.frozenAt;
}

async function signInAgain(member) {
  const { body } = await postPin(member, PIN).expect(200);
  return { ...member, ...createClient(body.accessToken) };
}

describe('freezing', () => {
  it('keeps the freezing device signed in', async () => {
    expect(await getFrozenAt(await createFrozenMember())).toBe('2027-01-08T01:00:00.000Z');
  });

  it('signs the other devices out', async () => {
    const member = await createMember();
    const otherDevice = await addDevice(member);

    await freezeAccount(member);

    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it('sends an SMS', async () => {
    expect(await deliverLatestSms(await createFrozenMember())).toContain('계정을 잠갔어요');
  });

  it('lists one notification after a repeated request', async () => {
    const member = await createFrozenMember();

    await freezeAccount(member);

    expect(await listNotificationKinds(member)).toEqual(['account_frozen']);
  });

  it('outlasts a PIN reset', async () => {
    const member = await resetPin(await createFrozenMember());

    expect(await getFrozenAt(member)).toBe('2027-01-08T01:00:00.000Z');
  });

  it('lets the member sign in on a new device, where the account is still frozen', async () => {
    const newDevice = await addDevice(await createFrozenMember());

    expect(await getFrozenAt(newDevice)).toBe('2027-01-08T01:00:00.000Z');
  });
});

describe('transactions around a freeze', () => {
  it('refuses a transaction sent just after the freeze without a debit', async () => {
    const payer = await freezeAccount(await createBorrower());

    const { body } = await postPayment(payer).expect(403);

    expect(body.code).toBe('ACCOUNT_FROZEN');
    expect(payer.bankAccount.balanceKrw).toBe('10000000');
    expect(await listRequestedTransactions(payer)).toEqual([]);
  });

  it('refuses a transaction whose checks passed before the freeze committed', async () => {
    const payer = await createBorrower();
    vi.spyOn(app.get(AuthorizationService), 'authorizeTransaction').mockImplementationOnce(async () => {
      await freezeAccount(payer);
      return 'none';
    });

    const { body } = await postPayment(payer).expect(403);

    expect(body.code).toBe('ACCOUNT_FROZEN');
    expect(payer.bankAccount.balanceKrw).toBe('10000000');
  });

  it('answers the replay of an earlier payment without a second debit', async () => {
    const payer = await createBorrower();
    const idempotencyKey = randomUUID();
    const { body: payment } = await postPayment(payer, {}, idempotencyKey).expect(201);
    await freezeAccount(payer);

    const { body: replay } = await postPayment(payer, {}, idempotencyKey).expect(201);

    expect(replay).toMatchObject({ id: payment.id, isReplay: true });
    expect(payer.bankAccount.balanceKrw).toBe('9800000');
  });

  it('settles a transaction that was already pending', async () => {
    const payer = await createBorrower();
    injectFault('PUT /core/transactions', 'lost_response', payer.ci);
    const { body: payment } = await postPayment(payer).expect(201);
    await freezeAccount(payer);

    advanceClock(30);
    await runDueJobs();

    expect(payment.state).toBe('pending');
    expect((await getTransaction(payer, payment.id)).state).toBe('done');
  });
});

describe('lifting a freeze', () => {
  it('allows transactions again', async () => {
    const payer = await freezeAccount(await createBorrower());

    await postLift(payer);

    expect((await postPayment(payer)).body.state).toBe('done');
  });

  it('lists a notification', async () => {
    const member = await createFrozenMember();

    await postLift(member);

    expect(await listNotificationKinds(member)).toContain('account_freeze_lifted');
  });

  it('sends an SMS', async () => {
    const member = await createFrozenMember();
    await runDueJobs();

    await postLift(member);

    expect(await deliverLatestSms(member)).toContain('잠금이 풀렸어요');
  });

  it('accepts a repeated request', async () => {
    const member = await createFrozenMember();
    const { verificationToken } = await verifyIdentity(member.person);
    await member.post('/account-freeze/lift', { verificationToken, pin: PIN }).expect(204);

    const { status } = await member.post('/account-freeze/lift', { verificationToken, pin: PIN });

    expect(status).toBe(204);
  });

  it('refuses a wrong PIN', async () => {
    const member = await createFrozenMember();

    const { body } = await postLift(member, { pin: WRONG_PIN });

    expect(body).toMatchObject({ code: 'PIN_INCORRECT', remainingAttempts: 4 });
    expect(await getFrozenAt(member)).not.toBeNull();
  });

  it("refuses another person's verification", async () => {
    const { body } = await postLift(await createFrozenMember(), { person: createPerson() });

    expect(body.code).toBe('VERIFIED_PERSON_MISMATCH');
  });

  it('refuses a verification from before the freeze', async () => {
    const member = await createMember();
    const { verificationToken } = await verifyIdentity(member.person);
    advanceClock(1);
    await freezeAccount(member);

    const { body } = await member.post('/account-freeze/lift', { verificationToken, pin: PIN });

    expect(body.code).toBe('REVERIFICATION_REQUIRED');
  });

  it('refuses a used verification without ending the session', async () => {
    const member = await createFrozenMember();
    const { verificationToken } = await verifyIdentity(member.person);
    await member.post('/account-freeze/lift', { verificationToken, pin: PIN }).expect(204);
    await freezeAccount(member);

    const { body } = await member.post('/account-freeze/lift', { verificationToken, pin: PIN });

    expect(body).toMatchObject({ status: 403, code: 'REVERIFICATION_REQUIRED' });
  });

  it('reports the end of the hold after a PIN reset', async () => {
    const member = await resetPin(await createFrozenMember());

    expect((await member.get('/account-freeze/hold')).body).toEqual({ holdEndsAt: '2027-01-09T01:00:00.000Z' });
  });

  it('is refused until 24 hours after a PIN reset', async () => {
    const member = await resetPin(await createFrozenMember());
    advanceClock(86_399);

    const { body } = await postLift(await signInAgain(member));

    expect(body.code).toBe('FREEZE_LIFT_ON_HOLD');
  });

  it('succeeds 24 hours after a PIN reset', async () => {
    const member = await resetPin(await createFrozenMember());
    advanceClock(86_400);
    const signedInMember = await signInAgain(member);

    await postLift(signedInMember);

    expect(await getFrozenAt(signedInMember)).toBeNull();
  });
});
