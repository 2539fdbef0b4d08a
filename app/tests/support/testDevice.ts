import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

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
      onChange(isConnected);
      return () => (reportConnection = undefined);
    },
    disconnect() {
      isConnected = false;
      reportConnection?.(false);
    },
    reconnect() {
      isConnected = true;
      reportConnection?.(true);
    },
  };
  return network;
}

/** In-memory device services. Launching the app again with the same device is a cold start. */
export function createTestDevice(fetchResponse = fetch) {
  const vendorId = randomUUID();
  return {
    plainStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    crypto,
    network: createNetwork(fetchResponse),
    haptics: { signalKeyPress: jest.fn(), signalSuccess: jest.fn(), signalError: jest.fn() },
    deviceInfo: {
      platform: Platform.OS,
      deviceName: 'Test phone',
      appVersion: '1.0.0',
      getLanguageCode: () => 'en',
      getVendorId: async () => vendorId,
    },
  };
}
