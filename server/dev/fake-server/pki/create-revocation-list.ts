import { createPrivateKey, subtle } from 'node:crypto';
import { Integer } from 'asn1js';
import { CertificateRevocationList, type Extension, Extensions, RevokedCertificate, Time } from 'pkijs';
import { parseCertificate } from '../../../src/common/crypto/x509.js';
import type { CertifiedKey } from './create-certificate.js';

const CRL_VERSION_2 = 1;

interface RevocationListOptions {
  serialNumbersHex: string[];
  thisUpdate: Date;
  nextUpdate: Date;
  extensions?: Extension[];
}

/** Returns a CRL in DER, signed by `issuer`. */
export async function createRevocationList(issuer: CertifiedKey, options: RevocationListOptions): Promise<Buffer> {
  const thisUpdate = new Time({ value: options.thisUpdate });
  const list = new CertificateRevocationList({
    version: CRL_VERSION_2,
    issuer: parseCertificate(issuer.certificatePem).fields.subject,
    thisUpdate,
    nextUpdate: new Time({ value: options.nextUpdate }),
    revokedCertificates: options.serialNumbersHex.map(
      (serialNumberHex) =>
        new RevokedCertificate({
          userCertificate: Integer.fromBigInt(`0x${serialNumberHex}`),
          revocationDate: thisUpdate,
        }),
    ),
    ...(options.extensions && { crlExtensions: new Extensions({ extensions: options.extensions }) }),
  });

  const keyDer = createPrivateKey(issuer.privateKeyPem).export({ type: 'pkcs8', format: 'der' });
  const key = await subtle.importKey('pkcs8', keyDer, { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' }, false, ['sign']);
  await list.sign(key, 'SHA-256');
  return Buffer.from(list.toString('base64'), 'base64');
}
