import type { CrashReporterService } from './crashReporter';

/** Importing @bugsnag/expo throws in a browser, so the web app sends no crash reports. */
export const crashReporter: CrashReporterService = {
  start: () => {},
  recordScreen: () => {},
  reportError: () => {},
};
