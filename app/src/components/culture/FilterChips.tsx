import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Chip } from '../shared/Chip';

const PUBLIC_FILTERS = ['all', 'book', 'exhibition', 'performance', 'literature'] as const;
/** Bookmarks come early, because the last chips are off screen on a phone. */
export const MEMBER_FILTERS = ['all', 'bookmarks', 'book', 'exhibition', 'performance', 'literature'] as const;

export type ChipFilter = (typeof MEMBER_FILTERS)[number];

interface FilterChipsProps {
  selectedFilter: ChipFilter;
  hasBookmarks: boolean;
  onSelect: (filter: ChipFilter) => void;
}

export function FilterChips({ selectedFilter, hasBookmarks, onSelect }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={t('culture.filterLabel')} style={styles.chips}>
        {(hasBookmarks ? MEMBER_FILTERS : PUBLIC_FILTERS).map((filter) => (
          <Chip
            key={filter}
            label={t(`culture.filters.${filter}`)}
            isSelected={filter === selectedFilter}
            onPress={() => onSelect(filter)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
