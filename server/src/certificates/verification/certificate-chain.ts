import { BasicConstraints, id_BasicConstraints } from 'pkijs';
import { findExtensionValue, isIssuedBy, isValidAt, type ParsedCertificate } from '../../common/crypto/x509.js';
import { DomainError } from '../../common/errors/domain-error.js';

/** Returns the CA that issued `certificate`, provided that currently valid anchors link it to a root. */
export function getTrustedIssuer(certificate: ParsedCertificate, anchors: ParsedCertificate[]): ParsedCertificate {
  const now = new Date();
  const validAnchors = anchors.filter((anchor) => isValidAt(anchor, now));
  const issuer = findIssuerWithPath(certificate, validAnchors, 0);
  if (!issuer) {
    throw new DomainError('CERTIFICATE_UNTRUSTED', 'certificate has no valid chain to a configured root');
  }
  return issuer;
}

/** Tries every candidate, because a renewed CA appears twice with one name and key. */
function findIssuerWithPath(
  certificate: ParsedCertificate,
  candidates: ParsedCertificate[],
  intermediateCount: number,
): ParsedCertificate | undefined {
  return candidates.find((issuer) => {
    if (!isIssuedBy(certificate, issuer) || intermediateCount > getMaxPathLength(issuer)) {
      return false;
    }
    const isRoot = isIssuedBy(issuer, issuer);
    const otherCandidates = candidates.filter((candidate) => candidate !== issuer);
    return isRoot || findIssuerWithPath(issuer, otherCandidates, intermediateCount + 1) !== undefined;
  });
}

function getMaxPathLength(authority: ParsedCertificate): number {
  const extensionValue = findExtensionValue(authority, id_BasicConstraints);
  const maxPathLength = extensionValue && BasicConstraints.fromBER(extensionValue).pathLenConstraint;
  return typeof maxPathLength === 'number' ? maxPathLength : Infinity;
}
