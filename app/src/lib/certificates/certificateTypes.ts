/** The content of the member's files in base64. The private key is still encrypted with the member's password. */
export type CertificateBundle =
  { format: 'pkcs12'; pkcs12: string } | { format: 'npki'; certificate: string; encryptedKey: string };

export interface CertificateSummary {
  holderName: string;
  issuerName: string;
  /** An ISO 8601 instant. */
  expiresAt: string;
}

export interface OpenedCertificate extends CertificateSummary {
  /** DER in base64. */
  certificate: string;
  /** SHA-256 of the DER, in lowercase hex. */
  fingerprint: string;
  /** Returns the RSA PKCS#1 v1.5 SHA-256 signature of the UTF-8 text, in base64. */
  signText: (text: string) => string;
}
