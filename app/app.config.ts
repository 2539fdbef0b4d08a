import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'kr.ondam.app';

/** `assetsDirectory` is relative to the Expo project that uses this configuration. */
export function createAppConfig(assetsDirectory: string): ExpoConfig {
  return {
    name: 'Ondam',
    slug: 'ondam',
    scheme: 'ondam',
    version: '0.1.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    locales: {
      en: { ios: { CFBundleDisplayName: 'Ondam' }, android: { app_name: 'Ondam' } },
      ko: { ios: { CFBundleDisplayName: '온담' }, android: { app_name: '온담' } },
    },
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
    android: {
      package: APPLICATION_ID,
      // A backup would restore encrypted data without its keystore key.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: '#2C67B4',
      },
    },
    web: { favicon: `${assetsDirectory}/favicon.png`, lang: 'ko', name: '온담' },
    plugins: [
      'expo-secure-store',
      ['expo-localization', { supportedLocales: ['ko', 'en'] }],
      [
        'expo-splash-screen',
        {
          image: `${assetsDirectory}/splash-icon.png`,
          imageWidth: 112,
          backgroundColor: '#F6F8F9',
          dark: { backgroundColor: '#0F1722' },
        },
      ],
    ],
  };
}

export default createAppConfig('./assets');
