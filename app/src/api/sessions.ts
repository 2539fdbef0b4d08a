import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import type { SignInMethod, Tokens } from './types';

interface SessionApi {
  /** Starts the session and remembers `method` for the next sign-in. */
  completeSignIn: (tokens: Tokens, method: SignInMethod) => Promise<void>;
  signInWithPin: (pin: string) => Promise<void>;
}

export function useSessionApi(): SessionApi {
  const { publicApi, credentials, sessionManager, preferencesStore } = useRuntime();

  async function completeSignIn(tokens: Tokens, method: SignInMethod): Promise<void> {
    // A new device token means a new member or a reset PIN, and an earlier biometric key serves neither.
    void preferencesStore.setState({
      lastSignInMethod: method,
      ...(tokens.hasNewDeviceToken && { isBiometricsEnabled: false }),
    });
    await sessionManager.startSession(tokens);
  }

  return {
    completeSignIn,
    async signInWithPin(pin) {
      const body = { ...(await credentials.readSignInContext()), pin };
      await completeSignIn(await readData(publicApi.POST('/auth/pin', { body })), 'pin');
    },
  };
}
