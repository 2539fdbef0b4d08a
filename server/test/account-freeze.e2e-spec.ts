import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import memberApi from '../openapi.json' with { type: 'json' };
import { AuthorizationService } from '../src/payments/authorization.service.js';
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
import { createBorrower, getTransaction, listRequestedTransactions, postPayment } from './support/payments.js';
import { fillPath, listProtectedRoutes } from './support/routes.js';
import { advanceClock, app, fakeState, injectFault, runDueJobs } from './support/stack.js';

const BLOCKED_ROUTES = [
  'post /auth-methods/biometric',
  'post /auth-methods/pin',
  'post /auth-methods/pin/validate',
  'post /auth-methods/pin/verify',
  'post /certificates',
  'delete /certificates/{id}',
  'post /certificates/challenges',
  'post /certificates/transfers',
  'post /certificates/transfers/redeem',
  'post /claims/{id}/payout',
  'post /connections',
  'post /connections/challenges',
  'post /deletion-requests',
  'post /payment-accounts',
  'post /payment-accounts/verifications',
  'post /security-devices/registration',
  'post /security-devices/registration/card',
  'post /security-devices/registration/complete',
  'post /security-devices/registration/otp',
  'post /security-devices/registration/verify',
  'post /transactions',
  'post /transactions/challenges',
  'post /transactions/quote',
];

const ALLOWED_ROUTES = [
  'post /account-freeze',
  'post /account-freeze/lift',
  'post /assets',
  'put /assets/{id}',
  'delete /assets/{id}',
  'post /bookmarks',
  'delete /bookmarks/{id}',
  'post /claims',
  'patch /claims/{id}',
  'delete /claims/{id}',
  'post /claims/{id}/documents',
  'delete /claims/{id}/documents/{documentId}',
  'post /claims/{id}/submit',
  'delete /connections/{id}',
  'post /connections/{id}/sync',
  'post /connections/sync',
  'post /contracts/sync',
  'delete /deletion-requests/{id}/closure',
  'delete /devices/{id}',
  'post /irp',
  'delete /irp/{id}',
  'post /irp/{id}/photo',
  'post /irp/{id}/submit',
  'post /me/photo',
  'delete /me/photo',
  'put /notification-prefs/member',
  'post /notifications/{id}/read',
  'post /notifications/read-all',
  'post /retirement',
  'post /retirement/preview',
  'post /schedule',
  'put /schedule/{id}',
  'delete /schedule/{id}',
  'post /tax-credit/preview',
  'put /tax-credit/salary-band',
  // Last, because it ends the session that calls the others.
  'post /auth/sign-out',
];

async function freezeAccount(member) {
  await member.post('/account-freeze').expect(200);
  return member;
}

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

async function listNotificationKinds(member) {
  const { body } = await member.get('/notifications').expect(200);
  return body.items.map(({ kind }) => kind);
}

async function readLatestSms({ person }) {
  await runDueJobs();
  return fakeState.messages.find(({ phone }) => phone === person.phone).text;
}

describe('the routes of a frozen account', () => {
  const memberRoutes = listProtectedRoutes(memberApi).map(({ method, path }) => `${method} ${path}`);
  const readRoutes = memberRoutes.filter((route) => route.startsWith('get '));

  /** Every request has the body of a valid payment, because that route validates it before it checks the freeze. */
  async function listRefusedRoutes(routes: string[]) {
    const payer = await freezeAccount(await createBorrower());
    const { contractId, paymentAccountId } = payer;
    const payment = { contractId, paymentAccountId, kind: 'repayment', amountKrw: '200000', feeKrw: '0', pin: PIN };
    const refusedRoutes = [];
    for (const route of routes) {
      const [method, path] = route.split(' ');
      const { body } = await payer[method](fillPath(path), payment).set('Idempotency-Key', randomUUID());
      if (body.code === 'ACCOUNT_FROZEN') {
        refusedRoutes.push(route);
      }
    }
    return refusedRoutes;
  }

  it('classifies every mutating member route as blocked or allowed', () => {
    const mutatingRoutes = memberRoutes.filter((route) => !readRoutes.includes(route));

    expect([...BLOCKED_ROUTES, ...ALLOWED_ROUTES].sort()).toEqual(mutatingRoutes.sort());
  });

  it('refuses every blocked route', async () => {
    expect(await listRefusedRoutes(BLOCKED_ROUTES)).toEqual(BLOCKED_ROUTES);
  });

  it('refuses no read and no allowed route', async () => {
    expect(await listRefusedRoutes([...readRoutes, ...ALLOWED_ROUTES])).toEqual([]);
  });
});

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
    expect(await readLatestSms(await createFrozenMember())).toContain('계정을 잠갔어요');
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

  it('notifies the member in the list and by SMS', async () => {
    const member = await createFrozenMember();
    await runDueJobs();

    await postLift(member);

    expect(await listNotificationKinds(member)).toContain('account_freeze_lifted');
    expect(await readLatestSms(member)).toContain('잠금이 풀렸어요');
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
