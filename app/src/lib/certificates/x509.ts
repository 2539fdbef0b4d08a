import { asn1, type Bytes, pki, util } from 'node-forge';
import type { CertificateSummary } from './certificateTypes';

/** Returns null for a malformed or non-RSA certificate, which may be another link of a bundled chain. */
export function parseRsaCertificate(der: Bytes): pki.Certificate | null {
  try {
    return pki.certificateFromAsn1(asn1.fromDer(der));
  } catch {
    return null;
  }
}

export function matchesPrivateKey({ publicKey }: pki.Certificate, privateKey: pki.rsa.PrivateKey): boolean {
  return 'n' in publicKey && publicKey.n.equals(privateKey.n);
}

export function allowsSigning(certificate: pki.Certificate): boolean {
  const keyUsage: { digitalSignature?: boolean; nonRepudiation?: boolean } | undefined =
    certificate.getExtension('keyUsage');
  return !keyUsage || keyUsage.digitalSignature === true || keyUsage.nonRepudiation === true;
}

export function summarizeCertificate({ subject, issuer, validity }: pki.Certificate): CertificateSummary {
  return {
    // The common name continues with a parenthesis and a serial: 홍길동()0004012345.
    holderName: readCommonName(subject.attributes).replace(/\(.*/, '').trim(),
    issuerName: readCommonName(issuer.attributes),
    expiresAt: validity.notAfter.toISOString(),
  };
}

function readCommonName(attributes: pki.CertificateField[]): string {
  const attribute = attributes.find(({ name }) => name === 'commonName');
  if (typeof attribute?.value !== 'string') {
    return '';
  }
  // node-forge leaves a UTF8String undecoded. Despite its name and typing, valueTagClass holds the ASN.1 type.
  const isUtf8 = Number(attribute.valueTagClass) === Number(asn1.Type.UTF8);
  return isUtf8 ? new TextDecoder().decode(util.binary.raw.decode(attribute.value)) : attribute.value;
}
