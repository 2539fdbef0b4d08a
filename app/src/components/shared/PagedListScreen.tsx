import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { loadNextPage } from '../../lib/paging';
import { createThemedStyles } from '../../theme/ThemeContext';
import { contentColumn, pageColumn, spacing } from '../../theme/tokens';
import { Card } from './Card';
import { CardCell } from './CardCell';
import { ErrorState } from './ErrorState';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { Skeleton } from './Skeleton';

interface PagedListScreenProps<Item> {
  title: string;
  query: UseInfiniteQueryResult<Item[]>;
  header?: ReactElement;
  /** Shown in the wide layout only, in a second column between `header` and `footer`. */
  wideAside: ReactNode;
  footer?: ReactNode;
  /** Fills the list when it has loaded and has no items. */
  emptyContent?: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

/** A stack screen with a virtualized list that loads the next page as its end comes into view. */
export function PagedListScreen<Item extends { id: string }>({
  title,
  query,
  header,
  wideAside,
  footer,
  emptyContent,
  renderItem,
}: PagedListScreenProps<Item>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const refreshControl = useRefreshControl(() => query.refetch());
  const emptyView = isWide && emptyContent ? <Card>{emptyContent}</Card> : emptyContent;

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    return isWide ? (
      <CardCell isFirst={index === 0} isLast={item === query.data?.at(-1)}>
        {renderItem(item)}
      </CardCell>
    ) : (
      <View style={index > 0 && styles.divider}>{renderItem(item)}</View>
    );
  }

  return (
    <ScreenFrame title={title} background="surface" refreshControl={refreshControl}>
      <View style={[styles.fill, isWide && styles.row]}>
        <View style={styles.listColumn}>
          <FlatList
            tabIndex={Platform.select({ web: 0 })}
            data={query.data}
            renderItem={renderRow}
            ListHeaderComponent={isWide ? null : header}
            ListEmptyComponent={query.isSuccess ? emptyView : null}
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
            ListFooterComponentStyle={[
              styles.listFooter,
              isWide && query.isPending && styles.topAlignedFooter,
              query.isLoadingError && styles.fullHeightFooter,
            ]}
            refreshControl={refreshControl}
            onEndReached={() => void loadNextPage(query)}
            contentContainerStyle={[styles.content, isWide && styles.wideContent, { paddingBottom: insets.bottom }]}
          />
        </View>
        {isWide && (
          <View style={styles.aside}>
            {header}
            {wideAside}
            {footer}
          </View>
        )}
      </View>
      {footer && !isWide ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { ...contentColumn, ...pageColumn, flexDirection: 'row', gap: spacing.md },
  listColumn: { flex: 3 },
  aside: { flex: 2, gap: spacing.md, paddingTop: spacing.sm },
  content: { ...contentColumn, flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  wideContent: { paddingLeft: 0, paddingRight: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  listFooter: { paddingVertical: spacing.md },
  topAlignedFooter: { paddingTop: 0 },
  fullHeightFooter: { flexGrow: 1 },
}));
