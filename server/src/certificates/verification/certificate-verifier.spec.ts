import { sign, X509Certificate } from 'node:crypto';
import { fastify } from 'fastify';
import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { createAuthority, issueCertificate } from '../../../dev/fake-server/pki/authority.js';
import { addPkiRoutes } from '../../../dev/fake-server/pki/pki.routes.js';
import { createLeaf, getDateInDays, signMessage } from '../../../test/support/test-pki.js';
import { CertificateVerifier, computeFingerprint } from './certificate-verifier.js';

// RSA key generation can exceed the default timeout on a busy machine.
vi.setConfig({ testTimeout: 30_000 });

const authority = await createAuthority();
const server = fastify({ forceCloseConnections: true });
addPkiRoutes(server, authority);
const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });

afterEach(() => vi.useRealTimers());
afterAll(() => server.close());

function createVerifier() {
  const crlUrls = [`${baseUrl}/pki/ca.crl`];
  return new CertificateVerifier({ trustAnchorsPem: authority.certificatePem, crlUrls, timeoutMs: 5000 });
}

async function signWithStatus(status) {
  const { certificate, privateKeyPem } = await issueCertificate(authority, { holderName: '홍길동', status });
  const signature = sign('sha256', Buffer.from('로그인'), privateKeyPem).toString('base64');
  return { certificate, signature, message: '로그인' };
}

async function expectRefusal(signedMessage, code, verifier = createVerifier()) {
  await expect(verifier.verifySignature(signedMessage)).rejects.toMatchObject({ code });
}

it('returns the holder, issuer and expiry for a valid signature', async () => {
  vi.setSystemTime('2027-01-08T03:00:00Z');

  const summary = await createVerifier().verifySignature(await signWithStatus('valid'));

  expect(summary).toEqual({
    holderName: '홍길동',
    issuerName: 'Ondam Test CA',
    expiresAt: new Date('2028-01-07T03:00:00Z'),
  });
});

it.each([
  ['self_signed', 'CERTIFICATE_UNTRUSTED'],
  ['expired', 'CERTIFICATE_EXPIRED'],
  ['revoked', 'CERTIFICATE_REVOKED'],
])('refuses status %s with %s', async (status, code) => {
  await expectRefusal(await signWithStatus(status), code);
});

it('refuses a certificate issued as revoked after the CRL was cached', async () => {
  const verifier = createVerifier();
  await verifier.verifySignature(await signWithStatus('valid'));

  await expectRefusal(await signWithStatus('revoked'), 'CERTIFICATE_REVOKED', verifier);
});

it('refuses a certificate that is not valid yet', async () => {
  const leaf = await createLeaf(authority, { notBefore: getDateInDays(1) });

  await expectRefusal(signMessage(leaf), 'CERTIFICATE_EXPIRED');
});

it.each([
  ['a signature of another message', { message: 'another message' }],
  ['an empty signature', { signature: '' }],
])('refuses %s', async (_description, overrides) => {
  await expectRefusal({ ...(await signWithStatus('valid')), ...overrides }, 'SIGNATURE_INVALID');
});

it('refuses bytes that are not a certificate', async () => {
  await expectRefusal({ certificate: 'AAAA', signature: 'AAAA', message: 'text' }, 'CERTIFICATE_MALFORMED');
});

it('refuses a certificate with trailing bytes', async () => {
  const signedMessage = await signWithStatus('valid');
  const certificate = btoa(`${atob(signedMessage.certificate)}\0`);

  await expectRefusal({ ...signedMessage, certificate }, 'CERTIFICATE_MALFORMED');
});

it.each([
  ['a 1024-bit key', { modulusBits: 1024 }],
  ['a key for encryption only', { extensions: [{ name: 'keyUsage', keyEncipherment: true }] }],
  ['the CA flag', { extensions: [{ name: 'basicConstraints', cA: true }] }],
  ['an unknown critical extension', { extensions: [{ id: '1.2.3.4', critical: true, value: '\x05\x00' }] }],
])('refuses a certificate with %s', async (_description, overrides) => {
  await expectRefusal(signMessage(await createLeaf(authority, overrides)), 'CERTIFICATE_UNTRUSTED');
});

it("computes OpenSSL's SHA-256 fingerprint in lowercase hex", () => {
  const { raw, fingerprint256 } = new X509Certificate(authority.certificatePem);

  expect(computeFingerprint(raw.toString('base64'))).toBe(fingerprint256.replaceAll(':', '').toLowerCase());
});
