import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import type { Environment } from '../src/config/config.js';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  url: string;
  processId: number;
  isRunning: () => boolean;
  /** Resolves when the process has exited. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Runs the built `dist/main.js` on a free loopback port, and resolves when it is ready. */
export async function startServerProcess(
  environment: Environment,
  logOutput: 'ignore' | 'inherit' = 'ignore',
): Promise<ServerProcess> {
  const port = await findFreePort();
  const child = spawn(process.execPath, ['dist/main.js'], {
    env: { ...environment, NODE_ENV: 'production', HOST, PORT: String(port) },
    stdio: ['ignore', logOutput, 'inherit'],
  });
  const exit = once(child, 'exit');
  if (child.pid === undefined) {
    throw new Error(`Cannot spawn ${process.execPath}`, { cause: await exit.catch((error: unknown) => error) });
  }

  const server: ServerProcess = {
    url: `http://${HOST}:${port}`,
    processId: child.pid,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop: async (signal) => {
      child.kill(signal);
      await exit;
    },
  };
  await waitUntilReady(server);
  return server;
}

async function waitUntilReady({ url, isRunning, stop }: ServerProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning() && Date.now() < deadline) {
    const response = await fetch(`${url}/api/health/ready`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  await stop('SIGKILL');
  throw new Error(`The server at ${url} exited, or was not ready within ${STARTUP_TIMEOUT_MS} ms`);
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const address = server.address();
  await once(server.close(), 'close');
  if (address === null || typeof address === 'string') {
    throw new Error(`Listening on ${HOST} returned no TCP port`);
  }
  return address.port;
}
