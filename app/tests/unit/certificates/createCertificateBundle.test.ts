import { createCertificateBundle } from '../../../src/lib/certificates/createCertificateBundle';
import { createIdentity, createNpkiBundle, createPkcs12Bundle } from './certificateFixtures';

const identity = createIdentity();
const { certificate, encryptedKey } = createNpkiBundle(identity);

it.each([true, false])('recognizes a PKCS#12 file when useMac is %s', (useMac) => {
  const { pkcs12 } = createPkcs12Bundle(identity, { useMac });

  expect(createCertificateBundle([pkcs12])).toEqual({ format: 'pkcs12', pkcs12 });
});

it('finds a certificate and its key among other files', () => {
  const bundle = createCertificateBundle([encryptedKey, btoa('plain text'), certificate]);

  expect(bundle).toEqual({ format: 'npki', certificate, encryptedKey });
});

it.each([
  ['a certificate alone', 'CERTIFICATE_PAIR_INCOMPLETE', [certificate]],
  ['a key alone', 'CERTIFICATE_PAIR_INCOMPLETE', [encryptedKey]],
  ['two keys', 'CERTIFICATE_PAIR_INCOMPLETE', [certificate, encryptedKey, encryptedKey]],
  ['a text file', 'NOT_A_CERTIFICATE', [btoa('plain text')]],
  ['an empty file', 'NOT_A_CERTIFICATE', ['']],
])('refuses %s with %s', (_selection, code, files) => {
  expect(() => createCertificateBundle(files)).toThrow(expect.objectContaining({ code }));
});
