import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

/** The one gradient card that leads a screen. */
export function HeaderCard({ children }: { children: ReactNode }): ReactNode {
  const { gradients } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient colors={gradients.headerCard} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      {children}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.xl,
    gap: spacing.xs,
    borderRadius: radius.headerCard,
    borderWidth: 1,
    borderColor: colors.headerCardBorder,
  },
}));
