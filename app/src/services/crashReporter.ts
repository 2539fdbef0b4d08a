import type { Client } from '@bugsnag/expo';

export interface CrashReporterService {
  /** Starts reporting unhandled errors, if EXPO_PUBLIC_BUGSNAG_API_KEY was set at build time. Never throws. */
  start: () => void;
  /** `routeName` is the navigator's name for the screen, not its URL. */
  recordScreen: (routeName: string) => void;
  reportError: (error: unknown) => void;
}

let client: Client | null = null;

export const crashReporter: CrashReporterService = {
  start() {
    const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
    if (!apiKey) {
      return;
    }
    try {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate Bugsnag at every launch.
      const { startBugsnag } = require<typeof import('./bugsnag/startBugsnag')>('./bugsnag/startBugsnag');
      client = startBugsnag(apiKey);
    } catch (error) {
      // Bugsnag reads the secure store as it starts, and a failure there must not stop the launch.
      console.warn('Bugsnag failed to start', error);
    }
  },

  recordScreen: (routeName) => client?.leaveBreadcrumb(routeName, {}, 'navigation'),

  reportError: (error) => client?.notify(error instanceof Error ? error : new Error('A non-Error value was thrown')),
};
