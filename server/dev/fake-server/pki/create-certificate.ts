import { generateKeyPair, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import forge from 'node-forge';

export const CA_EXTENSIONS = [
  { name: 'basicConstraints', critical: true, cA: true },
  { name: 'keyUsage', critical: true, keyCertSign: true, cRLSign: true },
];
export const SIGNING_EXTENSIONS = [{ name: 'keyUsage', critical: true, digitalSignature: true, nonRepudiation: true }];

export interface CertifiedKey {
  commonName: string;
  certificatePem: string;
  privateKeyPem: string;
}

interface CertificateOptions {
  commonName: string;
  /** Without an issuer, the certificate is self-signed. */
  issuer?: CertifiedKey;
  notBefore: Date;
  notAfter: Date;
  /** In node-forge's notation. */
  extensions: object[];
  serialNumberHex?: string;
  modulusBits?: number;
}

/** Generates an RSA key and its X.509 certificate. */
export async function createCertificate(options: CertificateOptions): Promise<CertifiedKey> {
  const { commonName, issuer, notBefore, notAfter, extensions } = options;
  const { publicKey: publicKeyPem, privateKey: privateKeyPem } = await promisify(generateKeyPair)('rsa', {
    modulusLength: options.modulusBits ?? 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKeyPem);
  // The leading byte keeps the INTEGER positive and minimally encoded.
  certificate.serialNumber = options.serialNumberHex ?? `01${randomBytes(15).toString('hex')}`;
  certificate.validity = { notBefore, notAfter };
  certificate.setSubject(createName(commonName));
  certificate.setIssuer(createName(issuer?.commonName ?? commonName));
  // node-forge writes each encoded value into the extension object that it receives.
  certificate.setExtensions(structuredClone(extensions));
  certificate.sign(forge.pki.privateKeyFromPem(issuer?.privateKeyPem ?? privateKeyPem), forge.md.sha256.create());
  return { commonName, certificatePem: forge.pki.certificateToPem(certificate), privateKeyPem };
}

function createName(commonName: string): forge.pki.CertificateField[] {
  return [
    { name: 'countryName', value: 'KR' },
    // Despite its name and typing, valueTagClass takes the ASN.1 type.
    { name: 'commonName', value: commonName, valueTagClass: Number(forge.asn1.Type.UTF8) },
  ];
}
