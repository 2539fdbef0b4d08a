import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** Equal columns, which keep their width in a row that is not full. */
export function GridRow({ cells, columnCount }: { cells: ReactNode[]; columnCount: number }): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {cells[columnIndex]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
