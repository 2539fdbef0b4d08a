import { crypto } from '../../../src/services/crypto';

// expo-crypto's own Web Crypto implementation stands in for its native module.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'));

it('decrypts Korean text that it encrypted', async () => {
  const key = await crypto.generateKey();
  const encryptedText = await crypto.encryptText('온담 종신보험', key);

  expect(await crypto.decryptText(encryptedText, key)).toBe('온담 종신보험');
});

it('refuses to decrypt with another key', async () => {
  const encryptedText = await crypto.encryptText('온담 종신보험', await crypto.generateKey());

  await expect(crypto.decryptText(encryptedText, await crypto.generateKey())).rejects.toMatchObject({
    name: 'OperationError',
  });
});

it('ignores the padding that Android 9 leaves after the plaintext', async () => {
  const key = await crypto.generateKey();
  const encryptedText = await crypto.encryptText('{}', key);
  const nativeModule = jest.requireMock('expo-crypto/build/aes/ExpoCryptoAES').default;
  jest.spyOn(nativeModule, 'decryptAsync').mockResolvedValueOnce(new TextEncoder().encode('{}'.padEnd(18, '\0')));

  expect(await crypto.decryptText(encryptedText, key)).toBe('{}');
});
