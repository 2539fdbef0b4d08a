import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { deviceSecurityModule } from '../../modules/device-security';

export interface ScreenCaptureService {
  /** Blocks screenshots and recordings. Returns the function that releases this block; blocks may overlap. */
  blockCapture: () => () => void;
  /** Call once at launch. Screens without a block can still be captured. */
  hideAppSwitcherPreview: () => void;
}

const ANDROID_13_API_LEVEL = 33;
const MAX_BLUR_INTENSITY = 1;
const APP_SWITCHER_KEY = 'app-switcher';

let nextBlockId = 0;

export const screenCapture: ScreenCaptureService = {
  blockCapture() {
    // expo-screen-capture allows capture again once every key is released.
    const key = `block-${nextBlockId++}`;
    void preventScreenCaptureAsync(key);
    return () => {
      // Deferred, so that the window stays protected when the same commit takes the next block.
      setTimeout(() => void allowScreenCaptureAsync(key), 0);
    };
  },

  hideAppSwitcherPreview() {
    if (Platform.OS !== 'android') {
      void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    } else if (deviceSecurityModule && Platform.Version >= ANDROID_13_API_LEVEL) {
      void deviceSecurityModule.disableRecentsScreenshot();
    } else {
      // Only a capture block hides the preview here. The window loses focus before the app enters the background.
      AppState.addEventListener('blur', () => void preventScreenCaptureAsync(APP_SWITCHER_KEY));
      AppState.addEventListener('focus', () => void allowScreenCaptureAsync(APP_SWITCHER_KEY));
    }
  },
};
