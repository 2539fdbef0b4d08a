import { getCameraPermissionsAsync, type PermissionResponse, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PermissionStatus } from './permissions';

export function getCameraStatus(): Promise<PermissionStatus> {
  return readStatus(getCameraPermissionsAsync);
}

export function requestCameraPermission(): Promise<PermissionStatus> {
  return readStatus(requestCameraPermissionsAsync);
}

async function readStatus(getResponse: () => Promise<PermissionResponse>): Promise<PermissionStatus> {
  // A browser takes photos through a file input, which needs no permission.
  return Platform.OS === 'web' ? 'notApplicable' : (await getResponse()).status;
}
