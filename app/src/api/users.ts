import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import { useScreenQuery } from './screenQueries';
import type { Profile } from './types';

export const PROFILE_KEY = ['profile'];

export function useProfile(): UseQueryResult<Profile> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: PROFILE_KEY,
    queryFn: () => readData(memberApi.GET('/me')),
  });
}
