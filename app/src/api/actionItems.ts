import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import type { ActionItem } from './types';

export const ACTION_ITEMS_KEY = ['actionItems'];

/** Reloads whenever the screen regains focus, because items are resolved on other screens. */
export function useActionItems(): ActionItem[] {
  const { memberApi } = useRuntime();
  const { data, refetch } = useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: ACTION_ITEMS_KEY,
    queryFn: () => readData(memberApi.GET('/action-items')),
  });
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return data?.items ?? [];
}
