import { id_BasicConstraints, id_CertificatePolicies, id_KeyUsage, id_SubjectAltName } from 'pkijs';
import { allowsKeyUsage, type ParsedCertificate } from '../../common/crypto/x509.js';
import { DomainError } from '../../common/errors/domain-error.js';

const MIN_MODULUS_BITS = 2048;

/** RSA with SHA-256, SHA-384 and SHA-512. */
const SIGNATURE_ALGORITHM_OIDS = ['1.2.840.113549.1.1.11', '1.2.840.113549.1.1.12', '1.2.840.113549.1.1.13'];

/** Joint certificates mark certificatePolicies critical. Every policy of a trusted issuer is accepted. */
const CRITICAL_EXTENSION_OIDS = [id_BasicConstraints, id_CertificatePolicies, id_KeyUsage, id_SubjectAltName];

/** Requires an end-entity signing certificate with the algorithms of a joint certificate. */
export function validateCertificateProfile(certificate: ParsedCertificate): void {
  const { x509, fields, publicKey } = certificate;

  const modulusBits = publicKey.asymmetricKeyDetails?.modulusLength ?? 0;
  if (publicKey.asymmetricKeyType !== 'rsa' || modulusBits < MIN_MODULUS_BITS) {
    throw new DomainError('CERTIFICATE_UNTRUSTED', `certificate has no RSA key of at least ${MIN_MODULUS_BITS} bits`);
  }
  const { algorithmId } = fields.signatureAlgorithm;
  if (!SIGNATURE_ALGORITHM_OIDS.includes(algorithmId)) {
    throw new DomainError('CERTIFICATE_UNTRUSTED', `signatureAlgorithm ${algorithmId} is not accepted`);
  }
  if (x509.ca) {
    throw new DomainError('CERTIFICATE_UNTRUSTED', 'certificate is a CA certificate');
  }
  if (!allowsKeyUsage(certificate, 'digitalSignature') && !allowsKeyUsage(certificate, 'nonRepudiation')) {
    throw new DomainError('CERTIFICATE_UNTRUSTED', 'keyUsage does not allow signing');
  }
  const unknownExtension = fields.extensions?.find(
    ({ critical, extnID }) => critical && !CRITICAL_EXTENSION_OIDS.includes(extnID),
  );
  if (unknownExtension) {
    throw new DomainError('CERTIFICATE_UNTRUSTED', `Critical extension ${unknownExtension.extnID} is not supported`);
  }
}
