import { getRandomValues } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { certificateFiles } from '../../../src/services/certificateFiles';
import { createIdentity, createNpkiBundle, PASSWORD } from './certificateFixtures';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
// Jest's CommonJS runtime cannot execute import().
jest.mock('../../../src/services/importCertificateParser', () => ({
  importCertificateParser: async () => require('../../../src/lib/certificates/certificateParser'),
}));

const bundle = createNpkiBundle(createIdentity());
const cryptoDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');

afterEach(() => Object.defineProperty(globalThis, 'crypto', cryptoDescriptor));

function stubPicker(...contents) {
  const copies = contents.map((content) => ({
    size: Buffer.byteLength(content, 'base64'),
    exists: true,
    base64: jest.fn().mockResolvedValue(content),
    delete: jest.fn(),
  }));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: copies.map((_copy, index) => ({ uri: `${index}` })) });
  File.mockImplementation((uri) => copies[uri]);
  return copies;
}

it('returns the bundle of the picked files', async () => {
  stubPicker(bundle.certificate, bundle.encryptedKey);

  expect(await certificateFiles.pickBundle()).toEqual(bundle);
});

it('returns null when the picker is canceled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await certificateFiles.pickBundle()).toBeNull();
});

it('refuses an oversized file without reading it', async () => {
  const [copy] = stubPicker(Buffer.alloc(24_001).toString('base64'));

  await expect(certificateFiles.pickBundle()).rejects.toMatchObject({ code: 'NOT_A_CERTIFICATE' });
  expect(copy.base64).not.toHaveBeenCalled();
});

it("deletes the picker's copy even when reading fails", async () => {
  const [copy] = stubPicker(bundle.encryptedKey);
  copy.base64.mockRejectedValue(new Error('Read failed'));

  await expect(certificateFiles.pickBundle()).rejects.toThrow('Read failed');
  expect(copy.delete).toHaveBeenCalledTimes(1);
});

it('opens a bundle with its password', async () => {
  expect(await certificateFiles.openBundle(bundle, PASSWORD)).toMatchObject({ holderName: '홍길동' });
});

it('installs the native random source where Web Crypto is missing', async () => {
  delete globalThis.crypto;

  await certificateFiles.openBundle(bundle, PASSWORD);

  expect(globalThis.crypto.getRandomValues).toBe(getRandomValues);
});
