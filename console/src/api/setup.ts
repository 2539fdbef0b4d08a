import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { apiClient, readData } from './apiClient';
import type { SetupDetails, SetupRequest } from './types';

export function useSetupDetails(setupToken: string): UseQueryResult<SetupDetails> {
  return useQuery({
    queryKey: ['setup', setupToken],
    queryFn: () => readData(apiClient.POST('/staff/setup/start', { body: { setupToken } })),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useCompleteSetup(): UseMutationResult<unknown, Error, SetupRequest> {
  return useMutation({ mutationFn: (body) => readData(apiClient.POST('/staff/setup/complete', { body })) });
}
