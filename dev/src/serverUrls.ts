import { getApiUrl } from '@ondam/app/src/runtime/apiUrl';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

// A phone cannot reach localhost, so the servers are addressed on the host that served the bundle.
const hostname =
  Platform.OS === 'web' ? window.location.hostname : (Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost');

// `npm run dev` sets both ports. The export for screenshots has neither, and the API serves it.
const apiPort = process.env.EXPO_PUBLIC_API_PORT;
const fakeServerPort = process.env.EXPO_PUBLIC_FAKE_SERVER_PORT;

export const API_URL = apiPort ? `http://${hostname}:${apiPort}/api` : getApiUrl();
export const FAKE_SERVER_URL = fakeServerPort ? `http://${hostname}:${fakeServerPort}` : null;
export const WEB_URL = Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;
