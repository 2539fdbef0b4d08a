import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '../lib/apiError';
import type { Language } from '../lib/language';
import { useRuntime } from '../runtime/RuntimeContext';
import { BOOKMARK_LIST_KEY, BOOKMARKS_KEY } from './bookmarks';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS, PUBLIC_KEY, TRANSIENT_QUERY_OPTIONS } from './queryClient';
import type { CultureItem, CultureKind, CulturePage, TodayLiterature } from './types';

const CULTURE_KEY = [...PUBLIC_KEY, 'culture'];
const LIST_KEY = [...CULTURE_KEY, 'list'];
const TODAY_KEY = [...CULTURE_KEY, 'today'];

export type CultureFilter = CultureKind | 'all' | 'except_literature' | 'bookmarks';

interface ListOptions {
  language: Language;
  filter: CultureFilter;
  /** Does not apply to bookmarks. */
  search?: string;
}

export function useCultureItems({ language, filter, search = '' }: ListOptions): UseInfiniteQueryResult<CultureItem[]> {
  const { publicApi, memberApi } = useRuntime();

  function fetchPage(cursor: string | undefined): Promise<CulturePage> {
    if (filter === 'bookmarks') {
      return readData(memberApi.GET('/bookmarks', { params: { query: { cursor } } }));
    }
    const query = { language, cursor, kind: filter === 'all' ? undefined : filter, search: search || undefined };
    return readData(publicApi.GET('/culture', { params: { query } }));
  }

  const cacheOptions: { queryKey: QueryKey } =
    filter === 'bookmarks'
      ? { ...OFFLINE_QUERY_OPTIONS, queryKey: BOOKMARK_LIST_KEY }
      : { ...(search !== '' && TRANSIENT_QUERY_OPTIONS), queryKey: [...LIST_KEY, language, filter, search] };

  return useInfiniteQuery({
    ...cacheOptions,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listPageItems,
  });
}

export function useTodayLiterature(language: Language): UseQueryResult<TodayLiterature> {
  const { publicApi } = useRuntime();
  return useQuery({
    queryKey: [...TODAY_KEY, language],
    queryFn: () => readData(publicApi.GET('/culture/today', { params: { query: { language } } })),
  });
}

/** Starts from the copy in a loaded list. The data is `null` if the item is not published. */
export function useCultureItem(id: string): UseQueryResult<CultureItem | null> {
  const { publicApi, queryClient } = useRuntime();

  async function fetchItem(): Promise<CultureItem | null> {
    try {
      return await readData(publicApi.GET('/culture/{id}', { params: { path: { id } } }));
    } catch (error) {
      // A mistyped link fails the validation of `id`.
      if (!hasErrorCode(error, 'NOT_FOUND', 'INVALID_REQUEST')) {
        throw error;
      }
      removeCachedItem(queryClient, id);
      return null;
    }
  }

  return useQuery({
    queryKey: [...CULTURE_KEY, 'item', id],
    queryFn: fetchItem,
    initialData: () => findCachedItem(queryClient, id),
    staleTime: 0,
  });
}

/** Returns the function that reloads the culture items and bookmarks on screen, and rejects if one fails. */
export function useReloadCulture(): () => Promise<unknown> {
  const { queryClient } = useRuntime();
  return () =>
    Promise.all(
      [CULTURE_KEY, BOOKMARKS_KEY].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }, { throwOnError: true }),
      ),
    );
}

function listPageItems(list: InfiniteData<CulturePage> | undefined): CultureItem[] {
  return list?.pages.flatMap(({ items }) => items) ?? [];
}

function findCachedItem(queryClient: QueryClient, id: string): CultureItem | undefined {
  const listedItems = [LIST_KEY, BOOKMARK_LIST_KEY]
    .flatMap((queryKey) => queryClient.getQueriesData<InfiniteData<CulturePage>>({ queryKey }))
    .flatMap(([, list]) => listPageItems(list));
  const dailyItems = queryClient
    .getQueriesData<TodayLiterature>({ queryKey: TODAY_KEY })
    .flatMap(([, today]) => today?.item ?? []);
  return [...dailyItems, ...listedItems].find((item) => item.id === id);
}

function removeCachedItem(queryClient: QueryClient, id: string): void {
  for (const queryKey of [LIST_KEY, BOOKMARK_LIST_KEY]) {
    queryClient.setQueriesData<InfiniteData<CulturePage>>(
      { queryKey },
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
        },
    );
  }
  queryClient.setQueriesData<TodayLiterature>({ queryKey: TODAY_KEY }, (today) =>
    today?.item?.id === id ? { ...today, item: null } : undefined,
  );
  void queryClient.invalidateQueries({ queryKey: TODAY_KEY });
}
