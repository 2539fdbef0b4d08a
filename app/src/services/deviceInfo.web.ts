import Constants from 'expo-constants';
import { modelName, osName } from 'expo-device';
import type { DeviceInfoService } from './deviceInfo';

export const deviceInfo: DeviceInfoService = {
  platform: 'web',
  appVersion: Constants.expoConfig?.version ?? '',
  getDeviceName: () => modelName ?? osName ?? 'web',
  // expo-localization would also load the locale's number and calendar data, which delays the launch.
  getLanguageCode: () => navigator.language.split('-')[0] ?? null,
  getVendorId: () => Promise.resolve(null),
};
