import { type DeviceServices, deviceServices } from '@ondam/app/src/services/deviceServices';
import { Platform } from 'react-native';
import { createFakeBiometrics } from './fakes/createFakeBiometrics';
import { createFakeIntegrity } from './fakes/createFakeIntegrity';
import { createFakeNotifications } from './fakes/createFakeNotifications';
import { createFakePermissions } from './fakes/createFakePermissions';
import { isFakeRequested } from './requestedFakes';

/** The real device services, with stand-ins where development needs them or a developer asks for them. */
export function createDevServices(): DeviceServices {
  const services = { ...deviceServices };
  const { plainStorage, network, crypto } = deviceServices;

  // A debug build has an unknown signature, and emulators count as rooted.
  services.integrity = createFakeIntegrity({ isRooted: isFakeRequested('rooted') });

  // Browsers withhold Web Crypto from a page served over plain HTTP at a LAN address.
  if (Platform.OS === 'web' && !window.isSecureContext) {
    services.crypto = {
      ...crypto,
      generateUuid: () =>
        'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16)),
      hashText: (text) => Promise.resolve(text),
    };
  }
  if (isFakeRequested('phone')) {
    services.secureStorage = plainStorage;
    services.deviceInfo = { ...services.deviceInfo, platform: 'android', getDeviceName: () => 'Galaxy S26' };
    services.userActivity = null;
    services.notifications = createFakeNotifications(isFakeRequested('permissions-denied') ? 'denied' : 'granted');
  }
  if (isFakeRequested('outdated')) {
    services.deviceInfo = { ...services.deviceInfo, appVersion: '0.0.0' };
  }
  if (isFakeRequested('fingerprint') || isFakeRequested('face')) {
    services.biometrics = createFakeBiometrics(plainStorage, isFakeRequested('face') ? 'face' : 'fingerprint');
  }
  if (isFakeRequested('permissions') || isFakeRequested('permissions-denied')) {
    const answer = isFakeRequested('permissions') ? 'granted' : 'denied';
    services.permissions = createFakePermissions(
      { phone: 'undetermined', storage: 'undetermined', camera: 'undetermined' },
      answer,
    );
  }
  if (isFakeRequested('wifi')) {
    services.network = {
      ...network,
      watchConnection: (onChange) =>
        network.watchConnection(({ isConnected }) => onChange({ isConnected, isWifi: isConnected })),
    };
  }
  return services;
}
