import { createHash, verify } from 'node:crypto';
import { parseTrustAnchors } from '../../common/crypto/trust-anchors.js';
import { getCommonName, isValidAt, parseCertificate, type ParsedCertificate } from '../../common/crypto/x509.js';
import { DomainError } from '../../common/errors/domain-error.js';
import { getTrustedIssuer } from './certificate-chain.js';
import { validateCertificateProfile } from './certificate-profile.js';
import { RevocationChecker, type RevocationOptions } from './revocation-checker.js';

interface CertificateVerifierOptions extends RevocationOptions {
  /** The root and issuing CAs. */
  trustAnchorsPem: string;
}

interface SignedMessage {
  /** DER in base64. */
  certificate: string;
  /** RSA PKCS#1 v1.5 with SHA-256 over the UTF-8 `message`, in base64. */
  signature: string;
  message: string;
}

export interface VerifiedCertificate {
  holderName: string;
  issuerName: string;
  expiresAt: Date;
}

export class CertificateVerifier {
  private readonly trustAnchors: ParsedCertificate[];
  private readonly revocationChecker: RevocationChecker;

  constructor({ trustAnchorsPem, ...revocationOptions }: CertificateVerifierOptions) {
    this.trustAnchors = parseTrustAnchors(trustAnchorsPem);
    this.revocationChecker = new RevocationChecker(revocationOptions);
  }

  async verifySignature(signedMessage: SignedMessage): Promise<VerifiedCertificate> {
    const certificate = decodeCertificate(signedMessage.certificate);
    // The chain comes first, so no computation uses a key that the client made up.
    const issuer = getTrustedIssuer(certificate, this.trustAnchors);
    validateCertificateProfile(certificate);
    validateSignature(certificate, signedMessage);
    validateValidityPeriod(certificate);
    await this.revocationChecker.checkRevocation(certificate, issuer);
    return summarizeCertificate(certificate);
  }
}

/** Returns the SHA-256 of the DER in lowercase hex, as the app computes it. Accepts any string. */
export function computeFingerprint(certificateBase64: string): string {
  return createHash('sha256').update(Buffer.from(certificateBase64, 'base64')).digest('hex');
}

function decodeCertificate(certificateBase64: string): ParsedCertificate {
  const der = Buffer.from(certificateBase64, 'base64');
  let certificate: ParsedCertificate;
  try {
    certificate = parseCertificate(der);
  } catch {
    throw new DomainError('CERTIFICATE_MALFORMED', 'certificate is not an X.509 certificate');
  }
  // OpenSSL also accepts PEM and trailing bytes, which would give one certificate many fingerprints.
  if (!certificate.x509.raw.equals(der)) {
    throw new DomainError('CERTIFICATE_MALFORMED', 'certificate is not exactly one DER value');
  }
  return certificate;
}

function validateSignature({ publicKey }: ParsedCertificate, { message, signature }: SignedMessage): void {
  if (!verify('sha256', Buffer.from(message), publicKey, Buffer.from(signature, 'base64'))) {
    throw new DomainError('SIGNATURE_INVALID', "signature does not match message and the certificate's key");
  }
}

function validateValidityPeriod(certificate: ParsedCertificate): void {
  if (!isValidAt(certificate, new Date())) {
    const { validFrom, validTo } = certificate.x509;
    throw new DomainError('CERTIFICATE_EXPIRED', `certificate is valid only from ${validFrom} to ${validTo}`);
  }
}

function summarizeCertificate({ fields }: ParsedCertificate): VerifiedCertificate {
  return {
    // The common name continues with a parenthesis and a serial: 홍길동()0004012345.
    holderName: getCommonName(fields.subject).replace(/\(.*/, '').trim(),
    issuerName: getCommonName(fields.issuer),
    expiresAt: fields.notAfter.value,
  };
}
