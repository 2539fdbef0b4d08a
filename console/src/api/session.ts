import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '../lib/apiError';
import { clearAllDecisionDrafts } from '../state/decisionDraftStore';
import { useSessionStore } from '../state/sessionStore';
import { apiClient, readData } from './apiClient';
import type { Credentials, StaffAccount } from './types';

export const SESSION_KEY = ['session'];

function ignoreMissingSession(error: unknown): null {
  if (hasErrorCode(error, 'TOKEN_INVALID')) {
    return null;
  }
  throw error;
}

/** The data is null when nobody is signed in. */
export function useSession(): UseQueryResult<StaffAccount | null> {
  return useQuery({
    queryKey: SESSION_KEY,
    queryFn: () => readData(apiClient.GET('/staff/session')).catch(ignoreMissingSession),
    staleTime: Infinity,
  });
}

export function useSignIn(): UseMutationResult<StaffAccount, Error, Credentials> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(apiClient.POST('/staff/session', { body })),
    onSuccess(account) {
      useSessionStore.setState({ isExpired: false });
      queryClient.setQueryData(SESSION_KEY, account);
      void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
    },
  });
}

export function useSignOut(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => readData(apiClient.DELETE('/staff/session')).catch(ignoreMissingSession),
    onSuccess() {
      // An unsent message would make the browser ask before the page load, which erases every claim from memory.
      clearAllDecisionDrafts();
      window.location.replace(import.meta.env.BASE_URL);
    },
  });
}
