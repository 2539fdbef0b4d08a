import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { UNCACHED_QUERY_OPTIONS } from './queryClient';
import type { FreezeLift, LiftHold, Profile } from './types';
import { PROFILE_KEY, useProfile } from './users';

const LIFT_HOLD_KEY = ['liftHold'];
const HOLD_POLL_INTERVAL_MS = 1500;

interface FreezeApi {
  freezeAccount: () => Promise<void>;
  liftFreeze: (request: FreezeLift) => Promise<void>;
}

/** False until the profile has loaded. The server enforces the freeze either way. */
export function useIsFrozen(): boolean {
  return Boolean(useProfile().data?.frozenAt);
}

/** Polls from the end of the hold until the server confirms it, because the device's clock may be ahead. */
export function useLiftHold(): UseQueryResult<LiftHold> {
  const { memberApi } = useRuntime();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: LIFT_HOLD_KEY,
    queryFn: () => readData(memberApi.GET('/account-freeze/hold')),
    refetchInterval: ({ state }) => {
      const holdEndsAt = state.data?.holdEndsAt;
      return holdEndsAt ? Math.max(Date.parse(holdEndsAt) - Date.now(), HOLD_POLL_INTERVAL_MS) : false;
    },
  });
}

export function useFreezeApi(): FreezeApi {
  const { memberApi, queryClient } = useRuntime();

  /** Also after a failure, because a request that timed out may have taken effect. */
  function reloadFreezeState(): void {
    void queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
    void queryClient.invalidateQueries({ queryKey: LIFT_HOLD_KEY });
  }

  return {
    async freezeAccount() {
      try {
        queryClient.setQueryData(PROFILE_KEY, await readData(memberApi.POST('/account-freeze')));
      } finally {
        reloadFreezeState();
      }
    },
    async liftFreeze(body) {
      try {
        await readData(memberApi.POST('/account-freeze/lift', { body }));
        queryClient.setQueryData<Profile>(PROFILE_KEY, (profile) => profile && { ...profile, frozenAt: null });
      } finally {
        reloadFreezeState();
      }
    },
  };
}
