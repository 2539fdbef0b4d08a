import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS, UNCACHED_QUERY_OPTIONS } from './queryClient';
import { useScreenQuery } from './screenQueries';
import type { RetirementGoal, RetirementOverview, RetirementPlan } from './types';

export const RETIREMENT_KEY = ['retirement'];

export function useRetirementOverview(): UseQueryResult<RetirementOverview> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: RETIREMENT_KEY,
    queryFn: () => readData(memberApi.GET('/retirement')),
  });
}

/** Each goal has its own key, so a late response cannot replace a newer one. Null sends no request. */
export function useRetirementPreview(goal: RetirementGoal | null): UseQueryResult<RetirementPlan> {
  const { memberApi } = useRuntime();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: [...RETIREMENT_KEY, 'preview', goal],
    queryFn: goal ? () => readData(memberApi.POST('/retirement/preview', { body: goal })) : skipToken,
  });
}

export function useSaveRetirementPlan(): (goal: RetirementGoal) => Promise<void> {
  const { memberApi, queryClient } = useRuntime();
  return async (body) => {
    const plan = await readData(memberApi.POST('/retirement', { body }));
    // A reload that started before the save would bring the earlier plan back.
    await queryClient.cancelQueries({ queryKey: RETIREMENT_KEY, exact: true });
    queryClient.setQueryData<RetirementOverview>(
      RETIREMENT_KEY,
      (overview) => overview && { ...overview, plan, isSaved: true },
    );
  };
}
