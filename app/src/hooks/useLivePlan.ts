import { useState } from 'react';
import { useRetirementPreview } from '../api/retirement';
import type { RetirementPlan } from '../api/types';
import { type Goal, isSameGoal } from '../lib/retirement';
import { useDebouncedValue } from './useDebouncedValue';

const PREVIEW_DEBOUNCE_MS = 200;

interface LivePlan {
  /** The latest result, which stays while the next one loads or fails. */
  plan: RetirementPlan;
  isUpdating: boolean;
  error: Error | null;
  retry: () => void;
}

/** Has the server calculate the plan for `goal`, which must keep its identity between renders. */
export function useLivePlan(goal: Goal | null, storedPlan: RetirementPlan): LivePlan {
  const debouncedGoal = useDebouncedValue(goal, PREVIEW_DEBOUNCE_MS);
  const isStoredGoal = isSameGoal(debouncedGoal, storedPlan);
  const preview = useRetirementPreview(isStoredGoal ? null : debouncedGoal);
  const currentPlan = isStoredGoal ? storedPlan : preview.data;
  const [latestPlan, setLatestPlan] = useState(storedPlan);
  if (currentPlan && currentPlan !== latestPlan) {
    setLatestPlan(currentPlan);
  }

  return {
    plan: latestPlan,
    isUpdating: preview.isFetching,
    error: preview.error,
    retry: () => void preview.refetch(),
  };
}
