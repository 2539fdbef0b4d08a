import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';

interface SessionApi {
  signInWithPin: (pin: string) => Promise<void>;
  signOut: () => Promise<void>;
}

export function useSessionApi(): SessionApi {
  const { publicApi, credentials, sessionManager } = useRuntime();
  return {
    async signInWithPin(pin) {
      const body = { deviceToken: await credentials.readDeviceToken(), pin };
      await sessionManager.startSession(await readData(publicApi.POST('/auth/pin', { body })));
    },
    signOut: () => sessionManager.signOut(),
  };
}
