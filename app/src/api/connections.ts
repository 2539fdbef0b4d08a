import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';

/** Starts a sync of every institution whose consent is valid. */
export function useSyncConnections(): UseMutationResult<unknown, Error, void> {
  const { memberApi } = useRuntime();
  const reloadAssets = useReloadAssets();
  return useMutation({ mutationFn: () => readData(memberApi.POST('/connections/sync')), onSuccess: reloadAssets });
}

export function useSyncConnection(id: string): UseMutationResult<unknown, Error, void> {
  const { memberApi } = useRuntime();
  const reloadAssets = useReloadAssets();
  return useMutation({
    mutationFn: () => readData(memberApi.POST('/connections/{id}/sync', { params: { path: { id } } })),
    onSettled: reloadAssets,
  });
}

function useReloadAssets(): () => Promise<void> {
  const { queryClient } = useRuntime();
  return async () => {
    void queryClient.invalidateQueries({ queryKey: ['retirement'] });
    await queryClient.invalidateQueries({ queryKey: ['assets'] });
  };
}
