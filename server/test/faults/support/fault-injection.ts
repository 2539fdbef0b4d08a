import { setTimeout } from 'node:timers/promises';
import type { Fault } from '../../../dev/fake-server/faults.js';
import { database } from '../../support/stack.js';
import type { Cluster } from './cluster.js';
import { createRandom } from './random.js';

const FAULT_MODES: Fault['mode'][] = ['error', 'delay', 'lost_response'];
export const MAX_FAULT_COUNT = 1_000_000;
const MAX_KILL_COUNT = 200;
const KILL_DELAY_MS = 2000;

/** Makes `faultRate` of all gateway requests fail, stall or lose their response. Returns the live count of each. */
export function injectRandomFaults({ faults }: Cluster, faultRate: number) {
  const getRandom = createRandom('gateway faults');
  const countsByMode = { error: 0, delay: 0, lost_response: 0 };
  const ratePerMode = 1 - (1 - faultRate) ** (1 / FAULT_MODES.length);
  for (const mode of FAULT_MODES) {
    const shouldApply = () => {
      const isSelected = getRandom() < ratePerMode;
      countsByMode[mode] += Number(isSelected);
      return isSelected;
    };
    faults.push({ route: '', mode, remainingCount: MAX_FAULT_COUNT, shouldApply });
  }
  return countsByMode;
}

/** Kills the two processes in turn until `signal` aborts. A crash is an exit that this function did not cause. */
export async function killProcesses(cluster: Cluster, signal: AbortSignal) {
  let killCount = 0;
  let crashCount = 0;
  while (!signal.aborted && killCount < MAX_KILL_COUNT) {
    await setTimeout(KILL_DELAY_MS);
    const index = killCount % cluster.servers.length;
    crashCount += Number(!cluster.servers[index].isRunning());
    await cluster.replaceServer(index);
    killCount += 1;
  }
  return { killCount, crashCount };
}

/** Ends the connections to the test's own temporary database, and returns their number. */
export async function dropDatabaseConnections(): Promise<number> {
  const rows = await database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
  );
  return rows.length;
}
