import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listCachedItems, useCultureItems, useReloadCulture } from '../../api/culture';
import { CultureGridRow, CultureGridSkeleton } from '../../components/culture/CultureGrid';
import { CultureHighlights } from '../../components/culture/CultureHighlights';
import { CultureOfflineBanner } from '../../components/culture/CultureOfflineBanner';
import { EmptyCultureList } from '../../components/culture/EmptyCultureList';
import { type ChipFilter, FilterChips } from '../../components/culture/FilterChips';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { ErrorState } from '../../components/shared/ErrorState';
import { IconButton } from '../../components/shared/IconButton';
import { SearchField } from '../../components/shared/SearchField';
import { TabHeader } from '../../components/shared/TabHeader';
import { TabScreen } from '../../components/shared/TabScreen';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLanguage } from '../../hooks/useLanguage';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { splitIntoRows } from '../../lib/grid';
import { loadNextPage } from '../../lib/paging';
import type { TabScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsMember } from '../../state/authStore';
import { useIsOffline } from '../../state/connectionStore';

const SEARCH_DELAY_MS = 300;
const WIDE_COLUMN_COUNT = 4;

export function CultureScreen({ navigation, route }: TabScreenProps<'Culture'>): ReactNode {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const columnCount = useColumnCount(WIDE_COLUMN_COUNT);
  const refreshControl = useRefreshControl(useReloadCulture());
  const { queryClient } = useRuntime();
  const isOffline = useIsOffline();
  const chosenFilter = route.params?.filter ?? 'all';
  const setChosenFilter = (filter: ChipFilter): void => navigation.setParams({ filter });
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  const search = isSearching ? debouncedText : '';
  const hasBookmarks = isMember && !isSearching;
  const filter = chosenFilter === 'bookmarks' && !hasBookmarks ? 'all' : chosenFilter;
  const query = useCultureItems({ language: useLanguage(), filter, search });
  // Offline, a kind that was never opened shows its items from the other loaded lists.
  const usesCachedItems = isOffline && !query.data && search === '' && filter !== 'bookmarks';
  const items = usesCachedItems
    ? listCachedItems(queryClient).filter(({ kind }) => filter === 'all' || kind === filter)
    : (query.data ?? []);

  useHardwareBack(isSearching ? toggleSearch : null);

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    showAll();
  }

  function showAll(): void {
    setChosenFilter('all');
    setSearchText('');
  }

  return (
    <TabScreen
      refreshControl={refreshControl}
      items={splitIntoRows(items, columnCount)}
      renderItem={(row) => <CultureGridRow items={row.items} columnCount={columnCount} />}
      onEndReached={() => void loadNextPage(query)}
      emptyContent={
        <>
          {query.isPending && <CultureGridSkeleton rowCount={3} columnCount={columnCount} />}
          {query.isLoadingError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
          {query.data && <EmptyCultureList filter={filter} search={search} onShowAll={showAll} />}
        </>
      }
      footer={
        <>
          {query.isFetchingNextPage && <CultureGridSkeleton rowCount={1} columnCount={columnCount} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <ErrorState error={query.error} onRetry={() => void query.fetchNextPage()} />
          )}
        </>
      }
    >
      <TabHeader
        title={t('culture.title')}
        refreshControl={refreshControl}
        action={
          <>
            <IconButton
              icon={isSearching ? 'close' : 'search-outline'}
              label={t(isSearching ? 'culture.search.close' : 'common.search')}
              variant="outlined"
              onPress={toggleSearch}
            />
            {isMember && <NotificationBell />}
          </>
        }
      />
      {(query.data || items.length > 0) && <CultureOfflineBanner />}
      {isSearching ? (
        <SearchField autoFocus label={t('culture.search.label')} value={searchText} onChangeText={setSearchText} />
      ) : (
        <CultureHighlights />
      )}
      <FilterChips selectedFilter={filter} hasBookmarks={hasBookmarks} onSelect={setChosenFilter} />
    </TabScreen>
  );
}
