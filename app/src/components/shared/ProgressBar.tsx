import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface ProgressBarProps {
  value: number;
  maxValue: number;
  /** States the progress in words, for screen readers too. */
  caption: string;
}

export function ProgressBar({ value, maxValue, caption }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(value / maxValue) * 100}%` }]} />
      </View>
      <AppText variant="caption" color="caption">
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.headerCardBorder,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
