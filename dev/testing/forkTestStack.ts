import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

/**
 * Starts the API, the fake server and a temporary database in a child process, and publishes their addresses in
 * `process.env` for the test workers. Resolves with the function that stops them.
 */
export async function forkTestStack(settings: Record<string, string> = {}): Promise<() => Promise<void>> {
  const child = fork('dist-dev/dev/test-stack/main.js', {
    cwd: resolve(__dirname, '../../server'),
    env: { ...process.env, ...settings },
    execArgv: [],
  });
  const exit = once(child, 'exit');
  const addresses = await new Promise((resolveAddresses, reject) => {
    child.once('message', resolveAddresses);
    child.once('exit', (exitCode) => reject(new Error(`The test stack exited with code ${exitCode}`)));
  });
  Object.assign(process.env, addresses);

  return async () => {
    child.disconnect();
    await exit;
  };
}
