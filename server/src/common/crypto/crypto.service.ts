import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { CONFIG, type Config } from '../../config/config.js';

const ALGORITHM = 'aes-256-gcm';
const IV_SIZE_BYTES = 12;
const AUTH_TAG_SIZE_BYTES = 16;

interface EncryptedBytes {
  keyId: string;
  /** The IV, the ciphertext and the authentication tag. */
  payload: Buffer;
}

@Injectable()
export class CryptoService {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  get currentKeyId(): string {
    return this.config.ENCRYPTION_KEYS[0].id;
  }

  /** Uses the first configured key. */
  encryptBytes(plaintext: Buffer): EncryptedBytes {
    const [{ id: keyId, key }] = this.config.ENCRYPTION_KEYS;
    const iv = randomBytes(IV_SIZE_BYTES);
    const cipher = createCipheriv(ALGORITHM, key, iv);
    return { keyId, payload: Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]) };
  }

  decryptBytes({ keyId, payload }: EncryptedBytes): Buffer {
    const encryptionKey = this.config.ENCRYPTION_KEYS.find(({ id }) => id === keyId);
    if (!encryptionKey) {
      throw new Error(`ENCRYPTION_KEYS has no key with id ${keyId}`);
    }

    const decipher = createDecipheriv(ALGORITHM, encryptionKey.key, payload.subarray(0, IV_SIZE_BYTES));
    decipher.setAuthTag(payload.subarray(-AUTH_TAG_SIZE_BYTES));
    const ciphertext = payload.subarray(IV_SIZE_BYTES, -AUTH_TAG_SIZE_BYTES);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  }

  /** Returns `<key id>:<payload in base64>`. */
  encryptText(plaintext: string): string {
    const { keyId, payload } = this.encryptBytes(Buffer.from(plaintext));
    return `${keyId}:${payload.toString('base64')}`;
  }

  decryptText(encryptedText: string): string {
    const [keyId = '', encodedPayload = ''] = encryptedText.split(':');
    return this.decryptBytes({ keyId, payload: Buffer.from(encodedPayload, 'base64') }).toString();
  }

  /** A keyed hash, so that a stored hash cannot confirm a guessed phone number, code or file. */
  computeHmac(value: string | Buffer): string {
    return createHmac('sha256', this.config.HMAC_SECRET).update(value).digest('base64url');
  }
}
