import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CultureItem } from '../../api/types';
import { useCultureLabels } from '../../hooks/useCultureLabels';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { GridRow } from '../shared/GridRow';
import { Placeholder, SkeletonFrame } from '../shared/Skeleton';
import { Touchable } from '../shared/Touchable';
import { CultureCover } from './CultureCover';

export function CultureGridRow({ items, columnCount }: { items: CultureItem[]; columnCount: number }): ReactNode {
  return (
    <GridRow
      columnCount={columnCount}
      cells={items.map((item) => (
        <CultureTile key={item.id} item={item} />
      ))}
    />
  );
}

export function CultureGridSkeleton({ rowCount, columnCount }: { rowCount: number; columnCount: number }): ReactNode {
  const cells = Array.from({ length: columnCount }, (_, columnIndex) => (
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
        <GridRow key={rowIndex} columnCount={columnCount} cells={cells} />
      ))}
    </SkeletonFrame>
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
  labels: { paddingTop: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: spacing.xxs },
});
