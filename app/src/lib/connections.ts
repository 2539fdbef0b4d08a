import type { AssetOverview, Connection } from '../api/types';

export type ValuedConnection = AssetOverview['connections'][number];

export type ConnectionStatus = 'expired' | 'syncing' | 'failed' | 'ending' | 'current';

export function getConnectionStatus({ state, isSyncing, isRenewable }: Connection): ConnectionStatus {
  if (state === 'expired') {
    return 'expired';
  }
  if (isSyncing) {
    return 'syncing';
  }
  if (state === 'error') {
    return 'failed';
  }
  return isRenewable ? 'ending' : 'current';
}

/** Those that need the member come first. A running sync changes no position. */
export function sortByUrgency(connections: ValuedConnection[]): ValuedConnection[] {
  const needsAction = ({ state, isRenewable }: Connection): boolean => state === 'error' || isRenewable;
  return [...connections.filter(needsAction), ...connections.filter((connection) => !needsAction(connection))];
}
