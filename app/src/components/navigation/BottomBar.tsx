import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '../../theme/tokens';

/** Floats its children above the bottom safe area, within the content column. */
export function BottomBar({ direction, children }: { direction: 'row' | 'column'; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm }]}>
      <View style={[styles.bar, { flexDirection: direction }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  bar: { ...contentColumn, flexShrink: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
