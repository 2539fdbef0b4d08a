import { KISA_SEED_CBC } from 'kisa-seed';
import { type Bytes, cipher, rc2, util } from 'node-forge';

export interface BlockCipher {
  keySizeBytes: number;
  /** Decrypts in CBC mode. A wrong key returns an empty string or arbitrary bytes. */
  decryptBytes: (ciphertext: Bytes, key: Bytes, iv: Bytes) => Bytes;
}

export const AES_128 = createForgeCipher('AES-CBC', 16);
export const AES_192 = createForgeCipher('AES-CBC', 24);
export const AES_256 = createForgeCipher('AES-CBC', 32);
export const TRIPLE_DES = createForgeCipher('3DES-CBC', 24);

export const RC2_40: BlockCipher = {
  keySizeBytes: 5,
  decryptBytes(ciphertext, key, iv) {
    const decipher = rc2.createDecryptionCipher(key, 40);
    decipher.start(iv);
    decipher.update(util.createBuffer(ciphertext));
    return decipher.finish() ? decipher.output.getBytes() : '';
  },
};

export const SEED: BlockCipher = {
  keySizeBytes: 16,
  decryptBytes(ciphertext, key, iv) {
    const { raw } = util.binary;
    return raw.encode(
      KISA_SEED_CBC.SEED_CBC_Decrypt(raw.decode(key), raw.decode(iv), raw.decode(ciphertext), 0, ciphertext.length),
    );
  },
};

function createForgeCipher(algorithm: cipher.Algorithm, keySizeBytes: number): BlockCipher {
  return {
    keySizeBytes,
    decryptBytes(ciphertext, key, iv) {
      const decipher = cipher.createDecipher(algorithm, key);
      decipher.start({ iv });
      decipher.update(util.createBuffer(ciphertext));
      return decipher.finish() ? decipher.output.getBytes() : '';
    },
  };
}
