import { CertificateStorage } from '../../../src/runtime/CertificateStorage';
import { createTestDevice } from '../../support/testDevice';

function createStorage() {
  const { secureStorage } = createTestDevice();
  return { secureStorage, storage: new CertificateStorage(secureStorage) };
}

function createStoredCertificate(fingerprint, bundleLength = 6000) {
  return {
    holderName: '홍길동',
    issuerName: 'Test CA',
    expiresAt: '2028-01-01T00:00:00.000Z',
    fingerprint,
    bundle: { format: 'pkcs12', pkcs12: fingerprint.repeat(bundleLength) },
  };
}

it('reads a saved certificate after a restart', async () => {
  const { secureStorage, storage } = createStorage();

  await storage.saveCertificate(createStoredCertificate('1'));

  expect(await new CertificateStorage(secureStorage).readCertificate()).toEqual(createStoredCertificate('1'));
});

it('keeps every stored value under 2 KB', async () => {
  const { secureStorage, storage } = createStorage();

  await storage.saveCertificate({ ...createStoredCertificate('1', 32_000), holderName: '홍'.repeat(1000) });

  const sizes = [...secureStorage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBe(1800);
});

it('leaves nothing of a replaced certificate', async () => {
  const { secureStorage, storage } = createStorage();
  await storage.saveCertificate(createStoredCertificate('1'));

  await storage.saveCertificate(createStoredCertificate('2', 100));

  expect([...secureStorage.values.values()].join('')).not.toContain('111');
});

it.each([0, 1, 2, 3, 4])('keeps the previous certificate when a save fails after %i writes', async (writeLimit) => {
  const { secureStorage, storage } = createStorage();
  await storage.saveCertificate(createStoredCertificate('1'));
  const { setItem } = secureStorage;
  let writeCount = 0;
  secureStorage.setItem = (key, value) =>
    writeCount++ < writeLimit ? setItem(key, value) : Promise.reject(new Error('Write failed'));

  await expect(storage.saveCertificate(createStoredCertificate('2'))).rejects.toThrow('Write failed');

  expect(await storage.readCertificate()).toEqual(createStoredCertificate('1'));
});

it('keeps the later of two concurrent saves', async () => {
  const { storage } = createStorage();

  await Promise.all([
    storage.saveCertificate(createStoredCertificate('1')),
    storage.saveCertificate(createStoredCertificate('2', 100)),
  ]);

  expect(await storage.readCertificate()).toEqual(createStoredCertificate('2', 100));
});

it('erases every stored value', async () => {
  const { secureStorage, storage } = createStorage();
  await storage.saveCertificate(createStoredCertificate('1'));

  await storage.eraseCertificate();

  expect(secureStorage.values.size).toBe(0);
});

it('reports no certificate when the secure store throws', async () => {
  const { secureStorage, storage } = createStorage();
  await storage.saveCertificate(createStoredCertificate('1'));
  secureStorage.getItem = () => Promise.reject(new Error('Read failed'));

  expect(await storage.readCertificate()).toBeNull();
});

it('stores nothing without a secure store', async () => {
  const storage = new CertificateStorage(null);

  await storage.saveCertificate(createStoredCertificate('1'));

  expect(await storage.readCertificate()).toBeNull();
});
