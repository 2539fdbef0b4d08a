import { asn1, type Bytes, md, pkcs5, pkcs12, util } from 'node-forge';
import { ApiError } from '../apiError';
import { type OptionalNode, readBytes, readChildren, readIdentifiedValue } from './asn1Nodes';

/** Derivation blocks the JavaScript thread. Korean issuers and OpenSSL use 2,048 iterations or fewer. */
const MAX_ITERATION_COUNT = 50_000;

const PBKDF2_OID = '1.2.840.113549.1.5.12';
const DIGESTS_BY_HMAC_OID: Record<string, md.Algorithm> = {
  '1.2.840.113549.2.7': 'sha1',
  '1.2.840.113549.2.9': 'sha256',
  '1.2.840.113549.2.10': 'sha384',
  '1.2.840.113549.2.11': 'sha512',
};

const PKCS12_KEY_PURPOSE = 1;
const PKCS12_IV_PURPOSE = 2;
const PKCS12_IV_SIZE_BYTES = 8;
const SEED_BLOCK_SIZE_BYTES = 16;

export interface KeyAndIv {
  key: Bytes;
  iv: Bytes;
}

/** PBKDF1-SHA1 yields 20 bytes: KISA takes 16 as the key and hashes the other 4 into the IV. */
export function deriveKisaKey(parameters: OptionalNode, password: string): KeyAndIv {
  const { salt, iterationCount } = readSaltAndIterationCount(parameters);
  let derivedBytes = util.encodeUtf8(password) + salt;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    derivedBytes = computeSha1(derivedBytes);
  }
  return {
    key: derivedBytes.slice(0, SEED_BLOCK_SIZE_BYTES),
    iv: computeSha1(derivedBytes.slice(SEED_BLOCK_SIZE_BYTES)).slice(0, SEED_BLOCK_SIZE_BYTES),
  };
}

/** RFC 7292 appendix B, which takes the password as UTF-16. */
export function derivePkcs12Key(parameters: OptionalNode, password: string, keySizeBytes: number): KeyAndIv {
  const { salt, iterationCount } = readSaltAndIterationCount(parameters);
  const deriveBytes = (purpose: number, sizeBytes: number): Bytes =>
    pkcs12.generateKey(password, util.createBuffer(salt), purpose, iterationCount, sizeBytes).getBytes();
  return {
    key: deriveBytes(PKCS12_KEY_PURPOSE, keySizeBytes),
    iv: deriveBytes(PKCS12_IV_PURPOSE, PKCS12_IV_SIZE_BYTES),
  };
}

/** RFC 8018 section 5.2, with the password as UTF-8. */
export function derivePbkdf2Key(algorithm: OptionalNode, password: string, keySizeBytes: number): Bytes {
  const { oid, value: parameters } = readIdentifiedValue(algorithm);
  if (oid !== PBKDF2_OID) {
    throw new ApiError('CERTIFICATE_UNSUPPORTED', `Key derivation function ${oid} is not supported`);
  }
  const { salt, iterationCount } = readSaltAndIterationCount(parameters);
  return pkcs5.pbkdf2(util.encodeUtf8(password), salt, iterationCount, keySizeBytes, readPbkdf2Digest(parameters));
}

function readPbkdf2Digest(parameters: OptionalNode): md.Algorithm {
  // Found by type, because an optional keyLength precedes it.
  const hmacAlgorithm = readChildren(parameters).find((node) => node.type === asn1.Type.SEQUENCE);
  if (!hmacAlgorithm) {
    return 'sha1';
  }
  const { oid } = readIdentifiedValue(hmacAlgorithm);
  const digest = DIGESTS_BY_HMAC_OID[oid];
  if (!digest) {
    throw new ApiError('CERTIFICATE_UNSUPPORTED', `PBKDF2 pseudorandom function ${oid} is not supported`);
  }
  return digest;
}

function readSaltAndIterationCount(parameters: OptionalNode): { salt: Bytes; iterationCount: number } {
  const [saltNode, iterationCountNode] = readChildren(parameters);
  const iterationCount = Number.parseInt(util.bytesToHex(readBytes(iterationCountNode)), 16);
  const isInRange = iterationCount >= 1 && iterationCount <= MAX_ITERATION_COUNT;
  if (!isInRange) {
    const message = `iterationCount ${iterationCount} is outside 1 to ${MAX_ITERATION_COUNT}`;
    throw new ApiError('CERTIFICATE_UNSUPPORTED', message);
  }
  return { salt: readBytes(saltNode), iterationCount };
}

function computeSha1(bytes: Bytes): Bytes {
  return md.sha1.create().update(bytes).digest().getBytes();
}
