import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { createFakeBiometrics } from '../../../dev/src/fakes/createFakeBiometrics';
import { createFakeIntegrity } from '../../../dev/src/fakes/createFakeIntegrity';
import { createFakeNotifications } from '../../../dev/src/fakes/createFakeNotifications';
import { createFakePermissions } from '../../../dev/src/fakes/createFakePermissions';
import { createCertificateBundle } from '../../src/lib/certificates/createCertificateBundle';
import { openCertificateBundle } from '../../src/lib/certificates/openCertificateBundle';
import { createFileServices } from './testFiles';

const IV = Buffer.alloc(16);

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

const crypto = {
  generateUuid: randomUUID,
  hashText: async (text: string) => createHash('sha256').update(text).digest('hex'),
  generateKey: async () => randomBytes(32).toString('base64'),
  async encryptText(plaintext: string, key: string) {
    const cipher = createCipheriv('aes-256-cbc', Buffer.from(key, 'base64'), IV);
    return cipher.update(plaintext, 'utf8', 'base64') + cipher.final('base64');
  },
  async decryptText(encryptedText: string, key: string) {
    const decipher = createDecipheriv('aes-256-cbc', Buffer.from(key, 'base64'), IV);
    return decipher.update(encryptedText, 'base64', 'utf8') + decipher.final('utf8');
  },
};

function createNetwork(fetchResponse) {
  let isConnected = true;
  let reportConnection;
  const network = {
    /** Replace it to intercept requests. */
    fetchResponse,
    fetch: (url, init) =>
      isConnected ? network.fetchResponse(url, init) : Promise.reject(new Error('Network is down')),
    watchConnection(onChange) {
      reportConnection = onChange;
      onChange({ isConnected, isWifi: false });
      return () => (reportConnection = undefined);
    },
    disconnect() {
      isConnected = false;
      reportConnection?.({ isConnected, isWifi: false });
    },
    reconnect() {
      isConnected = true;
      reportConnection?.({ isConnected, isWifi: false });
    },
    connectToWifi: () => reportConnection({ isConnected, isWifi: true }),
  };
  return network;
}

function createCertificateFiles() {
  const certificateFiles = {
    /** What the member chooses in the file picker. */
    pickedFile: Buffer.alloc(0),
    pickBundle: async () => createCertificateBundle([certificateFiles.pickedFile.toString('base64')]),
    openBundle: async (bundle, password) => openCertificateBundle(bundle, password),
  };
  return certificateFiles;
}

function createScreenCapture() {
  const screenCapture = {
    blockCount: 0,
    hideAppSwitcherPreview: jest.fn(),
    blockCapture() {
      screenCapture.blockCount += 1;
      return () => void (screenCapture.blockCount -= 1);
    },
  };
  return screenCapture;
}

/** In-memory device services. Launching the app again with the same device is a cold start. */
export function createTestDevice(fetchResponse = fetch) {
  const vendorId = randomUUID();
  const network = createNetwork(fetchResponse);
  return {
    plainStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    crypto,
    biometrics: createFakeBiometrics(createMemoryStorage(), 'unsupported'),
    integrity: createFakeIntegrity(),
    permissions: createFakePermissions(),
    certificateFiles: createCertificateFiles(),
    screenCapture: createScreenCapture(),
    crashReporter: { start: jest.fn(), recordScreen: jest.fn(), reportError: jest.fn() },
    notifications: createFakeNotifications(),
    linkSharing: { shareLink: jest.fn(async () => 'offered') },
    userActivity: null,
    network,
    ...createFileServices(network),
    haptics: { signalKeyPress: jest.fn(), signalSuccess: jest.fn(), signalError: jest.fn() },
    deviceInfo: {
      platform: Platform.OS,
      getDeviceName: () => 'Test phone',
      appVersion: '1.0.0',
      getLanguageCode: () => 'en',
      getVendorId: async () => vendorId,
    },
  };
}
