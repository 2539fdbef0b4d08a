import type { Breadcrumb, Event, Stackframe } from '@bugsnag/expo';
import { version as notifierVersion } from '@bugsnag/expo/package.json';

export const PAYLOAD_VERSION = '4';

const NOTIFIER = { name: 'Bugsnag Expo', version: notifierVersion, url: 'https://github.com/bugsnag/bugsnag-expo' };
const ERROR_CLASS_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const ERROR_CODE_PATTERN = /^[A-Z_]+$/;
const ROUTE_NAME_PATTERN = /^[A-Z][A-Za-z]*$/;
const FUNCTION_NAME_PATTERN = /^[A-Za-z_$.]+$/;
const BUNDLE_NAMES = ['index.android.bundle', 'main.jsbundle'];

/** The code of an ApiError or of an Expo module's error, which is sent in place of the message. */
function getErrorCode(error: unknown): string {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? code : '';
}

function buildStacktrace({ stacktrace, errorMessage }: Event['errors'][number]): Stackframe[] {
  return stacktrace.flatMap(({ file = '', method = '', lineNumber, columnNumber }) => {
    const bundleName = BUNDLE_NAMES.find((name) => file.endsWith(name));
    // A stack starts with the message, and Bugsnag parses any line of it that resembles a frame.
    if (!bundleName || errorMessage.includes(`${bundleName}:${lineNumber}:${columnNumber}`)) {
      return [];
    }
    return {
      file: bundleName,
      method: FUNCTION_NAME_PATTERN.test(method) ? method : 'unknown',
      lineNumber,
      columnNumber,
    };
  });
}

function buildBreadcrumb({ message, timestamp }: Breadcrumb): { type: string; name: string; timestamp: Date } {
  return { type: 'navigation', name: ROUTE_NAME_PATTERN.test(message) ? message : 'Unknown', timestamp };
}

function pickFields(source: Record<string, unknown>, fieldNames: string[]): Record<string, unknown> {
  return Object.fromEntries(fieldNames.map((name) => [name, source[name]]));
}

/** The body for Bugsnag's Error Reporting API. Only the fields listed here leave the device, and none is free text. */
export function buildPayload(event: Event, apiKey: string): object {
  const { app, device, severity, unhandled } = event;
  const breadcrumbs = event.breadcrumbs.filter(({ type }) => type === 'navigation').map(buildBreadcrumb);
  // The first error is the thrown one, and the others are its causes.
  const exceptions = event.errors.map((error, index) => ({
    type: error.type,
    errorClass: ERROR_CLASS_PATTERN.test(error.errorClass) ? error.errorClass : 'Error',
    message: index === 0 ? getErrorCode(event.originalError) : '',
    stacktrace: buildStacktrace(error),
  }));

  return {
    apiKey,
    notifier: NOTIFIER,
    events: [
      {
        payloadVersion: PAYLOAD_VERSION,
        exceptions,
        severity,
        unhandled,
        severityReason: { type: unhandled ? 'unhandledException' : 'handledException' },
        context: breadcrumbs.at(-1)?.name,
        breadcrumbs,
        app: pickFields(app, ['type', 'version', 'versionCode', 'bundleVersion', 'releaseStage', 'inForeground']),
        device: pickFields(device, ['manufacturer', 'model', 'osName', 'osVersion', 'runtimeVersions']),
      },
    ],
  };
}
