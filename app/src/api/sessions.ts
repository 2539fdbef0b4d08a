import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';

interface SessionApi {
  signInWithPin: (pin: string) => Promise<void>;
  signOut: () => Promise<void>;
}

export function useSessionApi(): SessionApi {
  const { publicApi, memberApi, credentials, sessionManager } = useRuntime();
  return {
    async signInWithPin(pin) {
      const body = { deviceToken: await credentials.readDeviceToken(), pin };
      await sessionManager.startSession(await readData(publicApi.POST('/auth/pin', { body })));
    },
    async signOut() {
      // Offline, the tokens are still erased here and the server's session expires unused.
      await memberApi.POST('/auth/sign-out').catch(() => undefined);
      await sessionManager.endSession();
    },
  };
}
