import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { loadNextPage } from '../../lib/paging';
import { createThemedStyles } from '../../theme/ThemeContext';
import { contentColumn, spacing } from '../../theme/tokens';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  header?: ReactElement;
  /** Fills the list when it has loaded and has no items. */
  emptyContent?: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

/** A virtualized list that loads the next page as its end comes into view. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  emptyContent,
  renderItem,
}: PagedListProps<Item>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(() => query.refetch());

  return (
    <FlatList
      tabIndex={Platform.select({ web: 0 })}
      data={query.data}
      renderItem={({ item, index }) => <View style={index > 0 && styles.divider}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListEmptyComponent={query.isSuccess ? emptyContent : null}
      ListFooterComponent={
        <>
          {(query.isPending || query.isFetchingNextPage) && <Skeleton rowCounts={[query.isPending ? 6 : 1]} />}
          {query.isError && (
            <ErrorState
              error={query.error}
              onRetry={() => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
            />
          )}
        </>
      }
      ListFooterComponentStyle={[styles.footer, query.isLoadingError && styles.fullHeightFooter]}
      refreshControl={refreshControl}
      onEndReached={() => void loadNextPage(query)}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { ...contentColumn, flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: { paddingVertical: spacing.md },
  fullHeightFooter: { flexGrow: 1 },
}));
