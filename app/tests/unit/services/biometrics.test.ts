import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { createPublicKey, verify } from 'node:crypto';
import { Platform } from 'react-native';
import { biometrics } from '../../../src/services/biometrics';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-local-authentication');
jest.mock('expo-secure-store');

const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;
const { SECRET, BIOMETRIC_WEAK, BIOMETRIC_STRONG } = LocalAuthentication.SecurityLevel;

function verifySignature(text, signature, publicKey) {
  const key = { kty: 'OKP', crv: 'Ed25519', x: Buffer.from(publicKey, 'hex').toString('base64url') };
  return verify(null, Buffer.from(text), createPublicKey({ key, format: 'jwk' }), Buffer.from(signature, 'hex'));
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  const items = new Map();
  jest.mocked(SecureStore.getItemAsync).mockImplementation(async (key) => items.get(key) ?? null);
  jest.mocked(SecureStore.setItemAsync).mockImplementation(async (key, value) => void items.set(key, value));
  jest.mocked(SecureStore.deleteItemAsync).mockImplementation(async (key) => void items.delete(key));
  jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: true });
});

describe('getAvailability', () => {
  it.each([
    ['a phone without a sensor', 'unsupported', 'android', [], false, SECRET],
    ['an iPhone without an enrolled face', 'notEnrolled', 'ios', [FACIAL_RECOGNITION], false, SECRET],
    ['an iPhone in lockout', 'face', 'ios', [FACIAL_RECOGNITION], true, SECRET],
    ['weak Android biometrics', 'notEnrolled', 'android', [FINGERPRINT, FACIAL_RECOGNITION], true, BIOMETRIC_WEAK],
    ['two Android sensors', 'fingerprint', 'android', [FINGERPRINT, FACIAL_RECOGNITION], true, BIOMETRIC_STRONG],
  ])('reports %s as %s', async (_title, expected, platform, types, isEnrolled, level) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(LocalAuthentication.hasHardwareAsync).mockResolvedValue(types.length > 0);
    jest.mocked(LocalAuthentication.supportedAuthenticationTypesAsync).mockResolvedValue(types);
    jest.mocked(LocalAuthentication.isEnrolledAsync).mockResolvedValue(isEnrolled);
    jest.mocked(LocalAuthentication.getEnrolledLevelAsync).mockResolvedValue(level);

    expect(await biometrics.getAvailability()).toBe(expected);
  });
});

describe('createKey', () => {
  it.each(['ios', 'android'])('stores the key behind authentication on %s', async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await biometrics.createKey('Register');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      'ondam.biometricKey',
      expect.stringMatching(/^[0-9a-f]{64}$/),
      expect.objectContaining({ requireAuthentication: true, keychainService: 'ondam.biometrics' }),
    );
  });

  it('offers no passcode fallback on iOS', async () => {
    await biometrics.createKey('Register');

    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Register',
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
  });

  it("shows only the secure store's prompt on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await biometrics.createKey('Register');

    expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall[2].authenticationPrompt).toBe('Register');
    expect(LocalAuthentication.authenticateAsync).not.toHaveBeenCalled();
  });

  it('changes nothing when the iOS prompt is canceled', async () => {
    jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

    expect(await biometrics.createKey('Register')).toBeNull();
    expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled();
    expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
  });

  it('changes nothing when the Android prompt is canceled', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(SecureStore.setItemAsync).mockRejectedValue(new Error('User canceled the authentication. 취소'));

    expect(await biometrics.createKey('Register')).toBeNull();
    expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled();
  });

  it('rejects during a lockout', async () => {
    jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: false, error: 'lockout' });

    await expect(biometrics.createKey('Register')).rejects.toThrow('lockout');
  });
});

describe('signText', () => {
  it('signs UTF-8 text for the public key that createKey returned', async () => {
    const publicKey = await biometrics.createKey('Register');

    const { signature } = await biometrics.signText('온담 challenge', 'Sign in');

    expect(verifySignature('온담 challenge', signature, publicKey)).toBe(true);
  });

  it('reports an erased key as invalidated', async () => {
    await biometrics.createKey('Register');
    await biometrics.eraseKey();

    expect(await biometrics.signText('challenge', 'Sign in')).toEqual({ status: 'invalidated' });
  });

  it.each([
    ['User canceled the operation.', 'canceled'],
    ['Could not Authenticate the user: User canceled the authentication. 취소', 'canceled'],
    ['Could not Authenticate the user: Unknown error (code: 5). 취소', 'canceled'],
    ['Could not Authenticate the user: Lockout. Too many attempts', 'failed'],
  ])('reports the error "%s" as %s', async (message, status) => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error(message));

    expect(await biometrics.signText('challenge', 'Sign in')).toEqual({ status });
  });
});
