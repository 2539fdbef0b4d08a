import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

/** A surface that draws a divider between its children. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
