import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Occurrence } from '../../api/types';
import { createThemedStyles } from '../../theme/ThemeContext';
import { contentColumn, radius, spacing } from '../../theme/tokens';
import { OccurrenceRow } from './OccurrenceRow';

interface OccurrenceListProps extends Pick<FlatListProps<Occurrence>, 'refreshControl'> {
  occurrences: Occurrence[];
  header: ReactElement;
  /** Shown instead of the rows when there are none. */
  placeholder: ReactElement;
  onEdit: (occurrence: Occurrence) => void;
}

/** A virtualized list whose rows together draw one card. */
export function OccurrenceList({
  occurrences,
  header,
  placeholder,
  refreshControl,
  onEdit,
}: OccurrenceListProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      data={occurrences}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.firstRow, index === occurrences.length - 1 && styles.lastRow]}>
          <View style={index > 0 && styles.divider}>
            <OccurrenceRow
              occurrence={item}
              tone={item.source === 'contract' ? 'primary' : 'warning'}
              onEdit={() => onEdit(item)}
            />
          </View>
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={placeholder}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { ...contentColumn, flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.xs },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
