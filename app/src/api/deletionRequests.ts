import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Runtime } from '../runtime/createRuntime';
import { DELETION_REQUESTS_KEY } from '../runtime/DeletionTracker';
import { useRuntime } from '../runtime/RuntimeContext';
import { useAuthState } from '../state/authStore';
import { readData } from './http/apiClient';
import { useScreenQuery } from './screenQueries';
import type { DeletionRequest, DeletionRequestList } from './types';

const PROCESSING_POLL_INTERVAL_MS = 1500;
const WAITING_POLL_INTERVAL_MS = 30_000;

interface DeletionApi {
  createRequest: (body: { pin: string; closesAccount: boolean }) => Promise<DeletionRequest>;
  cancelClosure: (id: string) => Promise<void>;
}

export function useDeletionRequests(): UseQueryResult<DeletionRequestList> {
  const runtime = useRuntime();
  return useScreenQuery({ queryKey: DELETION_REQUESTS_KEY, queryFn: () => fetchRequests(runtime), staleTime: 0 });
}

/** Polls an open request whichever screen is shown. After a sign-in, it checks once whether there is one. */
export function useDeletionPolling(): void {
  const runtime = useRuntime();
  const { userId, signInCount } = useAuthState();
  const { trackedRequest } = useStore(runtime.deletionStore);
  useQuery({
    queryKey: DELETION_REQUESTS_KEY,
    queryFn: () => fetchRequests(runtime),
    enabled: userId !== null && (trackedRequest !== null || signInCount > 0),
    refetchInterval: ({ state }) => {
      const isWaiting = Boolean(trackedRequest?.dataDeletedAt && state.data?.closureBlockers.length);
      return trackedRequest !== null && (isWaiting ? WAITING_POLL_INTERVAL_MS : PROCESSING_POLL_INTERVAL_MS);
    },
  });
}

export function useDeletionApi(): DeletionApi {
  const { memberApi, queryClient, deletionTracker } = useRuntime();
  const reloadRequests = (): Promise<void> => queryClient.invalidateQueries({ queryKey: DELETION_REQUESTS_KEY });
  return {
    async createRequest(body) {
      const request = await readData(memberApi.POST('/deletion-requests', { body }));
      await deletionTracker.trackRequest(request);
      void reloadRequests();
      return request;
    },
    async cancelClosure(id) {
      await readData(memberApi.DELETE('/deletion-requests/{id}/closure', { params: { path: { id } } }));
      await reloadRequests();
    },
  };
}

async function fetchRequests({ memberApi, deletionTracker }: Runtime): Promise<DeletionRequestList> {
  const requestList = await readData(memberApi.GET('/deletion-requests'));
  const [latestRequest] = requestList.items;
  if (latestRequest) {
    await deletionTracker.trackRequest(latestRequest);
  }
  return requestList;
}
