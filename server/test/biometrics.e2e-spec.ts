import { generateKeyPairSync, sign } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { BANK, postConsent } from './support/assets.js';
import {
  addDevice,
  listFailedSignInMethods,
  PIN,
  postPin,
  requestSignInChallenge,
  resetPin,
  WRONG_PIN,
} from './support/members.js';
import { createBorrower, postPayment } from './support/payments.js';
import { advanceClock, api, sendInParallel } from './support/stack.js';

function createKey() {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  return {
    publicKey: Buffer.from(publicKey.export({ format: 'jwk' }).x, 'base64url').toString('hex'),
    signChallenge: (challenge) => ({
      challenge,
      signature: sign(null, Buffer.from(challenge), privateKey).toString('hex'),
    }),
  };
}

async function createEnrolledMember() {
  const member = { ...(await createBorrower()), ...createKey() };
  await member.post('/auth-methods/biometric', { publicKey: member.publicKey, pin: PIN }).expect(204);
  return member;
}

function postProof({ deviceToken }, proof) {
  return api.post('/auth/biometric').send({ deviceToken, ...proof });
}

async function signIn(member) {
  return postProof(member, member.signChallenge(await requestSignInChallenge()));
}

async function signRepayment(member, amountKrw: string) {
  const { contractId, paymentAccountId } = member;
  const { body } = await member.post('/transactions/challenges', {
    contractId,
    paymentAccountId,
    kind: 'repayment',
    amountKrw,
  });
  return { amountKrw, pin: undefined, biometricProof: member.signChallenge(body.challenge) };
}

describe('enabling biometrics', () => {
  it.each([
    [299, 204],
    [300, 403],
  ])('without the PIN %i seconds after joining answers %i', async (seconds, status) => {
    const member = await createBorrower();
    advanceClock(seconds);

    const response = await member.post('/auth-methods/biometric', { publicKey: createKey().publicKey });

    expect(response.status).toBe(status);
  });

  it('refuses a wrong PIN', async () => {
    const member = await createBorrower();

    const { body } = await member.post('/auth-methods/biometric', { publicKey: createKey().publicKey, pin: WRONG_PIN });

    expect(body.code).toBe('PIN_INCORRECT');
  });
});

describe('biometric sign-in', () => {
  it('accepts a signed challenge', async () => {
    const member = await createEnrolledMember();

    const { body } = await signIn(member);

    expect(body.userId).toBe(member.userId);
  });

  it('refuses a replayed signature', async () => {
    const member = await createEnrolledMember();
    const proof = member.signChallenge(await requestSignInChallenge());
    await postProof(member, proof).expect(200);

    const { body } = await postProof(member, proof);

    expect(body.code).toBe('CHALLENGE_INVALID');
  });

  it("refuses another key's signature", async () => {
    const { body } = await signIn({ ...(await createEnrolledMember()), ...createKey() });

    expect(body.code).toBe('SIGNATURE_INVALID');
  });

  it('records a refused signature', async () => {
    const member = await createEnrolledMember();

    await signIn({ ...member, ...createKey() });

    expect(await listFailedSignInMethods(member)).toEqual(['biometric']);
  });

  it('does not work on another device of the member', async () => {
    const { body } = await signIn(await addDevice(await createEnrolledMember()));

    expect(body.code).toBe('BIOMETRICS_NOT_ENABLED');
  });

  it.each([
    ['a PIN lock', (member) => sendInParallel(5, () => postPin(member, WRONG_PIN))],
    ['a PIN reset', resetPin],
    [
      'a PIN change on another device',
      async (member) => (await addDevice(member)).post('/auth-methods/pin', { currentPin: PIN, newPin: '402817' }),
    ],
    ['a report of changed biometrics', ({ deviceToken }) => api.post('/auth/biometric/disable').send({ deviceToken })],
  ])('is disabled by %s', async (_description, causeDeactivation) => {
    const member = await createEnrolledMember();
    await causeDeactivation(member);

    const { body } = await signIn(member);

    expect(body.code).toBe('BIOMETRICS_NOT_ENABLED');
  });
});

describe("a transaction's biometric signature", () => {
  it('replaces the PIN', async () => {
    const member = await createEnrolledMember();

    const { body } = await postPayment(member, await signRepayment(member, '200000'));

    expect(body.state).toBe('done');
  });

  it('is refused for another amount', async () => {
    const member = await createEnrolledMember();

    const { body } = await postPayment(member, { ...(await signRepayment(member, '200000')), amountKrw: '900000' });

    expect(body.code).toBe('CHALLENGE_INVALID');
  });

  it('is refused for a second transaction', async () => {
    const member = await createEnrolledMember();
    const signedRepayment = await signRepayment(member, '200000');
    await postPayment(member, signedRepayment).expect(201);

    const { body } = await postPayment(member, signedRepayment);

    expect(body.code).toBe('CHALLENGE_INVALID');
  });

  it('cannot be omitted together with the PIN', async () => {
    const { body } = await postPayment(await createEnrolledMember(), { pin: undefined });

    expect(body.code).toBe('PIN_REQUIRED');
  });
});

describe('consenting to MyData', () => {
  async function postSignedConsent(signedCodes: string[]) {
    const member = await createEnrolledMember();
    const { body } = await member.post('/connections/challenges', { institutionCodes: signedCodes });
    return postConsent(member, [BANK], { pin: undefined, biometricProof: member.signChallenge(body.challenge) });
  }

  it('accepts a proof for the same institutions', async () => {
    expect((await postSignedConsent([BANK])).status).toBe(201);
  });

  it('refuses a proof for other institutions', async () => {
    expect((await postSignedConsent(['CARD000001'])).body.code).toBe('CHALLENGE_INVALID');
  });
});
