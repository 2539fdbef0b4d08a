import { type ServerProcess, startServerProcess } from '../../../dev/server-process.js';
import type { Environment } from '../../../src/config/config.js';
import { startStack } from '../../support/stack.js';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/**
 * Starts two production processes on the test stack's temporary database and fake server. The stack's own API has no
 * job worker and only arranges data. Set LOG_LEVEL to see the processes' logs.
 */
export async function startCluster(settings: Environment = {}) {
  const stack = await startStack();
  const startProcess = () => startServerProcess({ ...stack.environment, ...settings }, 'inherit');
  const servers: ServerProcess[] = await Promise.all([startProcess(), startProcess()]);

  return {
    servers,
    faults: stack.fakeServer.faults,
    /** Sends SIGKILL and starts a replacement. */
    async replaceServer(index: number) {
      await servers[index].stop('SIGKILL');
      servers[index] = await startProcess();
    },
    async stopCluster() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await stack.stopStack();
    },
  };
}
