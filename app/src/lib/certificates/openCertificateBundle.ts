import { type Bytes, md, type pki, util } from 'node-forge';
import { ApiError } from '../apiError';
import { parseDer } from './asn1Nodes';
import type { CertificateBundle, OpenedCertificate } from './certificateTypes';
import { decryptPrivateKey } from './passwordDecryption';
import { type BundleContents, decryptPkcs12 } from './pkcs12';
import { allowsSigning, matchesPrivateKey, parseRsaCertificate, summarizeCertificate } from './x509';

interface SigningPair {
  der: Bytes;
  certificate: pki.Certificate;
  privateKey: pki.rsa.PrivateKey;
}

/** Blocks the JavaScript thread, as does `signText`. An expired certificate opens like any other. */
export function openCertificateBundle(bundle: CertificateBundle, password: string): OpenedCertificate {
  const { der, certificate, privateKey } = selectSigningPair(decryptBundle(bundle, password));
  return {
    ...summarizeCertificate(certificate),
    certificate: util.encode64(der),
    fingerprint: md.sha256.create().update(der).digest().toHex(),
    signText: (text) => util.encode64(privateKey.sign(md.sha256.create().update(text, 'utf8'))),
  };
}

function decryptBundle(bundle: CertificateBundle, password: string): BundleContents {
  if (bundle.format === 'pkcs12') {
    return decryptPkcs12(util.decode64(bundle.pkcs12), password);
  }
  return {
    certificateDers: [util.decode64(bundle.certificate)],
    privateKeys: [decryptPrivateKey(parseDer(util.decode64(bundle.encryptedKey)), password)],
  };
}

/** A PKCS#12 file may also hold the issuer's chain and the member's encryption certificate, in any order. */
function selectSigningPair({ certificateDers, privateKeys }: BundleContents): SigningPair {
  for (const der of certificateDers) {
    const certificate = parseRsaCertificate(der);
    const privateKey = certificate && privateKeys.find((key) => matchesPrivateKey(certificate, key));
    if (privateKey && allowsSigning(certificate)) {
      return { der, certificate, privateKey };
    }
  }
  throw new ApiError('CERTIFICATE_PAIR_INCOMPLETE', 'No signing certificate in the bundle matches a private key');
}
