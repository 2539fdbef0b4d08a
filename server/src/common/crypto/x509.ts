import { type KeyObject, X509Certificate } from 'node:crypto';
import { BitString, fromBER } from 'asn1js';
import { Certificate, id_KeyUsage, type RelativeDistinguishedNames } from 'pkijs';

const COMMON_NAME_OID = '2.5.4.3';
const KEY_USAGE_MASKS = { digitalSignature: 0x80, nonRepudiation: 0x40, cRLSign: 0x02 };

export interface ParsedCertificate {
  /** Checks issuance and signatures with OpenSSL. */
  x509: X509Certificate;
  /** The fields and extensions that Node does not expose. */
  fields: Certificate;
  publicKey: KeyObject;
}

/** Takes DER bytes or one PEM block, and throws if it is malformed. */
export function parseCertificate(encodedCertificate: Buffer | string): ParsedCertificate {
  const x509 = new X509Certificate(encodedCertificate);
  return { x509, fields: Certificate.fromBER(new Uint8Array(x509.raw)), publicKey: x509.publicKey };
}

export function isIssuedBy(certificate: ParsedCertificate, issuer: ParsedCertificate): boolean {
  return certificate.x509.checkIssued(issuer.x509) && certificate.x509.verify(issuer.publicKey);
}

export function isValidAt({ fields }: ParsedCertificate, instant: Date): boolean {
  return fields.notBefore.value <= instant && instant <= fields.notAfter.value;
}

export function findExtensionValue({ fields }: ParsedCertificate, oid: string): ArrayBuffer | undefined {
  return fields.extensions?.find(({ extnID }) => extnID === oid)?.extnValue.getValue();
}

/** A certificate without the keyUsage extension is unrestricted (RFC 5280 section 4.2.1.3). */
export function allowsKeyUsage(certificate: ParsedCertificate, usage: keyof typeof KEY_USAGE_MASKS): boolean {
  const extensionValue = findExtensionValue(certificate, id_KeyUsage);
  if (!extensionValue) {
    return true;
  }
  const { result } = fromBER(extensionValue);
  const [usageBits = 0] = result instanceof BitString ? result.valueBlock.valueHexView : [];
  return (usageBits & KEY_USAGE_MASKS[usage]) !== 0;
}

export function getCommonName(name: RelativeDistinguishedNames): string {
  return name.typesAndValues.find(({ type }) => type === COMMON_NAME_OID)?.value.getValue() ?? '';
}
