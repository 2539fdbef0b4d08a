import { Platform } from 'react-native';

/** The API's base URL, set at build time. The web app defaults to the server that serves it. */
export function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return process.env.EXPO_PUBLIC_API_URL;
  }
  if (Platform.OS === 'web') {
    return `${window.location.origin}/api`;
  }
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}
