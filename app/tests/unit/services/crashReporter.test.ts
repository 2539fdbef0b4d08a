jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('@bugsnag/delivery-expo/queue');

const NOTIFY_URL = 'https://bugsnag.invalid';
const SENSITIVE_TEXT = '김민지 Minji PIN 135790 amount 1,500,000';
const SENSITIVE_PATTERN = /김민지|Minji|135790|1,?500,?000/;

let crashReporter;
let handleUncaughtError;

function createError(message, properties = {}) {
  const stack = `TypeError: ${message}\n    at submitPayment (address at index.android.bundle:1:4821)`;
  return Object.assign(new TypeError(message), { stack }, properties);
}

/** Resolves when Bugsnag passes the error on to React Native's handler. */
function throwFatalError(error) {
  return new Promise((resolve) => {
    handleUncaughtError.mockImplementation(resolve);
    ErrorUtils.getGlobalHandler()(error, true);
  });
}

function getSentBody() {
  return jest.mocked(fetch).mock.lastCall[1].body;
}

function getSentEvent() {
  return JSON.parse(getSentBody()).events[0];
}

// Bugsnag starts once per module registry.
beforeEach(() => {
  jest.resetModules();
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = 'a'.repeat(32);
  process.env.EXPO_PUBLIC_BUGSNAG_NOTIFY_URL = NOTIFY_URL;
  globalThis.fetch = jest.fn().mockResolvedValue({ ok: true });
  handleUncaughtError = jest.fn();
  ErrorUtils.setGlobalHandler(handleUncaughtError);
  ({ crashReporter } = require('../../../src/services/crashReporter'));
});

it('does not start without an API key', () => {
  delete process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;

  crashReporter.start();

  expect(require('@bugsnag/expo').isStarted()).toBe(false);
});

it('sends an unhandled error with its class, frames and screen names', async () => {
  crashReporter.start();
  crashReporter.recordScreen('Home');
  crashReporter.recordScreen('PaymentConfirm');

  await throwFatalError(createError('undefined is not a function'));

  expect(jest.mocked(fetch).mock.calls.map(([url]) => url)).toEqual([NOTIFY_URL]);
  expect(getSentEvent()).toMatchObject({
    unhandled: true,
    context: 'PaymentConfirm',
    breadcrumbs: [{ name: 'Home' }, { name: 'PaymentConfirm' }],
    exceptions: [
      {
        errorClass: 'TypeError',
        stacktrace: [{ file: 'index.android.bundle', method: 'submitPayment', lineNumber: 1, columnNumber: 4821 }],
      },
    ],
  });
});

it("sends a reported error's code in place of its message", () => {
  crashReporter.start();

  crashReporter.reportError(createError(SENSITIVE_TEXT, { code: 'AMOUNT_EXCEEDS_BALANCE' }));

  expect(getSentEvent()).toMatchObject({ unhandled: false, exceptions: [{ message: 'AMOUNT_EXCEEDS_BALANCE' }] });
});

it.each([
  ['the message', createError(SENSITIVE_TEXT)],
  ['a message line that resembles a frame', createError('failed\n    at Minji (main.jsbundle:135790:1500000)')],
  ['a stack without frames', createError('failed', { stack: SENSITIVE_TEXT })],
  ['the name and code', createError('failed', { name: SENSITIVE_TEXT, code: SENSITIVE_TEXT })],
  ['the cause', createError('failed', { cause: createError(SENSITIVE_TEXT) })],
  ['a thrown object', { member: SENSITIVE_TEXT }],
  ['a thrown string', SENSITIVE_TEXT],
])('sends no name, PIN or amount from the route or from %s', async (_title, error) => {
  crashReporter.start();
  crashReporter.recordScreen('PaymentConfirm?name=김민지&pin=135790&amountKrw=1500000');

  await throwFatalError(error);

  expect(fetch).toHaveBeenCalledTimes(1);
  expect(getSentBody()).not.toMatch(SENSITIVE_PATTERN);
});

it('drops an undelivered event instead of queuing it on disk', async () => {
  jest.mocked(fetch).mockRejectedValue(new Error('Network request failed'));
  crashReporter.start();

  await throwFatalError(createError('failed'));

  expect(fetch).toHaveBeenCalledTimes(1);
  expect(require('@bugsnag/delivery-expo/queue').prototype.enqueue).not.toHaveBeenCalled();
});

it("turns off NetInfo's reachability requests", () => {
  crashReporter.start();

  const [configuration] = require('@react-native-community/netinfo').configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('only warns when the secure store throws at launch', () => {
  const error = new Error('Keystore is unavailable');
  require('expo-secure-store').getItem.mockImplementation(() => {
    throw error;
  });
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  crashReporter.start();

  expect(console.warn).toHaveBeenCalledWith('Bugsnag failed to start', error);
});
