import { describe, expect, it } from 'vitest';
import { addDevice, createMember, PIN, postPin, WRONG_PIN } from './support/members.js';

describe('changing the PIN', () => {
  it('makes the new PIN sign in', async () => {
    const member = await createMember();
    await member.post('/auth-methods/pin', { currentPin: PIN, newPin: '402817' }).expect(204);

    const response = await postPin(member, '402817');

    expect(response.status).toBe(200);
  });

  it.each([
    [PIN, 'PIN_UNCHANGED'],
    ['850301', 'PIN_MATCHES_BIRTH_DATE'],
  ])('refuses new PIN %s with %s', async (newPin, code) => {
    const member = await createMember();

    const { body } = await member.post('/auth-methods/pin', { currentPin: PIN, newPin });

    expect(body.code).toBe(code);
  });

  it('signs out the other devices only', async () => {
    const member = await createMember();
    const otherDevice = await addDevice(member);

    await member.post('/auth-methods/pin', { currentPin: PIN, newPin: '402817' }).expect(204);

    const responses = [await member.get('/me'), await otherDevice.get('/me')];
    expect(responses.map(({ status }) => status)).toEqual([200, 401]);
  });

  it('shares the failure count with sign-in', async () => {
    const member = await createMember();
    await member.post('/auth-methods/pin', { currentPin: WRONG_PIN, newPin: '402817' }).expect(403);

    const { body } = await postPin(member, WRONG_PIN);

    expect(body.remainingAttempts).toBe(3);
  });
});
