import { Platform } from 'react-native';

const STORAGE_KEY = 'ondam.devFakes';

type FakeName =
  'phone' | 'fingerprint' | 'face' | 'wifi' | 'permissions' | 'permissions-denied' | 'rooted' | 'outdated';

/** `EXPO_PUBLIC_FAKES`, or in a browser the tab's latest `?fakes=`. */
function readFakeList(): string {
  if (Platform.OS !== 'web') {
    return process.env.EXPO_PUBLIC_FAKES ?? '';
  }
  const queryValue = new URLSearchParams(window.location.search).get('fakes');
  if (queryValue !== null) {
    sessionStorage.setItem(STORAGE_KEY, queryValue);
  }
  return sessionStorage.getItem(STORAGE_KEY) ?? process.env.EXPO_PUBLIC_FAKES ?? '';
}

const requestedFakes = readFakeList().split(',');

export function isFakeRequested(name: FakeName): boolean {
  return requestedFakes.includes(name);
}
