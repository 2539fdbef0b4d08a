import { describe, expect, it } from 'vitest';
import { MISMATCHING_NAME } from '../dev/fake-server/identity.routes.js';
import {
  createMember,
  createPerson,
  createWrongCode,
  postVerified,
  requestSmsCode,
  verifyIdentity,
} from './support/members.js';
import { advanceClock, api, fakeState, injectFault, sendInParallel } from './support/stack.js';

describe('POST /join/sms', () => {
  it('sends a 6-digit code to the phone', async () => {
    const person = createPerson();

    await api.post('/join/sms').send(person).expect(201);

    expect(fakeState.messages[0]).toMatchObject({ phone: person.phone, text: expect.stringMatching(/\[\d{6}\]/) });
  });

  it('gives a non-member the same response as a member', async () => {
    const member = await createMember();

    const memberResponse = await api.post('/join/sms').send(member.person);
    const nonMemberResponse = await api.post('/join/sms').send(createPerson());

    expect(memberResponse.body).toEqual({ ...nonMemberResponse.body, verificationId: expect.any(String) });
  });

  it('refuses a person who turns 14 tomorrow', async () => {
    const { body } = await api.post('/join/sms').send(createPerson({ birthDate: '2013-01-09' }));

    expect(body).toMatchObject({ status: 422, code: 'UNDER_MINIMUM_AGE' });
  });

  it('refuses a resend within 60 seconds', async () => {
    const person = createPerson();
    await requestSmsCode(person);
    advanceClock(59);

    const { body } = await api.post('/join/sms').send(person);

    expect(body).toMatchObject({ status: 429, code: 'SMS_RESEND_TOO_SOON', retryAfterSeconds: 1 });
  });

  it('sends one message for parallel requests', async () => {
    const person = createPerson();

    await sendInParallel(10, () => api.post('/join/sms').send(person));

    expect(fakeState.messages.filter(({ phone }) => phone === person.phone)).toHaveLength(1);
  });

  it('allows an immediate retry after the SMS gateway failed', async () => {
    const person = createPerson();
    injectFault('POST /sms', 'error');
    await api.post('/join/sms').send(person).expect(503);

    const response = await api.post('/join/sms').send(person);

    expect(response.status).toBe(201);
  });

  describe('after 10 messages to one number', () => {
    async function exhaustDailyLimit(person) {
      for (let messageCount = 0; messageCount < 10; messageCount++) {
        await requestSmsCode(person);
        advanceClock(60);
      }
    }

    it('refuses the next one', async () => {
      const person = createPerson();
      await exhaustDailyLimit(person);

      const { body } = await api.post('/join/sms').send(person);

      expect(body).toMatchObject({ status: 429, code: 'SMS_DAILY_LIMIT_REACHED' });
    });

    it('sends again a day later', async () => {
      const person = createPerson();
      await exhaustDailyLimit(person);
      advanceClock(86_400);

      const response = await api.post('/join/sms').send(person);

      expect(response.status).toBe(201);
    });
  });
});

describe('POST /join/verify', () => {
  it.each([
    [179, 200],
    [180, 410],
  ])('answers a correct code after %i seconds with status %i', async (seconds, status) => {
    const smsCode = await requestSmsCode(createPerson());
    advanceClock(seconds);

    const response = await api.post('/join/verify').send(smsCode);

    expect(response.status).toBe(status);
  });

  it('reports the remaining attempts after a wrong code', async () => {
    const { verificationId, code } = await requestSmsCode(createPerson());

    const { body } = await api.post('/join/verify').send({ verificationId, code: createWrongCode(code) });

    expect(body).toMatchObject({ status: 403, code: 'CODE_INCORRECT', remainingAttempts: 4 });
  });

  it('refuses the correct code after 5 wrong ones', async () => {
    const { verificationId, code } = await requestSmsCode(createPerson());
    await sendInParallel(5, () => api.post('/join/verify').send({ verificationId, code: createWrongCode(code) }));

    const { body } = await api.post('/join/verify').send({ verificationId, code });

    expect(body).toMatchObject({ status: 403, code: 'CODE_ATTEMPTS_EXHAUSTED' });
  });

  it('accepts a code once', async () => {
    const smsCode = await requestSmsCode(createPerson());
    await api.post('/join/verify').send(smsCode).expect(200);

    const { body } = await api.post('/join/verify').send(smsCode);

    expect(body.code).toBe('CODE_EXPIRED');
  });

  it('refuses a code that a resend replaced', async () => {
    const person = createPerson();
    const firstSmsCode = await requestSmsCode(person);
    advanceClock(60);
    await requestSmsCode(person);

    const { body } = await api.post('/join/verify').send(firstSmsCode);

    expect(body.code).toBe('CODE_EXPIRED');
  });

  it('keeps the code valid after the identity gateway failed', async () => {
    const smsCode = await requestSmsCode(createPerson());
    injectFault('POST /identity', 'error');
    await api.post('/join/verify').send(smsCode).expect(503);

    const response = await api.post('/join/verify').send(smsCode);

    expect(response.status).toBe(200);
  });

  it('refuses details that the carrier does not confirm', async () => {
    const smsCode = await requestSmsCode(createPerson({ name: MISMATCHING_NAME }));

    const { body } = await api.post('/join/verify').send(smsCode);

    expect(body).toMatchObject({ status: 422, code: 'IDENTITY_MISMATCH' });
  });

  it.each([
    { phone: '010-1234-5678', birthDate: '19850301' },
    { phone: '+82 10 1234 5678', birthDate: '1985.03.01' },
  ])('recognizes a member who types $phone and $birthDate', async (typedDetails) => {
    const person = createPerson({ phone: '01012345678', birthDate: '1985-03-01' });
    await postVerified('/join/complete', person);

    const { isMember } = await verifyIdentity({ ...person, ...typedDetails });

    expect(isMember).toBe(true);
    expect(fakeState.messages[0].phone).toBe('01012345678');
  });
});
