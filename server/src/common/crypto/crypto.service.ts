import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { CONFIG, type Config } from '../../config/config.js';

const ALGORITHM = 'aes-256-gcm';
const IV_SIZE_BYTES = 12;
const AUTH_TAG_SIZE_BYTES = 16;

@Injectable()
export class CryptoService {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  /** Returns `<key id>:<base64 of IV, ciphertext and tag>`, using the first configured key. */
  encryptText(plaintext: string): string {
    const [{ id, key }] = this.config.ENCRYPTION_KEYS;
    const iv = randomBytes(IV_SIZE_BYTES);
    const cipher = createCipheriv(ALGORITHM, key, iv);
    const payload = Buffer.concat([iv, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()]);
    return `${id}:${payload.toString('base64')}`;
  }

  decryptText(encryptedText: string): string {
    const [keyId, encodedPayload = ''] = encryptedText.split(':');
    const encryptionKey = this.config.ENCRYPTION_KEYS.find(({ id }) => id === keyId);
    if (!encryptionKey) {
      throw new Error(`ENCRYPTION_KEYS has no key with id ${keyId}`);
    }

    const payload = Buffer.from(encodedPayload, 'base64');
    const decipher = createDecipheriv(ALGORITHM, encryptionKey.key, payload.subarray(0, IV_SIZE_BYTES));
    decipher.setAuthTag(payload.subarray(-AUTH_TAG_SIZE_BYTES));
    const ciphertext = payload.subarray(IV_SIZE_BYTES, -AUTH_TAG_SIZE_BYTES);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
  }

  /** A keyed hash, for values whose range is small enough to enumerate (phone numbers, codes). */
  computeHmac(value: string): string {
    return createHmac('sha256', this.config.HMAC_SECRET).update(value).digest('base64url');
  }
}
