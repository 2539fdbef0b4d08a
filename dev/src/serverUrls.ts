import Constants from 'expo-constants';
import { Platform } from 'react-native';

// A phone cannot reach localhost, so the servers are addressed on the host that served the bundle.
const hostname =
  Platform.OS === 'web' ? window.location.hostname : (Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost');

export const API_URL = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}/api`;
export const FAKE_SERVER_URL = `http://${hostname}:${process.env.EXPO_PUBLIC_FAKE_SERVER_PORT}`;
