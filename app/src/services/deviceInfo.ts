import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import Constants from 'expo-constants';
import { modelName, osName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export interface DeviceInfoService {
  platform: 'ios' | 'android' | 'web';
  deviceName: string;
  appVersion: string;
  getLanguageCode: () => string | null;
  /** The id that the operating system gives this app; null in browsers. */
  getVendorId: () => Promise<string | null>;
}

export const deviceInfo: DeviceInfoService = {
  platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' }),
  deviceName: modelName ?? osName ?? Platform.OS,
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCode: () => getLocales()[0].languageCode,

  async getVendorId() {
    if (Platform.OS === 'android') {
      return getAndroidId();
    }
    return Platform.OS === 'ios' ? getIosIdForVendorAsync() : null;
  },
};
