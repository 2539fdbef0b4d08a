import { NavigationContext } from '@react-navigation/native';
import {
  focusManager,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { isMemberQuery, STALE_TIME_MS } from './queryClient';

/** `useQuery` for data that another channel can change. */
export function useScreenQuery<Data, Selection = Data>(
  options: UseQueryOptions<Data, Error, Selection>,
): UseQueryResult<Selection> {
  useRefetchOnFocus(options.queryKey);
  return useQuery(options);
}

/**
 * Refetches the query when the calling screen gains focus, and when the app does while that screen is shown.
 * Member data is refetched however fresh it is; public content only when stale.
 */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const { queryClient } = useRuntime();
  // Undefined outside a screen, as in the sidebar.
  const navigation = use(NavigationContext);

  const refetchQuery = useEffectEvent(() => {
    void queryClient.refetchQueries(
      {
        queryKey,
        exact: true,
        type: 'active',
        predicate: (query) => isMemberQuery(query) || query.isStaleByTime(STALE_TIME_MS),
      },
      { cancelRefetch: false },
    );
  });

  useEffect(() => navigation?.addListener('focus', () => refetchQuery()), [navigation]);
  useEffect(
    () =>
      focusManager.subscribe((isAppFocused) => {
        if (isAppFocused && (navigation?.isFocused() ?? true)) {
          refetchQuery();
        }
      }),
    [navigation],
  );
}
