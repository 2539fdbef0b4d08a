import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CultureItem } from '../../api/types';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useCultureLabels } from '../../hooks/useCultureLabels';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Placeholder, SkeletonFrame } from '../shared/Skeleton';
import { Touchable } from '../shared/Touchable';
import { CultureCover } from './CultureCover';

export function CultureGridRow({ items }: { items: CultureItem[] }): ReactNode {
  return (
    <Columns
      cells={items.map((item) => (
        <CultureTile key={item.id} item={item} />
      ))}
    />
  );
}

export function CultureGridSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  const cells = Array.from({ length: useColumnCount() }, (_, columnIndex) => (
    <View key={columnIndex}>
      <CultureCover variant="thumbnail" />
      <View style={styles.labels}>
        <Placeholder width="35%" height={10} />
        <Placeholder width="80%" height={14} />
      </View>
    </View>
  ));
  return (
    <SkeletonFrame>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Columns key={rowIndex} cells={cells} />
      ))}
    </SkeletonFrame>
  );
}

/** Keeps the column width in a row that is not full. */
function Columns({ cells }: { cells: ReactNode[] }): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: useColumnCount() }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {cells[columnIndex]}
        </View>
      ))}
    </View>
  );
}

function CultureTile({ item }: { item: CultureItem }): ReactNode {
  const navigation = useNavigation();
  const { category, summary } = useCultureLabels(item);
  return (
    <Touchable
      aria-label={[item.title, category, summary].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('CultureDetail', { itemId: item.id })}
    >
      <CultureCover item={item} variant="thumbnail" />
      <View style={styles.labels}>
        <AppText variant="caption" weight="semibold" color="primary">
          {category}
        </AppText>
        <AppText weight="semibold" language={item.language} numberOfLines={2}>
          {item.title}
        </AppText>
        {summary !== null && (
          <AppText variant="caption" color="caption" numberOfLines={2}>
            {summary}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  labels: { paddingTop: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: spacing.xxs },
});
