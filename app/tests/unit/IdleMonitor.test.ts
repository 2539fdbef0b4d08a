import { createTestDevice } from '../support/testDevice';
import { createStubApi, TOKENS } from '../support/stubApi';
import { startRuntime } from '../support/stubbedRuntime';

const MINUTE_MS = 60_000;

/** A browser profile: its tabs share the storage, and the server never answers. */
function createBrowser() {
  const device = { ...createTestDevice(createStubApi({})), secureStorage: null };
  const requestPaths = [];
  device.network.fetchResponse = (url) => {
    requestPaths.push(new URL(url).pathname);
    return new Promise(() => undefined);
  };
  let lastActivityTime = null;

  return async function openTab() {
    let reportInput;
    const userActivity = {
      watchInput: (onInput) => (reportInput = onInput),
      readLastActivityTime: () => lastActivityTime,
      saveLastActivityTime: (time) => (lastActivityTime = time),
    };
    const runtime = await startRuntime({ ...device, userActivity });
    return { ...runtime, reportInput, requestPaths, isSignedIn: () => runtime.authStore.getState().userId !== null };
  };
}

async function openSignedInTab(openTab = createBrowser()) {
  const tab = await openTab();
  await tab.sessionManager.startSession(TOKENS);
  return tab;
}

function sleepWithoutTimers(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

it('shows no warning before the ninth idle minute ends', async () => {
  const tab = await openSignedInTab();

  jest.advanceTimersByTime(9 * MINUTE_MS - 1000);

  expect(tab.idleStore.getState().warningSeconds).toBeNull();
});

it('counts down the last minute', async () => {
  const tab = await openSignedInTab();

  jest.advanceTimersByTime(9 * MINUTE_MS + 15_000);

  expect(tab.idleStore.getState().warningSeconds).toBe(45);
});

it('signs out after 10 idle minutes without waiting for the server', async () => {
  const tab = await openSignedInTab();

  jest.advanceTimersByTime(10 * MINUTE_MS);

  expect(tab.isSignedIn()).toBe(false);
});

it('marks the cookie for revocation', async () => {
  const tab = await openSignedInTab();

  jest.advanceTimersByTime(10 * MINUTE_MS);

  expect(await tab.credentials.readIsCookieMarked()).toBe(true);
});

it('counts input in another tab', async () => {
  const openTab = createBrowser();
  const idleTab = await openSignedInTab(openTab);
  const activeTab = await openTab();
  jest.advanceTimersByTime(8 * MINUTE_MS);

  activeTab.reportInput();

  jest.advanceTimersByTime(8 * MINUTE_MS);
  expect(idleTab.isSignedIn()).toBe(true);
});

it('keeps the warning open during pointer movement', async () => {
  const tab = await openSignedInTab();
  jest.advanceTimersByTime(9 * MINUTE_MS);

  tab.reportInput();

  expect(tab.idleStore.getState().warningSeconds).toBe(60);
});

it('signs out at the first input after a long sleep', async () => {
  const tab = await openSignedInTab();
  sleepWithoutTimers(60 * MINUTE_MS);

  tab.reportInput();

  expect(tab.isSignedIn()).toBe(false);
});

it('restores no member in a tab that opens after the timeout', async () => {
  const openTab = createBrowser();
  await openSignedInTab(openTab);
  sleepWithoutTimers(10 * MINUTE_MS);

  const reopenedTab = await openTab();

  expect(reopenedTab.authStore.getState()).toMatchObject({ isRestored: true, userId: null });
});

it('restarts the idle time at the next sign-in', async () => {
  const tab = await openSignedInTab();
  jest.advanceTimersByTime(11 * MINUTE_MS);

  await tab.sessionManager.startSession(TOKENS);

  jest.advanceTimersByTime(MINUTE_MS);
  expect(tab.isSignedIn()).toBe(true);
});

it.each([
  [4, 0],
  [9, 1],
  [10, 2],
])('during %i minutes of input sends %i keep-alive requests', async (minuteCount, expectedCount) => {
  const tab = await openSignedInTab();

  for (let minute = 0; minute < minuteCount; minute++) {
    jest.advanceTimersByTime(MINUTE_MS);
    tab.reportInput();
  }

  await jest.advanceTimersByTimeAsync(0);
  expect(tab.requestPaths.filter((path) => path === '/api/me')).toHaveLength(expectedCount);
});

it('sends no keep-alive request without input', async () => {
  const tab = await openSignedInTab();

  await jest.advanceTimersByTimeAsync(9 * MINUTE_MS);

  expect(tab.requestPaths).not.toContain('/api/me');
});

it('never times out a guest', async () => {
  const tab = await createBrowser()();

  jest.advanceTimersByTime(11 * MINUTE_MS);

  expect(tab.idleStore.getState()).toEqual({ warningSeconds: null, hasTimedOut: false });
});
