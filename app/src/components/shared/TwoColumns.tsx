import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme/tokens';

interface TwoColumnsProps {
  /** The second column. Without one, the first has the whole width. */
  aside: ReactNode;
  /** The width of the first column relative to the second. */
  widthRatio?: number;
  children: ReactNode;
}

/** Side by side in the wide layout, otherwise stacked. Only styles differ, so a resize keeps the state of both. */
export function TwoColumns({ aside, widthRatio = 1, children }: TwoColumnsProps): ReactNode {
  const isWide = useIsWideLayout();
  // Lets an empty or error state center itself in a phone's screen, as it does outside this component.
  const fillStyle = !isWide && !aside && styles.fill;
  return (
    <View style={[isWide ? styles.row : styles.stack, fillStyle]}>
      <View style={[styles.stack, isWide && { flex: widthRatio }, fillStyle]}>{children}</View>
      {aside ? <View style={[styles.stack, isWide && styles.aside]}>{aside}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl },
  stack: { gap: spacing.md },
  fill: { flexGrow: 1 },
  aside: { flex: 1 },
});
