import { Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';
import { getCameraStatus, requestCameraPermission } from './cameraPermission';
import { plainStorage } from './plainStorage';

export type CertificatePermissionName = 'phone' | 'storage';
export type PermissionName = CertificatePermissionName | 'camera';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined' | 'notApplicable';

export interface PermissionsService {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Opens this app's page in the system settings. Does nothing in browsers. */
  openSettings: () => Promise<void>;
}

const ANDROID_8_API_LEVEL = 26;
const ANDROID_13_API_LEVEL = 33;

/** Null where the operating system has no such permission. */
function getAndroidPermission(name: CertificatePermissionName): Permission | null {
  if (Platform.OS !== 'android') {
    return null;
  }
  if (name === 'storage') {
    return Platform.Version < ANDROID_13_API_LEVEL ? 'android.permission.READ_EXTERNAL_STORAGE' : null;
  }
  return Platform.Version < ANDROID_8_API_LEVEL
    ? 'android.permission.READ_PHONE_STATE'
    : 'android.permission.READ_PHONE_NUMBERS';
}

function getDenialKey(name: PermissionName): string {
  return `ondam.permissionDenied.${name}`;
}

export const permissions: PermissionsService = {
  async getStatus(name) {
    if (name === 'camera') {
      return getCameraStatus();
    }
    const permission = getAndroidPermission(name);
    if (!permission) {
      return 'notApplicable';
    }
    if (await PermissionsAndroid.check(permission)) {
      return 'granted';
    }
    // Android's check is false both before the first request and after a denial.
    return (await plainStorage.getItem(getDenialKey(name))) ? 'denied' : 'undetermined';
  },

  async requestPermission(name) {
    if (name === 'camera') {
      return requestCameraPermission();
    }
    const permission = getAndroidPermission(name);
    if (!permission) {
      return 'notApplicable';
    }
    if ((await PermissionsAndroid.request(permission)) === 'granted') {
      // Android revokes the permissions of an unused app, which may then request them again.
      await plainStorage.removeItem(getDenialKey(name));
      return 'granted';
    }
    await plainStorage.setItem(getDenialKey(name), 'true');
    return 'denied';
  },

  async openSettings() {
    if (Platform.OS !== 'web') {
      await Linking.openSettings();
    }
  },
};
