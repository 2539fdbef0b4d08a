import { describe, expect, it } from 'vitest';
import { LoginRecord } from '../src/sessions/login-record.entity.js';
import { User } from '../src/users/user.entity.js';
import { createClient, createMember, createPerson, PIN, postPin, postVerified, WRONG_PIN } from './support/members.js';
import { createBorrower, postPayment } from './support/payments.js';
import { api, database, sendInParallel } from './support/stack.js';

function postWrongPins(member, attemptCount: number) {
  return sendInParallel(attemptCount, () => postPin(member, WRONG_PIN));
}

describe('POST /auth/pin', () => {
  it('signs in on a registered device', async () => {
    const member = await createMember();

    const { body: tokens } = await postPin(member, PIN);

    const { body: profile } = await createClient(tokens.accessToken).get('/me');
    expect(profile.id).toBe(member.userId);
  });

  it.each([undefined, 'unknown-token'])('refuses deviceToken %s', async (deviceToken) => {
    await createMember();

    const { body } = await api.post('/auth/pin').send({ deviceToken, pin: PIN });

    expect(body).toMatchObject({ status: 401, code: 'DEVICE_TOKEN_INVALID' });
  });

  it('reports the remaining attempts after a wrong PIN', async () => {
    const { body } = await postPin(await createMember(), WRONG_PIN);

    expect(body).toMatchObject({ status: 403, code: 'PIN_INCORRECT', remainingAttempts: 4 });
  });

  it('answers the fifth failure itself with 423', async () => {
    const member = await createMember();
    await postWrongPins(member, 4);

    const { body } = await postPin(member, WRONG_PIN);

    expect(body).toMatchObject({ status: 423, code: 'PIN_LOCKED' });
  });

  it('resets the failure count after a correct PIN', async () => {
    const member = await createMember();
    await postWrongPins(member, 4);
    await postPin(member, PIN).expect(200);

    const { body } = await postPin(member, WRONG_PIN);

    expect(body.remainingAttempts).toBe(4);
  });

  it('shares the failure count with transactions', async () => {
    const borrower = await createBorrower();
    await postPayment(borrower, { pin: WRONG_PIN }).expect(403);

    const { body } = await postPin(borrower, WRONG_PIN);

    expect(body.remainingAttempts).toBe(3);
  });

  it('writes a LoginRecord for the join and for each attempt', async () => {
    const member = await createMember();

    await postWrongPins(member, 2);
    await postPin(member, PIN);

    const records = await database.find(LoginRecord, { where: { userId: member.userId }, order: { success: 'ASC' } });
    expect(records.map(({ success }) => success)).toEqual([false, false, true, true]);
  });

  describe('with 50 parallel wrong PINs', () => {
    it('evaluates 5', async () => {
      const member = await createMember();

      const responses = await postWrongPins(member, 50);

      expect(responses.filter(({ status }) => status === 403)).toHaveLength(4);
      expect(await database.findOneByOrFail(User, { id: member.userId })).toMatchObject({ pinFailCount: 5 });
    });

    it('then answers the correct PIN with 423', async () => {
      const member = await createMember();
      await postWrongPins(member, 50);

      const response = await postPin(member, PIN);

      expect(response.status).toBe(423);
    });
  });
});

describe('POST /auth/devices', () => {
  it('returns a device token that signs in with the PIN', async () => {
    const member = await createMember();
    const { body: newDevice } = await postVerified('/auth/devices', member.person);

    const { body } = await postPin(newDevice, PIN);

    expect(body.userId).toBe(member.userId);
  });

  it('reaches the same account from a new phone number', async () => {
    const member = await createMember();

    const { body } = await postVerified('/auth/devices', { ...member.person, phone: '01099998888' });

    expect(body.userId).toBe(member.userId);
  });

  it('counts a wrong PIN', async () => {
    const member = await createMember();

    const { body } = await postVerified('/auth/devices', member.person, { pin: WRONG_PIN });

    expect(body).toMatchObject({ code: 'PIN_INCORRECT', remainingAttempts: 4 });
  });

  it('refuses a person who has not joined', async () => {
    const { body } = await postVerified('/auth/devices', createPerson());

    expect(body.code).toBe('NOT_A_MEMBER');
  });
});

describe('POST /auth/pin-reset', () => {
  it('unlocks sign-in with the new PIN', async () => {
    const member = await createMember();
    await postWrongPins(member, 5);
    await postVerified('/auth/pin-reset', member.person, { pin: '402817' });

    const response = await postPin(member, '402817');

    expect(response.status).toBe(200);
  });

  it('invalidates the old PIN', async () => {
    const member = await createMember();
    await postVerified('/auth/pin-reset', member.person, { pin: '402817' });

    const { body } = await postPin(member, PIN);

    expect(body.code).toBe('PIN_INCORRECT');
  });

  it('signs out the other devices', async () => {
    const member = await createMember();
    await postVerified('/auth/pin-reset', member.person, { pin: '402817' });

    const response = await member.get('/me');

    expect(response.status).toBe(401);
  });

  it('refuses a weak PIN', async () => {
    const member = await createMember();

    const { body } = await postVerified('/auth/pin-reset', member.person, { pin: '777777' });

    expect(body.code).toBe('PIN_IDENTICAL_DIGITS');
  });
});
