import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';
import type { BiometricAvailability, BiometricsService } from '@ondam/app/src/services/biometrics';
import type { KeyValueStorage } from '@ondam/app/src/services/plainStorage';

const STORAGE_KEY = 'ondam.dev.biometricKey';
const PRIVATE_KEY_SIZE_BYTES = 32;

interface FakeBiometrics extends BiometricsService {
  cancelNextPrompt: () => void;
  /** Invalidates the key, as enrolling another fingerprint or face does. */
  changeBiometrics: () => Promise<void>;
}

/** Hermes has no Web Crypto, and this key protects only development data. */
function generateInsecureKey(): Uint8Array {
  return Uint8Array.from({ length: PRIVATE_KEY_SIZE_BYTES }, () => Math.floor(Math.random() * 256));
}

/** Accepts each prompt without showing it, and creates signatures that the server verifies. */
export function createFakeBiometrics(
  storage: KeyValueStorage,
  availability: BiometricAvailability = 'fingerprint',
): FakeBiometrics {
  let isNextPromptCanceled = false;

  function consumeCancellation(): boolean {
    const isCanceled = isNextPromptCanceled;
    isNextPromptCanceled = false;
    return isCanceled;
  }

  return {
    getAvailability: () => Promise.resolve(availability),

    async createKey() {
      if (consumeCancellation()) {
        return null;
      }
      const privateKey = generateInsecureKey();
      await storage.setItem(STORAGE_KEY, bytesToHex(privateKey));
      return bytesToHex(ed25519.getPublicKey(privateKey));
    },

    async signText(text) {
      const privateKey = await storage.getItem(STORAGE_KEY);
      if (privateKey === null) {
        return { status: 'invalidated' };
      }
      if (consumeCancellation()) {
        return { status: 'canceled' };
      }
      const signature = ed25519.sign(new TextEncoder().encode(text), hexToBytes(privateKey));
      return { status: 'signed', signature: bytesToHex(signature) };
    },

    eraseKey: () => storage.removeItem(STORAGE_KEY),

    cancelNextPrompt() {
      isNextPromptCanceled = true;
    },

    changeBiometrics: () => storage.removeItem(STORAGE_KEY),
  };
}
