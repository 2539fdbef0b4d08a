import { useEffect } from 'react';
import { useContracts, useSyncContracts } from '../api/contracts';

const MAX_SYNC_AGE_MS = 3_600_000;

/** Syncs in the background for a member who stays signed in for days and never pulls to refresh. */
export function useSyncWhenStale(): void {
  const { data, dataUpdatedAt } = useContracts();
  const { mutate: syncContracts, submittedAt } = useSyncContracts();
  // Including the last attempt prevents a loop when the sync fails or the device clock is ahead.
  const isStale =
    data !== undefined && dataUpdatedAt - Math.max(Date.parse(data.syncedAt), submittedAt) > MAX_SYNC_AGE_MS;

  useEffect(() => {
    if (isStale) {
      syncContracts();
    }
  }, [isStale, syncContracts]);
}
