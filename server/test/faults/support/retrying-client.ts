import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { setServerUrl } from '../../support/stack.js';
import type { Cluster } from './cluster.js';
import { createRandom } from './random.js';

const PARALLEL_REQUEST_COUNT = 16;
const MAX_ATTEMPT_COUNT = 50;
const RETRY_DELAY_MS = 100;
const REQUEST_TIMEOUT_MS = 15_000;

/** Sends each attempt to a random running process, and repeats it after a network error or a 5xx response. */
export function createRetryingClient({ servers }: Cluster) {
  const limitRequests = pLimit(PARALLEL_REQUEST_COUNT);
  const getRandom = createRandom('routing');
  const retryCountsByCause: Record<string, number> = {};

  /** Resolves to null without a response, which includes the time in which no process is running. */
  async function sendAttempt(createRequest) {
    const runningServers = servers.filter((server) => server.isRunning());
    if (runningServers.length === 0) {
      return null;
    }
    setServerUrl(runningServers[Math.floor(getRandom() * runningServers.length)].url);
    return createRequest()
      .timeout(REQUEST_TIMEOUT_MS)
      .catch(() => null);
  }

  async function sendWithRetries(createRequest) {
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
      const response = await sendAttempt(createRequest);
      if (response && response.status < 500) {
        return response;
      }
      const cause = response?.body.code ?? 'NETWORK_ERROR';
      retryCountsByCause[cause] = (retryCountsByCause[cause] ?? 0) + 1;
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(`No response below 500 in ${MAX_ATTEMPT_COUNT} attempts`);
  }

  return { retryCountsByCause, sendRequest: (createRequest) => limitRequests(sendWithRetries, createRequest) };
}
