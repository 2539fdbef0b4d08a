import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import Constants from 'expo-constants';
import { modelName, osName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export interface DeviceInfoService {
  platform: 'ios' | 'android' | 'web';
  appVersion: string;
  getDeviceName: () => string;
  getLanguageCode: () => string | null;
  /** The id that the operating system gives this app; null in browsers. */
  getVendorId: () => Promise<string | null>;
}

export const deviceInfo: DeviceInfoService = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  appVersion: Constants.expoConfig?.version ?? '',
  getDeviceName: () => modelName ?? osName ?? Platform.OS,
  getLanguageCode: () => getLocales()[0].languageCode,
  getVendorId: async () => (Platform.OS === 'android' ? getAndroidId() : getIosIdForVendorAsync()),
};
