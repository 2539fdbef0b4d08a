import { createHash, generateKeyPairSync, pbkdf2Sync, randomBytes } from 'node:crypto';
import { KISA_SEED_CBC } from 'kisa-seed';
import { asn1, md, pkcs12, pki, rc2, util } from 'node-forge';

export const PASSWORD = 'correct-password-1!';

const encodeBase64 = (node) => util.encode64(asn1.toDer(node).getBytes());
const createPrimitive = (type, bytes) => asn1.create(asn1.Class.UNIVERSAL, type, false, bytes);
const createSequence = (...fields) => asn1.create(asn1.Class.UNIVERSAL, asn1.Type.SEQUENCE, true, fields);
const createOctets = (bytes) => createPrimitive(asn1.Type.OCTETSTRING, Buffer.from(bytes).toString('binary'));
const createOid = (oid) => createPrimitive(asn1.Type.OID, asn1.oidToDer(oid).getBytes());
const createInteger = (value) => createPrimitive(asn1.Type.INTEGER, asn1.integerToDer(value).getBytes());
const createAlgorithm = (oid, parameters) => createSequence(createOid(oid), parameters);
const computeSha1 = (bytes) => createHash('sha1').update(bytes).digest();

export function createIdentity({ commonName = '홍길동()0004012345', keyUsage = 'digitalSignature' } = {}) {
  const keyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const privateKey = pki.privateKeyFromPem(keyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.validity = { notBefore: new Date('2023-03-01T15:00:00Z'), notAfter: new Date('2024-03-01T14:59:59Z') };
  certificate.setSubject([{ name: 'commonName', value: commonName, valueTagClass: asn1.Type.UTF8 }]);
  certificate.setIssuer([{ name: 'commonName', value: 'Test CA' }]);
  certificate.setExtensions([{ name: 'keyUsage', [keyUsage]: true }]);
  certificate.sign(privateKey, md.sha256.create());
  return { keyPair, privateKey, certificate, certificateBase64: encodeBase64(pki.certificateToAsn1(certificate)) };
}

export function createPkcs12Bundle(identity, { password = PASSWORD, otherCertificates = [], ...overrides } = {}) {
  const options = { algorithm: '3des', count: 16, ...overrides };
  // PBES2 takes the password as UTF-8, which node-forge leaves to its caller.
  const encodedPassword = options.algorithm === '3des' ? password : util.encodeUtf8(password);
  const certificates = [...otherCertificates, identity.certificate];
  const pfx = pkcs12.toPkcs12Asn1(identity.privateKey, certificates, encodedPassword, options);
  return { format: 'pkcs12', pkcs12: encodeBase64(pfx) };
}

/** The layout that Windows and older OpenSSL export: the certificate under RC2 and the key under 3DES. */
export function createRc2Pkcs12Bundle(identity) {
  const createContentInfo = (oid, content) =>
    createAlgorithm(oid, asn1.create(asn1.Class.CONTEXT_SPECIFIC, 0, true, [content]));
  const readContent = (contentInfo) => contentInfo.value[1].value[0].value;
  const [version, authenticatedSafe] = asn1.fromDer(util.decode64(createPkcs12Bundle(identity).pkcs12)).value;
  const [certificateSafe, keySafe] = asn1.fromDer(readContent(authenticatedSafe)).value;

  const salt = randomBytes(8);
  const deriveBytes = (purpose, size) =>
    pkcs12.generateKey(PASSWORD, util.createBuffer(salt.toString('binary')), purpose, 16, size);
  const cipher = rc2.createEncryptionCipher(deriveBytes(1, 5), 40);
  cipher.start(deriveBytes(2, 8));
  cipher.update(util.createBuffer(readContent(certificateSafe)));
  cipher.finish();

  const encryptedContentInfo = createSequence(
    createOid(pki.oids.data),
    createAlgorithm('1.2.840.113549.1.12.1.6', createSequence(createOctets(salt), createInteger(16))),
    asn1.create(asn1.Class.CONTEXT_SPECIFIC, 0, false, cipher.output.getBytes()),
  );
  const encryptedData = createSequence(createInteger(0), encryptedContentInfo);
  const safes = createSequence(createContentInfo(pki.oids.encryptedData, encryptedData), keySafe);
  const content = createPrimitive(asn1.Type.OCTETSTRING, asn1.toDer(safes).getBytes());
  return { format: 'pkcs12', pkcs12: encodeBase64(createSequence(version, createContentInfo(pki.oids.data, content))) };
}

export function createNpkiBundle(identity, { oid = '1.2.410.200004.1.15', iterationCount = 16 } = {}) {
  const { algorithm, key, iv } = createSeedParameters(oid, iterationCount);
  const keyInfo = identity.keyPair.privateKey.export({ type: 'pkcs8', format: 'der' });
  const ciphertext = KISA_SEED_CBC.SEED_CBC_Encrypt(key, iv, keyInfo, 0, keyInfo.length);
  const encryptedKey = encodeBase64(createSequence(algorithm, createOctets(ciphertext)));
  return { format: 'npki', certificate: identity.certificateBase64, encryptedKey };
}

function createSeedParameters(oid, iterationCount) {
  const salt = randomBytes(8);
  const parameters = createSequence(createOctets(salt), createInteger(iterationCount));
  if (oid === '1.2.840.113549.1.5.13') {
    const iv = randomBytes(16);
    const derivation = createAlgorithm('1.2.840.113549.1.5.12', parameters);
    const encryption = createAlgorithm('1.2.410.200004.1.4', createOctets(iv));
    const key = pbkdf2Sync(PASSWORD, salt, iterationCount, 16, 'sha1');
    return { algorithm: createAlgorithm(oid, createSequence(derivation, encryption)), key, iv };
  }

  let digest = Buffer.concat([Buffer.from(PASSWORD), salt]);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    digest = computeSha1(digest);
  }
  const iv = oid === '1.2.410.200004.1.4' ? Buffer.from('0123456789012345') : computeSha1(digest.subarray(16));
  return { algorithm: createAlgorithm(oid, parameters), key: digest.subarray(0, 16), iv: iv.subarray(0, 16) };
}
