import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function Chip({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.chip}>
      <AppText variant="secondary" weight="semibold" color="onSurfaceVariant">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
