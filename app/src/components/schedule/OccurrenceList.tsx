import type { ReactElement, ReactNode } from 'react';
import { type FlatListProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Occurrence } from '../../api/types';
import { contentColumn, spacing } from '../../theme/tokens';
import { CardCell } from '../shared/CardCell';
import { SummaryList } from '../shared/SummaryList';
import { OccurrenceRow } from './OccurrenceRow';

const SOURCE_TONES = { contract: 'primary', linked: 'investment', user: 'warning' } as const;

interface OccurrenceListProps extends Pick<FlatListProps<Occurrence>, 'refreshControl'> {
  occurrences: Occurrence[];
  summary: ReactNode;
  heading: ReactNode;
  /** Shown instead of the rows when there are none. */
  placeholder: ReactElement;
  footer?: ReactElement;
  onEdit: (occurrence: Occurrence) => void;
}

/** A virtualized list whose rows together draw one card. */
export function OccurrenceList({
  occurrences,
  summary,
  heading,
  placeholder,
  footer,
  refreshControl,
  onEdit,
}: OccurrenceListProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <SummaryList
      data={occurrences}
      renderItem={({ item, index }) => (
        <CardCell isFirst={index === 0} isLast={index === occurrences.length - 1}>
          <OccurrenceRow occurrence={item} tone={SOURCE_TONES[item.source]} onEdit={() => onEdit(item)} />
        </CardCell>
      )}
      summary={summary}
      heading={heading}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { marginBottom: spacing.xs },
  footer: { marginTop: spacing.md },
});
