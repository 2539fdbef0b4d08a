import { isIssuedBy, parseCertificate, type ParsedCertificate } from './x509.js';

const PEM_HEADER = '-----BEGIN CERTIFICATE-----';

/** Parses the root and issuing CAs. Throws unless each is a CA whose own issuer is in `pem` too. */
export function parseTrustAnchors(pem: string): ParsedCertificate[] {
  const [, ...blocks] = pem.split(PEM_HEADER);
  if (blocks.length === 0) {
    throw new Error('The trust anchor PEM holds no certificate');
  }

  const anchors = blocks.map(parseTrustAnchor);
  for (const [index, anchor] of anchors.entries()) {
    if (!anchor.x509.ca) {
      throw new Error(`The trust anchor at index ${index} is not a CA certificate`);
    }
    if (!anchors.some((issuer) => isIssuedBy(anchor, issuer))) {
      throw new Error(`The issuer of the trust anchor at index ${index} is missing`);
    }
  }
  return anchors;
}

function parseTrustAnchor(block: string, index: number): ParsedCertificate {
  try {
    return parseCertificate(PEM_HEADER + block);
  } catch (error) {
    throw new Error(`The trust anchor at index ${index} is malformed`, { cause: error });
  }
}
