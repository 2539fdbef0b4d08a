import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, Platform, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useTheme } from '../../theme/ThemeContext';
import { contentColumn, pageColumn, sizes, spacing } from '../../theme/tokens';
import { SummaryList } from './SummaryList';

interface TabScreenProps<Item> extends Pick<ScrollViewProps, 'refreshControl'> {
  hasGradient?: boolean;
  /** Follows `children`. In the wide layout it is a column beside the items. */
  summary?: ReactNode;
  /** Virtualized below `children`. */
  items?: Item[];
  renderItem?: (item: Item) => ReactElement;
  /** 0 for items that join into a card. */
  itemGap?: number;
  /** Fills the remaining height while there are no items. */
  emptyContent?: ReactNode;
  /** Follows the items. */
  footer?: ReactElement;
  onEndReached?: () => void;
  children: ReactNode;
}

/** The frame of a tab: one scrolling list that ends clear of the floating tab bar. */
export function TabScreen<Item extends { id: string }>({
  hasGradient = false,
  refreshControl,
  summary,
  items = [],
  renderItem,
  itemGap = spacing.md,
  emptyContent,
  footer,
  onEndReached,
  children,
}: TabScreenProps<Item>): ReactNode {
  const { gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const listProps: FlatListProps<Item> = {
    data: items,
    renderItem: ({ item }) => renderItem?.(item) ?? null,
    ListEmptyComponent: <View style={styles.emptyContent}>{emptyContent}</View>,
    ListFooterComponent: footer,
    onEndReached,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: Platform.select({ native: 'on-drag' }),
    refreshControl,
    contentContainerStyle: [
      styles.content,
      { gap: itemGap, paddingBottom: insets.bottom + spacing.xxl + (isWide ? 0 : sizes.tabBar) },
      isWide && pageColumn,
    ],
  };
  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      {hasGradient && <LinearGradient colors={gradients.homeHeader} style={styles.gradient} />}
      {isWide && summary ? (
        <>
          <View style={[contentColumn, pageColumn, styles.fixedHeader]}>{children}</View>
          <SummaryList {...listProps} summary={summary} />
        </>
      ) : (
        <FlatList
          {...listProps}
          ListHeaderComponent={
            <View style={styles.header}>
              {children}
              {summary}
            </View>
          }
        />
      )}
      {!isWide && <TabBarFade />}
    </View>
  );
}

/** Fades out the content behind the floating tab bar, which would otherwise show around and below it. */
function TabBarFade(): ReactNode {
  const { background } = useTheme().colors;
  const height = useSafeAreaInsets().bottom + sizes.tabBar + spacing.xxl;
  return (
    <LinearGradient colors={[`${background}00`, background]} locations={[0, 0.25]} style={[styles.fade, { height }]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 280 },
  fade: { position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
  content: { ...contentColumn, flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md },
  fixedHeader: { paddingBottom: spacing.xs },
  emptyContent: { flexGrow: 1 },
});
