import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { Occurrence } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { getDayOfMonth, getToday } from '../../lib/dates';
import { createThemedStyles } from '../../theme/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Touchable } from '../shared/Touchable';
import { MARKER_SIZE, SourceMarker } from './SourceMarker';

const CIRCLE_SIZE = 32;

interface CalendarDayProps {
  date: string;
  sources: Occurrence['source'][];
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({ date, sources, isSelected, onPress }: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const isToday = date === getToday();
  const labelParts = [
    formatDate(date, 'weekday'),
    ...(isToday ? [t('common.today')] : []),
    ...sources.map((source) => t(`schedule.calendar.sources.${source}`)),
  ];
  // ARIA has no selected state for a button, and the phones have no pressed state.
  const selectionProps = Platform.OS === 'web' ? { 'aria-pressed': isSelected } : { 'aria-selected': isSelected };
  const idleColor = isToday ? 'primary' : 'onSurface';
  return (
    <Touchable aria-label={labelParts.join(', ')} {...selectionProps} onPress={onPress} style={styles.day}>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="numeral"
          weight={isToday || isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'onPrimary' : idleColor}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={styles.markers}>
        {sources.map((source) => (
          <SourceMarker key={source} source={source} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: 1 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
    overflow: 'hidden',
  },
  today: { borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
  markers: { height: MARKER_SIZE, flexDirection: 'row', gap: spacing.xs },
}));
