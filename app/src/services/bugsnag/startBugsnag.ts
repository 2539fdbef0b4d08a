import Bugsnag, { type Client, type Event } from '@bugsnag/expo';
import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { buildPayload, PAYLOAD_VERSION } from './buildPayload';

const NOTIFY_URL = process.env.EXPO_PUBLIC_BUGSNAG_NOTIFY_URL || 'https://notify.bugsnag.com';
/** Short, because a fatal error closes the app only after its report is sent or dropped. */
const DELIVERY_TIMEOUT_MS = 3_000;

/** Never rejects: after a failed onError callback, Bugsnag would deliver the unfiltered event. */
async function sendEvent(event: Event, apiKey: string): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DELIVERY_TIMEOUT_MS);
  try {
    await fetch(NOTIFY_URL, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Bugsnag-Api-Key': apiKey,
        'Bugsnag-Payload-Version': PAYLOAD_VERSION,
        'Bugsnag-Sent-At': new Date().toISOString(),
      },
      body: JSON.stringify(buildPayload(event, apiKey)),
      signal: controller.signal,
    });
  } catch {
    // An undelivered event is dropped.
  } finally {
    clearTimeout(timer);
  }
}

export function startBugsnag(apiKey: string): Client {
  // Bugsnag subscribes to NetInfo, which by default polls a Google host.
  configureNetInfo({ reachabilityShouldRun: () => false });

  return Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    async onError(event) {
      await sendEvent(event, apiKey);
      // Cancels Bugsnag's own delivery, which sends the whole event and queues it on disk after a failure.
      return false;
    },
  });
}
