import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '../../theme/tokens';

/** Holds a screen's main buttons above the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
