import { type Bytes, pki } from 'node-forge';
import { ApiError } from '../apiError';
import {
  type OptionalNode,
  parseDer,
  readBytes,
  readChildren,
  readIdentifiedValue,
  unwrapExplicitTag,
} from './asn1Nodes';
import { decryptAsn1, decryptPrivateKey } from './passwordDecryption';

/** Each encrypted value costs a key derivation. An export holds a signing key and at most one encryption key. */
const MAX_ENCRYPTED_VALUE_COUNT = 4;

export interface BundleContents {
  certificateDers: Bytes[];
  privateKeys: pki.rsa.PrivateKey[];
}

/**
 * Reads a PFX (RFC 7292). node-forge's reader fails on AES with a non-ASCII password, and tells a wrong password from
 * an unsupported scheme only by message text. The MAC is not checked: the server verifies certificate and signature.
 */
export function decryptPkcs12(der: Bytes, password: string): BundleContents {
  const bags = readSafeBags(der, password);
  const encryptedKeys = selectEncryptedValues(bags, pki.oids.pkcs8ShroudedKeyBag);
  if (selectValues(bags, pki.oids.keyBag).length > 0) {
    throw new ApiError('CERTIFICATE_UNSUPPORTED', 'The PKCS#12 file holds a private key that is not encrypted');
  }
  return {
    certificateDers: selectValues(selectValues(bags, pki.oids.certBag), pki.oids.x509Certificate).map(readBytes),
    privateKeys: encryptedKeys.map((encryptedKey) => decryptPrivateKey(encryptedKey, password)),
  };
}

function readSafeBags(der: Bytes, password: string): OptionalNode[] {
  const [, authenticatedSafe] = readChildren(parseDer(der));
  const [content] = selectValues([authenticatedSafe], pki.oids.data);
  const contentInfos = readChildren(parseDer(readBytes(content)));

  const plainSafes = selectValues(contentInfos, pki.oids.data).map((data) => parseDer(readBytes(data)));
  const decryptedSafes = selectEncryptedValues(contentInfos, pki.oids.encryptedData).map((encryptedData) => {
    const [, encryptedContentInfo] = readChildren(encryptedData);
    const [, algorithm, ciphertext] = readChildren(encryptedContentInfo);
    return decryptAsn1({ algorithm, ciphertext }, password);
  });
  return [...plainSafes, ...decryptedSafes].flatMap(readChildren);
}

function selectValues(nodes: OptionalNode[], expectedOid: string | undefined): OptionalNode[] {
  return nodes
    .map(readIdentifiedValue)
    .filter(({ oid }) => oid === expectedOid)
    .map(({ value }) => unwrapExplicitTag(value));
}

function selectEncryptedValues(nodes: OptionalNode[], expectedOid: string | undefined): OptionalNode[] {
  const values = selectValues(nodes, expectedOid);
  if (values.length > MAX_ENCRYPTED_VALUE_COUNT) {
    const message = `Encrypted value count ${values.length} exceeds ${MAX_ENCRYPTED_VALUE_COUNT}`;
    throw new ApiError('CERTIFICATE_UNSUPPORTED', message);
  }
  return values;
}
