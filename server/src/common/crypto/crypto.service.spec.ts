import { describe, expect, it } from 'vitest';
import { CryptoService } from './crypto.service.js';

const oldKey = { id: 'old', key: Buffer.alloc(32, 1) };
const newKey = { id: 'new', key: Buffer.alloc(32, 2) };

function createService(...keys) {
  return new CryptoService({ ENCRYPTION_KEYS: keys });
}

describe('CryptoService', () => {
  it('encrypts equal texts differently', () => {
    const service = createService(oldKey);

    expect(service.encryptText('온담')).not.toBe(service.encryptText('온담'));
  });

  it('encrypts with the first key', () => {
    expect(createService(newKey, oldKey).encryptText('온담')).toMatch(/^new:/);
  });

  it('decrypts with an earlier key', () => {
    const encryptedText = createService(oldKey).encryptText('온담');

    expect(createService(newKey, oldKey).decryptText(encryptedText)).toBe('온담');
  });

  it('names a key that is no longer configured', () => {
    const encryptedText = createService(oldKey).encryptText('온담');

    expect(() => createService(newKey).decryptText(encryptedText)).toThrow('no key with id old');
  });

  it('refuses a ciphertext that fails authentication', () => {
    const encryptedText = createService(oldKey).encryptText('온담').replace('old:', 'new:');

    expect(() => createService(newKey).decryptText(encryptedText)).toThrow('unable to authenticate');
  });
});
