import { describe, expect, it } from 'vitest';
import { addDevice, createMember, PIN, postPin } from './support/members.js';

async function getDeviceId(member) {
  const { body } = await member.get('/devices');
  return body.items.find(({ isCurrent }) => isCurrent).id;
}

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
