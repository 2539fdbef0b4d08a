import { asn1, pki } from 'node-forge';
import { ApiError } from '../apiError';
import { type OptionalNode, readBytes, readChildren, readIdentifiedValue } from './asn1Nodes';
import { AES_128, AES_192, AES_256, type BlockCipher, RC2_40, SEED, TRIPLE_DES } from './blockCiphers';
import { deriveKisaKey, derivePbkdf2Key, derivePkcs12Key, type KeyAndIv } from './keyDerivation';

const SEED_WITH_DERIVED_IV_OID = '1.2.410.200004.1.15';
const SEED_CBC_OID = '1.2.410.200004.1.4';
const PKCS12_TRIPLE_DES_OID = '1.2.840.113549.1.12.1.3';
const PKCS12_RC2_40_OID = '1.2.840.113549.1.12.1.6';
const PBES2_OID = '1.2.840.113549.1.5.13';

const KISA_FIXED_IV = '0123456789012345';

const PBES2_CIPHERS_BY_OID: Record<string, BlockCipher> = {
  [SEED_CBC_OID]: SEED,
  '1.2.840.113549.3.7': TRIPLE_DES,
  '2.16.840.1.101.3.4.1.2': AES_128,
  '2.16.840.1.101.3.4.1.22': AES_192,
  '2.16.840.1.101.3.4.1.42': AES_256,
};

interface CipherParameters extends KeyAndIv {
  cipher: BlockCipher;
}

interface EncryptedValue {
  algorithm: OptionalNode;
  ciphertext: OptionalNode;
}

/** Opens a PKCS#8 EncryptedPrivateKeyInfo. */
export function decryptPrivateKey(encryptedKeyInfo: OptionalNode, password: string): pki.rsa.PrivateKey {
  const [algorithm, ciphertext] = readChildren(encryptedKeyInfo);
  const keyInfo = decryptAsn1({ algorithm, ciphertext }, password);
  try {
    return pki.privateKeyFromAsn1(keyInfo);
  } catch {
    throw new ApiError('CERTIFICATE_UNSUPPORTED', 'The private key is not an RSA key');
  }
}

export function decryptAsn1({ algorithm, ciphertext }: EncryptedValue, password: string): asn1.Asn1 {
  const encryptedBytes = readBytes(ciphertext);
  const { cipher, key, iv } = deriveCipherParameters(algorithm, password);
  try {
    return asn1.fromDer(cipher.decryptBytes(encryptedBytes, key, iv));
  } catch {
    // CBC is unauthenticated, so a wrong password shows only as plaintext that does not parse.
    throw new ApiError('CERTIFICATE_PASSWORD_INCORRECT', 'The decrypted content is not ASN.1');
  }
}

function deriveCipherParameters(algorithm: OptionalNode, password: string): CipherParameters {
  const { oid, value: parameters } = readIdentifiedValue(algorithm);
  switch (oid) {
    case SEED_WITH_DERIVED_IV_OID:
      return { cipher: SEED, ...deriveKisaKey(parameters, password) };
    case SEED_CBC_OID:
      return { cipher: SEED, key: deriveKisaKey(parameters, password).key, iv: KISA_FIXED_IV };
    case PKCS12_TRIPLE_DES_OID:
      return { cipher: TRIPLE_DES, ...derivePkcs12Key(parameters, password, TRIPLE_DES.keySizeBytes) };
    case PKCS12_RC2_40_OID:
      return { cipher: RC2_40, ...derivePkcs12Key(parameters, password, RC2_40.keySizeBytes) };
    case PBES2_OID:
      return derivePbes2Parameters(parameters, password);
    default:
      throw new ApiError('CERTIFICATE_UNSUPPORTED', `Encryption scheme ${oid} is not supported`);
  }
}

function derivePbes2Parameters(parameters: OptionalNode, password: string): CipherParameters {
  const [derivationAlgorithm, cipherAlgorithm] = readChildren(parameters);
  const { oid, value: iv } = readIdentifiedValue(cipherAlgorithm);
  const cipher = PBES2_CIPHERS_BY_OID[oid];
  if (!cipher) {
    throw new ApiError('CERTIFICATE_UNSUPPORTED', `PBES2 cipher ${oid} is not supported`);
  }
  return { cipher, key: derivePbkdf2Key(derivationAlgorithm, password, cipher.keySizeBytes), iv: readBytes(iv) };
}
