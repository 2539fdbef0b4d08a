import { randomInt, X509Certificate } from 'node:crypto';
import { DateTime } from 'luxon';
import forge from 'node-forge';
import { CA_EXTENSIONS, type CertifiedKey, createCertificate, SIGNING_EXTENSIONS } from './create-certificate.js';
import { createRevocationList } from './create-revocation-list.js';

export const TEST_CERTIFICATE_PASSWORD = 'ondam-test-1!';
export const CERTIFICATE_STATUSES = ['valid', 'expired', 'revoked', 'self_signed'] as const;

/** Every CRL lists this serial, so a list that was cached earlier also covers a newly issued revoked certificate. */
const REVOKED_SERIAL_NUMBER_HEX = '7f01';

export type AuthorityState = CertifiedKey;

interface CertificateRequest {
  holderName: string;
  status: (typeof CERTIFICATE_STATUSES)[number];
}

export interface IssuedCertificate {
  /** DER in base64. */
  certificate: string;
  privateKeyPem: string;
  /** In base64, encrypted with TEST_CERTIFICATE_PASSWORD. */
  pkcs12: string;
}

/** The root is valid for long on both sides of now, because tests move the clock. */
export function createAuthority(): Promise<AuthorityState> {
  return createCertificate({
    commonName: 'Ondam Test CA',
    notBefore: DateTime.utc().minus({ years: 20 }).toJSDate(),
    notAfter: DateTime.utc().plus({ years: 20 }).toJSDate(),
    extensions: CA_EXTENSIONS,
  });
}

export async function issueCertificate(
  authority: AuthorityState,
  { holderName, status }: CertificateRequest,
): Promise<IssuedCertificate> {
  const issuedAt = DateTime.utc().minus(status === 'expired' ? { months: 13 } : { days: 1 });
  const certifiedKey = await createCertificate({
    commonName: `${holderName}()${randomInt(10 ** 12, 10 ** 13)}`,
    issuer: status === 'self_signed' ? undefined : authority,
    serialNumberHex: status === 'revoked' ? REVOKED_SERIAL_NUMBER_HEX : undefined,
    notBefore: issuedAt.toJSDate(),
    notAfter: issuedAt.plus({ years: 1 }).toJSDate(),
    extensions: SIGNING_EXTENSIONS,
  });
  return {
    certificate: new X509Certificate(certifiedKey.certificatePem).raw.toString('base64'),
    privateKeyPem: certifiedKey.privateKeyPem,
    pkcs12: exportPkcs12(certifiedKey),
  };
}

export function issueRevocationList(authority: AuthorityState): Promise<Buffer> {
  return createRevocationList(authority, {
    serialNumbersHex: [REVOKED_SERIAL_NUMBER_HEX],
    thisUpdate: DateTime.utc().startOf('second').toJSDate(),
    nextUpdate: DateTime.utc().startOf('second').plus({ days: 1 }).toJSDate(),
  });
}

function exportPkcs12({ certificatePem, privateKeyPem }: CertifiedKey): string {
  const pfx = forge.pkcs12.toPkcs12Asn1(
    forge.pki.privateKeyFromPem(privateKeyPem),
    forge.pki.certificateFromPem(certificatePem),
    TEST_CERTIFICATE_PASSWORD,
    { algorithm: '3des' },
  );
  return forge.util.encode64(forge.asn1.toDer(pfx).getBytes());
}
