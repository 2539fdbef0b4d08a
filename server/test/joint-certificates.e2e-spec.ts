import { describe, expect, it } from 'vitest';
import { generateToken } from '../src/common/crypto/opaque-token.js';
import { BANK, postConsent } from './support/assets.js';
import { addCertificate, createProof, getCertificateId, registerCertificate } from './support/certificates.js';
import {
  createDevice,
  createMember,
  listFailedSignInMethods,
  requestSignInChallenge,
  WRONG_PIN,
} from './support/members.js';
import { listNotificationKinds } from './support/notifications.js';
import { advanceClock, api } from './support/stack.js';

async function createHolder(overrides = {}) {
  return addCertificate(await createMember(), overrides);
}

async function createRegisteredHolder() {
  const holder = await createHolder();
  await registerCertificate(holder);
  return holder;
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
    const holder = await createRegisteredHolder();

    const { body } = await signIn(holder);

    expect(body.userId).toBe(holder.userId);
  });

  describe.each([
    ['self_signed', 'CERTIFICATE_UNTRUSTED'],
    ['expired', 'CERTIFICATE_EXPIRED'],
    ['revoked', 'CERTIFICATE_REVOKED'],
    ['valid', 'CERTIFICATE_NOT_REGISTERED'],
  ])('with an unregistered %s certificate', (status, code) => {
    it(`is refused with ${code}`, async () => {
      const { body } = await signIn(await createHolder({ status }));

      expect(body.code).toBe(code);
    });

    it("is recorded for the device's member", async () => {
      const holder = await createHolder({ status });

      await signIn(holder, holder.deviceToken);

      expect(await listFailedSignInMethods(holder)).toEqual(['joint_cert']);
    });
  });

  it('refuses a replayed signature', async () => {
    const proof = createProof(await createRegisteredHolder(), await requestSignInChallenge());
    await postProof(proof).expect(200);

    const { body } = await postProof(proof);

    expect(body.code).toBe('CHALLENGE_INVALID');
  });

  it("records a refusal for the certificate's member", async () => {
    const holder = await createRegisteredHolder();

    await postProof(createProof(holder, generateToken()));

    expect(await listFailedSignInMethods(holder)).toEqual(['joint_cert']);
  });

  it('refuses a certificate that expired after its registration', async () => {
    const holder = await createRegisteredHolder();
    advanceClock(400 * 86_400);

    const { body } = await signIn(holder);

    expect(body.code).toBe('CERTIFICATE_EXPIRED');
  });

  it('refuses a certificate that the member removed', async () => {
    const holder = await createRegisteredHolder();
    await holder.delete(`/certificates/${await getCertificateId(holder)}`).expect(204);

    const { body } = await signIn(holder);

    expect(body.code).toBe('CERTIFICATE_NOT_REGISTERED');
  });
});

describe('removal', () => {
  it('notifies the member once for a repeated request', async () => {
    const holder = await createRegisteredHolder();
    const path = `/certificates/${await getCertificateId(holder)}`;
    await holder.delete(path).expect(204);

    await holder.delete(path).expect(204);

    expect((await listNotificationKinds(holder)).toSorted()).toEqual(['certificate_registered', 'certificate_removed']);
  });

  it("is 404 for another member's certificate", async () => {
    const id = await getCertificateId(await createRegisteredHolder());
    const otherMember = await createMember();

    const { status } = await otherMember.delete(`/certificates/${id}`);

    expect(status).toBe(404);
  });
});

describe('consenting to MyData', () => {
  async function postSignedConsent(member, holder) {
    const { body } = await member.post('/connections/challenges', { institutionCodes: [BANK] });
    return postConsent(member, [BANK], { pin: undefined, certificateProof: createProof(holder, body.challenge) });
  }

  it("accepts the member's registered certificate", async () => {
    const holder = await createRegisteredHolder();

    expect((await postSignedConsent(holder, holder)).status).toBe(201);
  });

  it("refuses another member's certificate", async () => {
    const holder = await createRegisteredHolder();

    expect((await postSignedConsent(await createMember(), holder)).body.code).toBe('CERTIFICATE_NOT_REGISTERED');
  });
});
