import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

export function PinDots({ length, enteredCount }: { length: number; enteredCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('auth.pin.progress', { enteredCount, length })}
      style={styles.dots}
    >
      {Array.from({ length }, (_, index) => (
        <View key={index} style={[styles.dot, index < enteredCount && styles.filledDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: 'row', gap: spacing.lg, marginTop: spacing.xxl, marginBottom: spacing.md },
  dot: { width: 16, height: 16, borderRadius: radius.pill, backgroundColor: colors.border },
  filledDot: { backgroundColor: colors.primary },
}));
