import { describe, expect, it } from 'vitest';
import { advanceClock, sendInParallel } from './support/stack.js';
import { createEmail, createSignedInStaff, createStaffAccount, postStaffSignIn } from './support/staff.js';

const WRONG_PASSWORD = { password: 'not-the-password' };

describe('staff sign-in', () => {
  it('sets a cookie that scripts and other sites cannot use', async () => {
    const { email } = await createStaffAccount();

    const { headers } = await postStaffSignIn(email).expect(201);

    expect(headers['set-cookie'][0].split('; ')).toEqual(
      expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict']),
    );
  });

  it('accepts an email with capitals and spaces', async () => {
    const { email } = await createStaffAccount();

    expect((await postStaffSignIn(` ${email.toUpperCase()} `)).status).toBe(201);
  });

  it.each([
    ['password', WRONG_PASSWORD],
    ['code', { totpCode: '000000' }],
    ['email', { email: createEmail() }],
  ])('gives one answer for a wrong %s', async (_name, overrides) => {
    const { email } = await createStaffAccount();

    expect((await postStaffSignIn(email, overrides)).body.code).toBe('STAFF_CREDENTIALS_INCORRECT');
  });

  it('accepts a code only once', async () => {
    const { email } = await createSignedInStaff();

    expect((await postStaffSignIn(email)).body.code).toBe('STAFF_CREDENTIALS_INCORRECT');
  });

  it('checks only 5 of 12 parallel attempts', async () => {
    const { email } = await createStaffAccount();

    const responses = await sendInParallel(12, () => postStaffSignIn(email, WRONG_PASSWORD));

    expect(responses.filter(({ body }) => body.code === 'STAFF_LOCKED')).toHaveLength(7);
  });

  it.each([
    [899, { code: 'STAFF_LOCKED' }],
    [900, { isActive: true }],
  ])('answers correct credentials %i seconds after the fifth failure with %j', async (seconds, expectedBody) => {
    const { email } = await createStaffAccount();
    await postStaffSignIn(email, WRONG_PASSWORD);
    advanceClock(890);
    await sendInParallel(4, () => postStaffSignIn(email, WRONG_PASSWORD));
    advanceClock(seconds);

    const { body } = await postStaffSignIn(email);

    expect(body).toMatchObject(expectedBody);
  });

  it('restarts the failure count at a successful sign-in', async () => {
    const { email } = await createStaffAccount();
    await sendInParallel(4, () => postStaffSignIn(email, WRONG_PASSWORD));
    await postStaffSignIn(email).expect(201);
    advanceClock(30);

    await postStaffSignIn(email, WRONG_PASSWORD);

    expect((await postStaffSignIn(email)).status).toBe(201);
  });

  it('ends the session at sign-out', async () => {
    const reviewer = await createSignedInStaff();

    await reviewer.delete('/staff/session').expect(204);

    expect((await reviewer.get('/staff/session')).status).toBe(401);
  });

  it('ends the session after 30 idle minutes', async () => {
    const reviewer = await createSignedInStaff();

    advanceClock(1800);

    expect((await reviewer.get('/staff/session')).status).toBe(401);
  });

  it('ends a session in use after 12 hours', async () => {
    const reviewer = await createSignedInStaff();
    for (let elapsedMinutes = 20; elapsedMinutes < 12 * 60; elapsedMinutes += 20) {
      advanceClock(20 * 60);
      await reviewer.get('/staff/session').expect(200);
    }

    advanceClock(20 * 60);

    expect((await reviewer.get('/staff/session')).status).toBe(401);
  });
});
