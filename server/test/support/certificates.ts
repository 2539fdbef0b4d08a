import { sign } from 'node:crypto';
import { issueCertificate } from '../../dev/fake-server/pki/authority.js';
import { PIN } from './members.js';
import { fakeState } from './stack.js';

export async function addCertificate(member, overrides = {}) {
  return {
    ...member,
    ...(await issueCertificate(fakeState.authority, { holderName: member.person.name, status: 'valid', ...overrides })),
  };
}

export function createProof({ certificate, privateKeyPem }, challenge: string) {
  return {
    certificate,
    challenge,
    signature: sign('sha256', Buffer.from(challenge), privateKeyPem).toString('base64'),
  };
}

export async function registerCertificate(holder, pin = PIN) {
  const { body } = await holder.post('/certificates/challenges');
  return holder.post('/certificates', { ...createProof(holder, body.challenge), pin });
}

export async function getCertificateId(member) {
  const { body } = await member.get('/auth-methods').expect(200);
  return body.items.find(({ kind }) => kind === 'joint_cert').id;
}
