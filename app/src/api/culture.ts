import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '../lib/apiError';
import type { Language } from '../lib/language';
import { useRuntime } from '../runtime/RuntimeContext';
import { BOOKMARK_LIST_KEY, BOOKMARKS_KEY } from './bookmarks';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS, PUBLIC_KEY, TRANSIENT_QUERY_OPTIONS } from './queryClient';
import { useRefetchOnFocus, useScreenQuery } from './screenQueries';
import type { CultureItem, CultureKind, CulturePage, TodayLiterature } from './types';

const CULTURE_KEY = [...PUBLIC_KEY, 'culture'];
const LIST_KEY = [...CULTURE_KEY, 'list'];
const ITEM_KEY = [...CULTURE_KEY, 'item'];
const TODAY_KEY = [...CULTURE_KEY, 'today'];

export type CultureFilter = CultureKind | 'all' | 'except_literature' | 'bookmarks';

interface ListOptions {
  language: Language;
  filter: CultureFilter;
  /** Does not apply to bookmarks. */
  search?: string;
}

export function useCultureItems({ language, filter, search = '' }: ListOptions): UseInfiniteQueryResult<CultureItem[]> {
  const { publicApi, memberApi, queryClient } = useRuntime();

  function requestPage(cursor: string | undefined): Promise<CulturePage> {
    if (filter === 'bookmarks') {
      return readData(memberApi.GET('/bookmarks', { params: { query: { cursor } } }));
    }
    const query = { language, cursor, kind: filter === 'all' ? undefined : filter, search: search || undefined };
    return readData(publicApi.GET('/culture', { params: { query } }));
  }

  async function fetchPage(cursor: string | undefined): Promise<CulturePage> {
    const page = await requestPage(cursor);
    updateOpenedItems(queryClient, page.items);
    return page;
  }

  const cacheOptions: { queryKey: QueryKey } =
    filter === 'bookmarks'
      ? { ...OFFLINE_QUERY_OPTIONS, queryKey: BOOKMARK_LIST_KEY }
      : { ...(search !== '' && TRANSIENT_QUERY_OPTIONS), queryKey: [...LIST_KEY, language, filter, search] };

  useRefetchOnFocus(cacheOptions.queryKey);
  return useInfiniteQuery({
    ...cacheOptions,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listPageItems,
    placeholderData: search === '' ? undefined : keepPreviousData,
  });
}

export function useTodayLiterature(language: Language): UseQueryResult<TodayLiterature> {
  const { publicApi, queryClient } = useRuntime();
  return useScreenQuery({
    queryKey: [...TODAY_KEY, language],
    async queryFn() {
      const today = await readData(publicApi.GET('/culture/today', { params: { query: { language } } }));
      updateOpenedItems(queryClient, today.item ? [today.item] : []);
      return today;
    },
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

  return useScreenQuery({
    queryKey: [...ITEM_KEY, id],
    queryFn: fetchItem,
    initialData: () => listCachedItems(queryClient).find((item) => item.id === id),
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

/** The items of every loaded list, each in its most recently loaded version. */
export function listCachedItems(queryClient: QueryClient): CultureItem[] {
  const lists = [LIST_KEY, BOOKMARK_LIST_KEY]
    .flatMap((queryKey) => queryClient.getQueriesData<InfiniteData<CulturePage>>({ queryKey }))
    .map(([queryKey, list]) => ({ queryKey, items: listPageItems(list) }));
  const dailyLists = queryClient
    .getQueriesData<TodayLiterature>({ queryKey: TODAY_KEY })
    .map(([queryKey, today]) => ({ queryKey, items: today?.item ? [today.item] : [] }));
  const getLoadTime = (queryKey: QueryKey): number => queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  const oldestFirstItems = [...lists, ...dailyLists]
    .sort((first, second) => getLoadTime(first.queryKey) - getLoadTime(second.queryKey))
    .flatMap(({ items }) => items);
  return [...new Map(oldestFirstItems.map((item) => [item.id, item])).values()];
}

/** An item that was opened earlier has its own copy, which would otherwise be read offline after a correction. */
function updateOpenedItems(queryClient: QueryClient, items: CultureItem[]): void {
  for (const item of items.filter(({ id }) => queryClient.getQueryState([...ITEM_KEY, id]))) {
    queryClient.setQueryData([...ITEM_KEY, item.id], item);
  }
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
