import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';
import { permissions } from '../../../src/services/permissions';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));

function mockAndroid({ apiLevel = 34, isGranted = false, answer = 'granted' } = {}) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);
}

beforeEach(() => AsyncStorage.clear());

it.each(['phone', 'storage'])('reports %s as not applicable on iOS', async (name) => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await permissions.getStatus(name)).toBe('notApplicable');
});

it('reports storage as not applicable on Android 13', async () => {
  mockAndroid({ apiLevel: 33 });

  expect(await permissions.requestPermission('storage')).toBe('notApplicable');
});

it.each([
  ['phone', 25, 'android.permission.READ_PHONE_STATE'],
  ['phone', 26, 'android.permission.READ_PHONE_NUMBERS'],
  ['storage', 32, 'android.permission.READ_EXTERNAL_STORAGE'],
])('requests %s at API level %i as %s', async (name, apiLevel, expected) => {
  mockAndroid({ apiLevel });

  expect(await permissions.requestPermission(name)).toBe('granted');
  expect(PermissionsAndroid.request).toHaveBeenLastCalledWith(expected);
});

it('is undetermined before the first request', async () => {
  mockAndroid();

  expect(await permissions.getStatus('phone')).toBe('undetermined');
});

it.each(['denied', 'never_ask_again'])('is denied after the answer %s', async (answer) => {
  mockAndroid({ answer });

  await permissions.requestPermission('phone');

  expect(await permissions.getStatus('phone')).toBe('denied');
});

it('is granted once a denied permission is allowed in the system settings', async () => {
  mockAndroid({ answer: 'denied' });
  await permissions.requestPermission('phone');

  mockAndroid({ isGranted: true });

  expect(await permissions.getStatus('phone')).toBe('granted');
});

it("reports the system's answer to the camera request", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ status: 'denied' });

  expect(await permissions.requestPermission('camera')).toBe('denied');
});

it('reports the camera as not applicable in a browser', async () => {
  jest.replaceProperty(Platform, 'OS', 'web');

  expect(await permissions.getStatus('camera')).toBe('notApplicable');
});
