import { sign, X509Certificate } from 'node:crypto';
import { CA_EXTENSIONS, createCertificate, SIGNING_EXTENSIONS } from '../../dev/fake-server/pki/create-certificate.js';

export function getDateInDays(dayCount: number) {
  return new Date(Date.now() + dayCount * 86_400_000);
}

export function createCa(overrides = {}) {
  const validity = { notBefore: getDateInDays(-10), notAfter: getDateInDays(10) };
  return createCertificate({ commonName: 'Root CA', extensions: CA_EXTENSIONS, ...validity, ...overrides });
}

export function createLeaf(issuer, overrides = {}) {
  const validity = { notBefore: getDateInDays(-10), notAfter: getDateInDays(10) };
  return createCertificate({
    commonName: '홍길동()0004',
    issuer,
    extensions: SIGNING_EXTENSIONS,
    ...validity,
    ...overrides,
  });
}

export function signMessage({ certificatePem, privateKeyPem }, message = '로그인 challenge') {
  return {
    certificate: new X509Certificate(certificatePem).raw.toString('base64'),
    signature: sign('sha256', Buffer.from(message), privateKeyPem).toString('base64'),
    message,
  };
}
