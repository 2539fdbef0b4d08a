import { describe, expect, it } from 'vitest';
import { BANK, postConsent } from './support/assets.js';
import { addCertificate, createProof, registerCertificate } from './support/certificates.js';
import {
  createDevice,
  createMember,
  listFailedSignInMethods,
  requestSignInChallenge,
  WRONG_PIN,
} from './support/members.js';
import { advanceClock, api } from './support/stack.js';

async function createHolder(overrides = {}) {
  return addCertificate(await createMember(), overrides);
}

function postProof(proof, deviceToken?: string) {
  return api.post('/auth/cert').send({ credential: { type: 'joint', ...proof }, device: createDevice(), deviceToken });
}

async function signIn(holder, deviceToken?: string) {
  return postProof(createProof(holder, await requestSignInChallenge()), deviceToken);
}

describe('registration', () => {
  it('takes the PIN', async () => {
    const { body } = await registerCertificate(await createHolder(), WRONG_PIN);

    expect(body.code).toBe('PIN_INCORRECT');
  });

  it("refuses a certificate in another person's name", async () => {
    const { body } = await registerCertificate(await createHolder({ holderName: '박민준' }));

    expect(body.code).toBe('CERTIFICATE_HOLDER_MISMATCH');
  });

  it('refuses a revoked certificate', async () => {
    const { body } = await registerCertificate(await createHolder({ status: 'revoked' }));

    expect(body.code).toBe('CERTIFICATE_REVOKED');
  });
});

describe('sign-in', () => {
  it('accepts a registered certificate on an unregistered device', async () => {
    const holder = await createHolder();
    await registerCertificate(holder);

    const { body } = await signIn(holder);

    expect(body.userId).toBe(holder.userId);
  });

  it.each([
    ['self_signed', 'CERTIFICATE_UNTRUSTED'],
    ['expired', 'CERTIFICATE_EXPIRED'],
    ['revoked', 'CERTIFICATE_REVOKED'],
    ['valid', 'CERTIFICATE_NOT_REGISTERED'],
  ])("refuses an unregistered %s certificate with %s and records it for the device's member", async (status, code) => {
    const holder = await createHolder({ status });

    const { body } = await signIn(holder, holder.deviceToken);

    expect(body.code).toBe(code);
    expect(await listFailedSignInMethods(holder)).toEqual(['joint_cert']);
  });

  it("refuses a replayed signature and records it for the certificate's member", async () => {
    const holder = await createHolder();
    await registerCertificate(holder);
    const proof = createProof(holder, await requestSignInChallenge());
    await postProof(proof).expect(200);

    const { body } = await postProof(proof);

    expect(body.code).toBe('CHALLENGE_INVALID');
    expect(await listFailedSignInMethods(holder)).toEqual(['joint_cert']);
  });

  it('refuses a certificate that expired after its registration', async () => {
    const holder = await createHolder();
    await registerCertificate(holder);
    advanceClock(400 * 86_400);

    const { body } = await signIn(holder);

    expect(body.code).toBe('CERTIFICATE_EXPIRED');
  });

  it('refuses a certificate that the member removed', async () => {
    const holder = await createHolder();
    await registerCertificate(holder);
    const { body: methods } = await holder.get('/auth-methods');
    await holder.delete(`/certificates/${methods.items.find(({ kind }) => kind === 'joint_cert').id}`).expect(204);

    const { body } = await signIn(holder);

    expect(body.code).toBe('CERTIFICATE_NOT_REGISTERED');
  });
});

describe('consenting to MyData', () => {
  async function postSignedConsent(member, holder) {
    const { body } = await member.post('/connections/challenges', { institutionCodes: [BANK] });
    return postConsent(member, [BANK], { pin: undefined, certificateProof: createProof(holder, body.challenge) });
  }

  it("accepts the member's registered certificate", async () => {
    const holder = await createHolder();
    await registerCertificate(holder);

    expect((await postSignedConsent(holder, holder)).status).toBe(201);
  });

  it("refuses another member's certificate", async () => {
    const holder = await createHolder();
    await registerCertificate(holder);

    expect((await postSignedConsent(await createMember(), holder)).body.code).toBe('CERTIFICATE_NOT_REGISTERED');
  });
});
