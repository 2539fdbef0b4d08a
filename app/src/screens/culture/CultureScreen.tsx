import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCultureItems, useReloadCulture } from '../../api/culture';
import { CultureGridRow, CultureGridSkeleton } from '../../components/culture/CultureGrid';
import { CultureOfflineBanner } from '../../components/culture/CultureOfflineBanner';
import { EmptyCultureList } from '../../components/culture/EmptyCultureList';
import { type ChipFilter, FilterChips } from '../../components/culture/FilterChips';
import { TodayLiteratureCard } from '../../components/culture/TodayLiteratureCard';
import { DailyLiteratureCard } from '../../components/daily-literature/DailyLiteratureCard';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { ErrorState } from '../../components/shared/ErrorState';
import { IconButton } from '../../components/shared/IconButton';
import { SearchField } from '../../components/shared/SearchField';
import { TabHeader } from '../../components/shared/TabHeader';
import { TabScreen } from '../../components/shared/TabScreen';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLanguage } from '../../hooks/useLanguage';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { splitIntoRows } from '../../lib/culture';
import { useIsMember } from '../../state/authStore';

const SEARCH_DELAY_MS = 300;

export function CultureScreen(): ReactNode {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const columnCount = useColumnCount();
  const refreshControl = useRefreshControl(useReloadCulture());
  const [chosenFilter, setChosenFilter] = useState<ChipFilter>('all');
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  const search = isSearching ? debouncedText : '';
  const hasBookmarks = isMember && !isSearching;
  const filter = chosenFilter === 'bookmarks' && !hasBookmarks ? 'all' : chosenFilter;
  const query = useCultureItems({ language: useLanguage(), filter, search });

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    showAll();
  }

  function showAll(): void {
    setChosenFilter('all');
    setSearchText('');
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <TabScreen
      refreshControl={refreshControl}
      items={splitIntoRows(query.data ?? [], columnCount)}
      renderItem={(row) => <CultureGridRow items={row.items} />}
      onEndReached={loadNextPage}
      emptyContent={
        <>
          {query.isPending && <CultureGridSkeleton rowCount={3} />}
          {query.isLoadingError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
          {query.data && <EmptyCultureList filter={filter} search={search} onShowAll={showAll} />}
        </>
      }
      footer={
        <>
          {query.isFetchingNextPage && <CultureGridSkeleton rowCount={1} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <ErrorState error={query.error} onRetry={() => void query.fetchNextPage()} />
          )}
        </>
      }
    >
      <TabHeader
        title={t('culture.title')}
        action={
          <>
            <IconButton
              icon={isSearching ? 'close' : 'search-outline'}
              label={t(isSearching ? 'culture.search.close' : 'culture.search.open')}
              variant="outlined"
              onPress={toggleSearch}
            />
            {isMember && <NotificationBell />}
          </>
        }
      />
      {query.data && <CultureOfflineBanner />}
      {isSearching ? (
        <SearchField autoFocus label={t('culture.search.label')} value={searchText} onChangeText={setSearchText} />
      ) : (
        <>
          <TodayLiteratureCard />
          <DailyLiteratureCard />
        </>
      )}
      <FilterChips selectedFilter={filter} hasBookmarks={hasBookmarks} onSelect={setChosenFilter} />
    </TabScreen>
  );
}
