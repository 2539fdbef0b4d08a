import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, Platform, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeContext';
import { contentColumn, sizes, spacing } from '../../theme/tokens';

interface TabScreenProps<Item> extends Pick<ScrollViewProps, 'refreshControl'> {
  hasGradient?: boolean;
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
  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      {hasGradient && <LinearGradient colors={gradients.homeHeader} style={styles.gradient} />}
      <FlatList
        data={items}
        renderItem={({ item }) => renderItem?.(item) ?? null}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListEmptyComponent={<View style={styles.emptyContent}>{emptyContent}</View>}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { gap: itemGap, paddingBottom: insets.bottom + sizes.tabBar + spacing.xxl },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 280 },
  content: { ...contentColumn, flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md },
  emptyContent: { flexGrow: 1 },
});
