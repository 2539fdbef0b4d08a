import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useSyncContracts } from '../api/contracts';
import { useRefreshControl } from './useRefreshControl';

/** Pull to refresh that syncs with the core system. */
export function useContractsRefreshControl(): ReactElement<RefreshControlProps> {
  const sync = useSyncContracts();
  return useRefreshControl(() => sync.mutateAsync());
}
