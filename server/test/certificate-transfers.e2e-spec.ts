import { describe, expect, it } from 'vitest';
import { addDevice, createMember, createWrongCode } from './support/members.js';
import { advanceClock, sendInParallel } from './support/stack.js';

const bundle = { format: 'pkcs12', pkcs12: Buffer.from('encrypted file').toString('base64') };

async function createTransfer() {
  const member = await createMember();
  const { body } = await member.post('/certificates/transfers', { bundle }).expect(201);
  return { member, code: body.code };
}

function redeemCode(member, code: string) {
  return member.post('/certificates/transfers/redeem', { code });
}

describe('a transfer code', () => {
  it('has 13 digits', async () => {
    const { code } = await createTransfer();

    expect(code).toMatch(/^\d{13}$/);
  });

  it("gives the files to the member's other device, also when typed in groups", async () => {
    const { member, code } = await createTransfer();

    const { body } = await redeemCode(
      await addDevice(member),
      `${code.slice(0, 4)} ${code.slice(4, 8)}-${code.slice(8)}`,
    );

    expect(body).toEqual({ bundle });
  });

  it('is 404 for another member', async () => {
    const { code } = await createTransfer();
    const { member: otherMember } = await createTransfer();

    const response = await redeemCode(otherMember, code);

    expect(response.status).toBe(404);
  });

  it.each([
    ['one use', ({ member, code }) => redeemCode(member, code).expect(200)],
    ['5 minutes', () => advanceClock(300)],
    ['5 wrong attempts', ({ member, code }) => sendInParallel(5, () => redeemCode(member, createWrongCode(code)))],
  ])('is 404 after %s', async (_description, invalidateCode) => {
    const transfer = await createTransfer();
    await invalidateCode(transfer);

    const response = await redeemCode(transfer.member, transfer.code);

    expect(response.status).toBe(404);
  });
});
