import type { ScreenCaptureService } from './screenCapture';

/** A web page cannot block screen capture. */
export const screenCapture: ScreenCaptureService = {
  blockCapture: () => () => {},
  hideAppSwitcherPreview: () => {},
};
