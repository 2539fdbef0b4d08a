import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'kr.ondam.app';
const FACE_ID_USAGE = {
  en: 'Ondam uses Face ID to sign you in and confirm transactions.',
  ko: '로그인과 거래 확인에 Face ID를 사용합니다.',
};
const CAMERA_USAGE = {
  en: 'Ondam uses the camera to photograph claim documents, your ID and your profile photo.',
  ko: '보험금 청구 서류, 신분증, 프로필 사진을 촬영할 때 카메라를 사용합니다.',
};
const PHOTOS_USAGE = {
  en: 'Ondam attaches the photos that you choose to a claim, an application or your profile.',
  ko: '직접 고른 사진을 보험금 청구, 가입 신청, 프로필에 사용합니다.',
};

/** expo-notifications adds it, but every notification is local, and a team without the capability could not sign. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** `assetsDirectory` is relative to the Expo project that uses this configuration. */
export function createAppConfig(assetsDirectory: string): ExpoConfig {
  return removePushEntitlement({
    name: 'Ondam',
    slug: 'ondam',
    scheme: 'ondam',
    version: '0.1.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    locales: {
      en: {
        ios: {
          CFBundleDisplayName: 'Ondam',
          NSFaceIDUsageDescription: FACE_ID_USAGE.en,
          NSCameraUsageDescription: CAMERA_USAGE.en,
          NSPhotoLibraryUsageDescription: PHOTOS_USAGE.en,
        },
        android: { app_name: 'Ondam' },
      },
      ko: {
        ios: {
          CFBundleDisplayName: '온담',
          NSFaceIDUsageDescription: FACE_ID_USAGE.ko,
          NSCameraUsageDescription: CAMERA_USAGE.ko,
          NSPhotoLibraryUsageDescription: PHOTOS_USAGE.ko,
        },
        android: { app_name: '온담' },
      },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      // expo-device's jailbreak check asks whether an app handles this scheme.
      infoPlist: { LSApplicationQueriesSchemes: ['cydia'] },
    },
    android: {
      package: APPLICATION_ID,
      // A backup would restore encrypted data without its keystore key.
      allowBackup: false,
      // Expo declares READ_EXTERNAL_STORAGE up to Android 12, and modules/device-security declares READ_PHONE_STATE.
      permissions: ['android.permission.READ_PHONE_NUMBERS'],
      // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture registers a callback that needs it at launch.
      // So must WRITE_EXTERNAL_STORAGE: below Android 10, expo-image-picker opens the camera only with it.
      blockedPermissions: ['android.permission.READ_MEDIA_IMAGES', 'android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: '#2C67B4',
      },
    },
    web: { favicon: `${assetsDirectory}/favicon.png`, lang: 'ko', name: '온담' },
    plugins: [
      ['expo-secure-store', { faceIDPermission: FACE_ID_USAGE.en }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE.en }],
      [
        'expo-image-picker',
        { cameraPermission: CAMERA_USAGE.en, photosPermission: PHOTOS_USAGE.en, microphonePermission: false },
      ],
      ['expo-notifications', { icon: `${assetsDirectory}/notification-icon.png`, color: '#2C67B4' }],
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
  });
}

export default createAppConfig('./assets');
