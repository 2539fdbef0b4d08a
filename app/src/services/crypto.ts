import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';

/** The 12-byte IV at the start of the combined form. */
const IV_BASE64_LENGTH = 16;

export interface CryptoService {
  generateUuid: () => string;
  hashText: (text: string) => Promise<string>;
  /** Returns an AES-256 key in base64. */
  generateKey: () => Promise<string>;
  encryptText: (plaintext: string, key: string) => Promise<string>;
  decryptText: (encryptedText: string, key: string) => Promise<string>;
}

export const crypto: CryptoService = {
  generateUuid: randomUUID,

  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),

  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encryptText(plaintext, key) {
    const sealedData = await aesEncryptAsync(
      new TextEncoder().encode(plaintext),
      await AESEncryptionKey.import(key, 'base64'),
    );
    return sealedData.combined('base64');
  },

  async decryptText(encryptedText, key) {
    // Split here, because on Android AESSealedData.fromCombined accepts no base64 string.
    const sealedData = AESSealedData.fromParts(
      encryptedText.slice(0, IV_BASE64_LENGTH),
      encryptedText.slice(IV_BASE64_LENGTH),
    );
    const bytes = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'base64'));
    // Android 9 and earlier return a buffer that is longer than the plaintext.
    const plaintextSize = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
    return new TextDecoder().decode(bytes.slice(0, plaintextSize));
  },
};
