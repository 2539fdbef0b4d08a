import { type DeviceServices, deviceServices } from '@ondam/app/src/services/deviceServices';
import { Platform } from 'react-native';

// Browsers withhold Web Crypto from a page served over plain HTTP at a LAN address.
const lacksWebCrypto = Platform.OS === 'web' && !window.isSecureContext;

const insecureCrypto: DeviceServices['crypto'] = {
  ...deviceServices.crypto,
  generateUuid: () => `${Date.now()}-${Math.random()}`,
  hashText: (text) => Promise.resolve(text),
};

/** The real device services, with stand-ins where development needs them. */
export const devServices: DeviceServices = {
  ...deviceServices,
  crypto: lacksWebCrypto ? insecureCrypto : deviceServices.crypto,
};
