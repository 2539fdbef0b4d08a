import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';
import { getRandomValues } from 'expo-crypto';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

export type BiometricKind = 'fingerprint' | 'face';
export type BiometricAvailability = BiometricKind | 'notEnrolled' | 'unsupported';

/** `invalidated`: the device's biometrics changed or the key is gone. `failed`: a lockout or another error. */
type SigningResult = { status: 'signed'; signature: string } | { status: 'canceled' | 'invalidated' | 'failed' };

export interface BiometricsService {
  getAvailability: () => Promise<BiometricAvailability>;
  /**
   * Replaces the Ed25519 key and returns its raw public key in hex. A canceled prompt returns null and changes
   * nothing. Rejects on a lockout or another error.
   */
  createKey: (promptMessage: string) => Promise<string | null>;
  /** Signs the UTF-8 bytes of `text`. The signature is in hex. Never rejects. */
  signText: (text: string, promptMessage: string) => Promise<SigningResult>;
  eraseKey: () => Promise<void>;
}

const STORAGE_KEY = 'ondam.biometricKey';
const PRIVATE_KEY_SIZE_BYTES = 32;
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  // On Android, a biometric change erases every authenticated item of a keychainService.
  keychainService: 'ondam.biometrics',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};
const CANCELLATION_CODES: LocalAuthentication.LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

/** expo-secure-store has one error code for cancellation and lockout. Code 5 is Android's ERROR_CANCELED. */
function isCancellationError(error: unknown): boolean {
  return error instanceof Error && /User canceled|\(code: 5\)/.test(error.message);
}

async function hasStrongEnrollment(): Promise<boolean> {
  // All iOS biometrics are strong, and its enrolled level drops during a lockout.
  if (Platform.OS === 'ios') {
    return LocalAuthentication.isEnrolledAsync();
  }
  return (await LocalAuthentication.getEnrolledLevelAsync()) === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
}

/** Returns false if the prompt was canceled. The keychain adds an item without a prompt of its own. */
async function storeKeyOnIos(privateKey: string, promptMessage: string): Promise<boolean> {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage,
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
  if (!result.success) {
    if (CANCELLATION_CODES.includes(result.error)) {
      return false;
    }
    throw new Error(`Biometric authentication failed with error ${result.error}`);
  }
  // Updating an existing item would prompt again and keep its old access control.
  await SecureStore.deleteItemAsync(STORAGE_KEY, STORE_OPTIONS);
  await SecureStore.setItemAsync(STORAGE_KEY, privateKey, STORE_OPTIONS);
  return true;
}

/** Returns false if the prompt was canceled. The write itself prompts for strong biometrics, without a fallback. */
async function storeKeyOnAndroid(privateKey: string, promptMessage: string): Promise<boolean> {
  try {
    await SecureStore.setItemAsync(STORAGE_KEY, privateKey, { ...STORE_OPTIONS, authenticationPrompt: promptMessage });
    return true;
  } catch (error) {
    if (isCancellationError(error)) {
      return false;
    }
    throw error;
  }
}

export const biometrics: BiometricsService = {
  async getAvailability() {
    if (!(await LocalAuthentication.hasHardwareAsync())) {
      return 'unsupported';
    }
    if (!(await hasStrongEnrollment())) {
      return 'notEnrolled';
    }
    // Where an Android phone has both sensors, its face recognition is rarely strong.
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  async createKey(promptMessage) {
    const privateKey = getRandomValues(new Uint8Array(PRIVATE_KEY_SIZE_BYTES));
    const storeKey = Platform.OS === 'ios' ? storeKeyOnIos : storeKeyOnAndroid;
    const isStored = await storeKey(bytesToHex(privateKey), promptMessage);
    return isStored ? bytesToHex(ed25519.getPublicKey(privateKey)) : null;
  },

  async signText(text, promptMessage) {
    try {
      const privateKey = await SecureStore.getItemAsync(STORAGE_KEY, {
        ...STORE_OPTIONS,
        authenticationPrompt: promptMessage,
      });
      if (privateKey === null) {
        return { status: 'invalidated' };
      }
      const signature = ed25519.sign(new TextEncoder().encode(text), hexToBytes(privateKey));
      return { status: 'signed', signature: bytesToHex(signature) };
    } catch (error) {
      return { status: isCancellationError(error) ? 'canceled' : 'failed' };
    }
  },

  eraseKey: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORE_OPTIONS),
};
