import type { Runtime } from '@ondam/app/src/runtime/createRuntime';
import { Linking, Platform } from 'react-native';
import { enrollPerson } from './enrollPerson';
import type { FakeServerClient } from './FakeServerClient';

/** Signs in when the app is opened with `?login=<id of a test login>`. */
export function handleTestLoginLinks(runtime: Runtime, fakeServer: FakeServerClient): void {
  async function signInFromUrl(url: string | null): Promise<void> {
    const loginId = url?.match(/[?&]login=(\w+)/)?.[1];
    if (!loginId) {
      return;
    }
    if (Platform.OS === 'web') {
      // Otherwise every reload would sign in again.
      window.history.replaceState(null, '', window.location.pathname);
    }
    const login = (await fakeServer.listTestLogins()).find(({ id }) => id === loginId);
    if (!login) {
      throw new Error(`No test login has id ${loginId}`);
    }

    await runtime.restoration;
    const device = await runtime.credentials.describeDevice();
    const tokens = await enrollPerson(runtime.publicApi, fakeServer, { person: login, pin: login.pin, device });
    await runtime.sessionManager.startSession(tokens);
  }

  void Linking.getInitialURL().then(signInFromUrl);
  Linking.addEventListener('url', ({ url }) => void signInFromUrl(url));
}
