import { describe, expect, it } from 'vitest';
import { addDevice, createMember, PIN, postPin, WRONG_PIN } from './support/members.js';
import { sendInParallel } from './support/stack.js';

async function getDeviceId(member) {
  const { body } = await member.get('/devices');
  return body.items.find(({ isCurrent }) => isCurrent).id;
}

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

describe('remote sign-out', () => {
  async function createSignedOutMember() {
    const lostPhone = await createMember();
    const newPhone = await addDevice(lostPhone);
    await newPhone.delete(`/devices/${await getDeviceId(lostPhone)}`).expect(204);
    return lostPhone;
  }

  it("ends the device's session at once", async () => {
    const lostPhone = await createSignedOutMember();

    const response = await lostPhone.get('/me');

    expect(response.status).toBe(401);
  });

  it('stops the PIN from working on the device', async () => {
    const { body } = await postPin(await createSignedOutMember(), PIN);

    expect(body.code).toBe('DEVICE_TOKEN_INVALID');
  });

  it("is 404 for another member's device", async () => {
    const deviceId = await getDeviceId(await createMember());
    const otherMember = await createMember();

    const response = await otherMember.delete(`/devices/${deviceId}`);

    expect(response.status).toBe(404);
  });
});

describe('GET /login-records', () => {
  it('pages through records that share one instant without gap or repeat', async () => {
    const member = await createMember();
    await sendInParallel(24, () => postPin(member, WRONG_PIN));

    const { body: firstPage } = await member.get('/login-records');
    const { body: secondPage } = await member.get(`/login-records?cursor=${firstPage.nextCursor}`);

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(25);
    expect(secondPage).toMatchObject({ items: { length: 5 }, nextCursor: null });
  });
});
