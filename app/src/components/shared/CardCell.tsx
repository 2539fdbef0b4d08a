import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

interface CardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that a list can virtualize the rows of that card. */
export function CardCell({ isFirst, isLast, children }: CardCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      <View style={!isFirst && styles.divider}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
