import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { radius, spacing } from '../../theme/tokens';
import { type IconAppearance, IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ShortcutTileProps extends IconAppearance {
  label: string;
  /** Its share of a wrapping row; by default its label's width. With large text the tile becomes a full-width row. */
  width?: DimensionValue;
  isDisabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function ShortcutTile({
  icon,
  tone,
  label,
  width,
  isDisabled = false,
  onPress,
  children,
}: ShortcutTileProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isCompact ? styles.row : { width }]}
    >
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  row: {
    width: '100%',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
