import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getDayOfMonth } from '../../lib/dates';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

export function DateTile({ date, tone }: { date: string; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppText variant="tab" numberOfLines={1} color={tone} style={styles.month}>
        {formatDate(date, 'month')}
      </AppText>
      <AppText variant="cardTitle" numberOfLines={1} color={tone}>
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexShrink: 0,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  month: { textTransform: 'uppercase', marginTop: spacing.xxs, marginBottom: -spacing.xxs },
});
