import type { ReactNode } from 'react';
import { useSyncContracts } from '../../api/contracts';
import { ErrorState } from '../shared/ErrorState';

interface ContractsPlaceholderProps {
  error: Error | null;
  skeleton: ReactNode;
}

/** Shown while there is no contract list. Its retry syncs, because the first sync may be what failed. */
export function ContractsPlaceholder({ error, skeleton }: ContractsPlaceholderProps): ReactNode {
  const sync = useSyncContracts();
  return error ? (
    <ErrorState error={sync.error ?? error} isRetrying={sync.isPending} onRetry={sync.mutate} />
  ) : (
    skeleton
  );
}
