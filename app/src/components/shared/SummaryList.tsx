import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { contentColumn, pageColumn, spacing } from '../../theme/tokens';

interface SummaryListProps<Item> extends Omit<FlatListProps<Item>, 'ListHeaderComponent'> {
  summary: ReactNode;
  /** Stays directly above the rows. */
  heading?: ReactNode;
}

/** A virtualized list below its summary. In the wide layout they are two columns that scroll separately. */
export function SummaryList<Item>({
  summary,
  heading,
  contentContainerStyle,
  ...listProps
}: SummaryListProps<Item>): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <View style={[styles.fill, isWide && styles.row]}>
      {isWide && (
        <ScrollView
          tabIndex={Platform.select({ web: 0 })}
          style={styles.fill}
          contentContainerStyle={[styles.stack, styles.column]}
        >
          {summary}
        </ScrollView>
      )}
      <View style={styles.fill}>
        <FlatList
          {...listProps}
          tabIndex={Platform.select({ web: 0 })}
          ListHeaderComponent={
            <View style={styles.stack}>
              {!isWide && summary}
              {heading}
            </View>
          }
          contentContainerStyle={[contentContainerStyle, isWide && styles.column]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Each column pads itself, which leaves room for its scroll bar and for focus rings.
  row: { ...contentColumn, ...pageColumn, flexDirection: 'row', paddingHorizontal: spacing.xl },
  column: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xxxl },
  stack: { gap: spacing.md },
});
