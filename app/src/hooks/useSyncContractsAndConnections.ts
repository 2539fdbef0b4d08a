import { useAssetOverview } from '../api/assets';
import { useSyncConnections } from '../api/connections';
import { useSyncContracts } from '../api/contracts';

/** Returns the function that refreshes a screen which shows both Ondam's figures and the linked institutions'. */
export function useSyncContractsAndConnections(): () => Promise<unknown> {
  const contractSync = useSyncContracts();
  const connectionSync = useSyncConnections();
  // Polls a running sync, and reloads the queries that depend on it when it has finished.
  useAssetOverview();
  return () => Promise.all([contractSync.mutateAsync(), connectionSync.mutateAsync()]);
}
