// Runs the API, the fake server and a temporary database for the acceptance and browser tests.
// Sends their addresses to the parent process, and cleans up when that process disconnects.
import { once } from 'node:events';
import { runEntryPoint } from '../../src/common/errors/startup-error.js';
import { startTestStack } from './start-test-stack.js';

await runEntryPoint(async () => {
  const disconnection = once(process, 'disconnect');
  const { WEB_APP_DIRECTORY, CONSOLE_DIRECTORY } = process.env;
  const stack = await startTestStack({ WEB_APP_DIRECTORY, CONSOLE_DIRECTORY });
  process.send?.({ TEST_SERVER_URL: stack.serverUrl, TEST_FAKE_SERVER_URL: stack.fakeServerUrl });
  await disconnection;
  await stack.stopStack();
});
