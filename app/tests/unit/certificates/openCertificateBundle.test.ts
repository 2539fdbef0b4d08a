import { createHash, sign } from 'node:crypto';
import { openCertificateBundle } from '../../../src/lib/certificates/openCertificateBundle';
import {
  createIdentity,
  createNpkiBundle,
  createPkcs12Bundle,
  createRc2Pkcs12Bundle,
  PASSWORD,
} from './certificateFixtures';

const identity = createIdentity();

function getErrorCode(bundle, password = PASSWORD) {
  try {
    openCertificateBundle(bundle, password);
  } catch (error) {
    return error.code;
  }
}

describe.each([
  ['PKCS#12 with 3DES', createPkcs12Bundle(identity)],
  ['PKCS#12 with RC2', createRc2Pkcs12Bundle(identity)],
  ['PKCS#12 with AES-128', createPkcs12Bundle(identity, { algorithm: 'aes128' })],
  ['PKCS#12 with AES-256 and SHA-256', createPkcs12Bundle(identity, { algorithm: 'aes256', prfAlgorithm: 'sha256' })],
  ['SEED with a derived IV', createNpkiBundle(identity, { oid: '1.2.410.200004.1.15' })],
  ['SEED with the fixed IV', createNpkiBundle(identity, { oid: '1.2.410.200004.1.4' })],
  ['SEED with PBES2', createNpkiBundle(identity, { oid: '1.2.840.113549.1.5.13' })],
])('%s', (_scheme, bundle) => {
  it('signs UTF-8 text as OpenSSL does', () => {
    const signature = openCertificateBundle(bundle, PASSWORD).signText('로그인 challenge');

    expect(signature).toBe(
      sign('sha256', Buffer.from('로그인 challenge'), identity.keyPair.privateKey).toString('base64'),
    );
  });

  it('reports a wrong password', () => {
    expect(getErrorCode(bundle, 'wrong-password')).toBe('CERTIFICATE_PASSWORD_INCORRECT');
  });
});

it.each(['3des', 'aes256'])('opens a %s PKCS#12 file with a Korean password', (algorithm) => {
  const bundle = createPkcs12Bundle(identity, { algorithm, password: '비밀번호1!' });

  expect(openCertificateBundle(bundle, '비밀번호1!').certificate).toBe(identity.certificateBase64);
});

it('summarizes an expired certificate with a Korean holder', () => {
  expect(openCertificateBundle(createNpkiBundle(identity), PASSWORD)).toMatchObject({
    holderName: '홍길동',
    issuerName: 'Test CA',
    expiresAt: '2024-03-01T14:59:59.000Z',
  });
});

it('computes the fingerprint over the DER', () => {
  const { fingerprint } = openCertificateBundle(createPkcs12Bundle(identity), PASSWORD);

  expect(fingerprint).toBe(createHash('sha256').update(identity.certificateBase64, 'base64').digest('hex'));
});

it("selects the key's certificate among several", () => {
  const otherCertificates = [createIdentity({ commonName: 'Test CA' }).certificate];

  const { certificate } = openCertificateBundle(createPkcs12Bundle(identity, { otherCertificates }), PASSWORD);

  expect(certificate).toBe(identity.certificateBase64);
});

it("refuses another certificate's key", () => {
  const bundle = { ...createNpkiBundle(createIdentity()), certificate: identity.certificateBase64 };

  expect(getErrorCode(bundle)).toBe('CERTIFICATE_PAIR_INCOMPLETE');
});

it('refuses an encryption-only certificate', () => {
  const bundle = createNpkiBundle(createIdentity({ keyUsage: 'keyEncipherment' }));

  expect(getErrorCode(bundle)).toBe('CERTIFICATE_PAIR_INCOMPLETE');
});

it('refuses a private key that no password protects', () => {
  const bundle = createPkcs12Bundle(identity, { password: null, useMac: false });

  expect(getErrorCode(bundle)).toBe('CERTIFICATE_UNSUPPORTED');
});

it('refuses an unknown encryption scheme', () => {
  expect(getErrorCode(createNpkiBundle(identity, { oid: '1.2.3.4' }))).toBe('CERTIFICATE_UNSUPPORTED');
});

it('refuses more than 50,000 iterations', () => {
  expect(getErrorCode(createNpkiBundle(identity, { iterationCount: 50_001 }))).toBe('CERTIFICATE_UNSUPPORTED');
});

it('refuses a truncated PKCS#12 file', () => {
  const bundle = { format: 'pkcs12', pkcs12: createPkcs12Bundle(identity).pkcs12.slice(0, 1000) };

  expect(getErrorCode(bundle)).toBe('NOT_A_CERTIFICATE');
});
