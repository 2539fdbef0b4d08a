import nativeModule from 'expo-screen-capture/build/ExpoScreenCapture';
import { AppState, Platform } from 'react-native';
import { deviceSecurityModule } from '../../../modules/device-security';
import { screenCapture } from '../../../src/services/screenCapture';

// Only the native module is mocked, because the service relies on the library's tracking of keys.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: jest.fn(),
  allowScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
}));
jest.mock('../../../modules/device-security', () => ({
  deviceSecurityModule: { disableRecentsScreenshot: jest.fn() },
}));
jest.useFakeTimers();

const releaseFunctions = [];

function takeBlock() {
  const releaseBlock = screenCapture.blockCapture();
  releaseFunctions.push(releaseBlock);
  return releaseBlock;
}

function mockAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function emitAppStateEvent(eventName) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.calls.find(([name]) => name === eventName);
  listener();
}

afterEach(() => {
  releaseFunctions.splice(0).forEach((releaseBlock) => releaseBlock());
  jest.runAllTimers();
  jest.clearAllMocks();
});

it('blocks capture', () => {
  takeBlock();

  expect(nativeModule.preventScreenCapture).toHaveBeenCalledTimes(1);
});

it('allows capture after the last block is released', () => {
  const releaseBlock = takeBlock();

  releaseBlock();
  jest.runAllTimers();

  expect(nativeModule.allowScreenCapture).toHaveBeenCalledTimes(1);
});

it('keeps blocking while an overlapping block remains', () => {
  const releaseFirstBlock = takeBlock();
  takeBlock();

  releaseFirstBlock();
  jest.runAllTimers();

  expect(nativeModule.allowScreenCapture).not.toHaveBeenCalled();
});

it('keeps blocking when a block is released just before the next is taken', () => {
  const releaseFirstBlock = takeBlock();

  releaseFirstBlock();
  takeBlock();
  jest.runAllTimers();

  expect(nativeModule.allowScreenCapture).not.toHaveBeenCalled();
});

it('blurs the iOS app switcher preview at full intensity', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  screenCapture.hideAppSwitcherPreview();

  expect(nativeModule.enableAppSwitcherProtection).toHaveBeenCalledWith(1);
});

it('disables the recents screenshot on Android 13', () => {
  mockAndroid(33);

  screenCapture.hideAppSwitcherPreview();

  expect(deviceSecurityModule.disableRecentsScreenshot).toHaveBeenCalledTimes(1);
});

it('blocks capture on Android 12 only while the window has no focus', () => {
  mockAndroid(32);
  screenCapture.hideAppSwitcherPreview();

  emitAppStateEvent('blur');
  expect(nativeModule.preventScreenCapture).toHaveBeenCalledTimes(1);

  emitAppStateEvent('focus');
  expect(nativeModule.allowScreenCapture).toHaveBeenCalledTimes(1);
});

it("keeps a screen's block when the window regains focus on Android 12", () => {
  mockAndroid(32);
  screenCapture.hideAppSwitcherPreview();
  takeBlock();

  emitAppStateEvent('blur');
  emitAppStateEvent('focus');

  expect(nativeModule.allowScreenCapture).not.toHaveBeenCalled();
});
