import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { ChartSlice } from '../../lib/assets';
import { CHART_COLORS } from '../../theme/colors';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Touchable } from '../shared/Touchable';
import { DonutChart } from './DonutChart';

const CHART_SIZE = 144;
/** Leaves room for large text in the center. */
const STACKED_CHART_SIZE = 232;

interface CategoryChartCardProps {
  assetsKrw: string;
  slices: ChartSlice[];
  selectedSlice: ChartSlice | undefined;
  onSelect: (sliceId: ChartSlice['id'] | null) => void;
}

export function CategoryChartCard({ assetsKrw, slices, selectedSlice, onSelect }: CategoryChartCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCompactKrw } = useFormatters();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const toggleSlice = ({ id }: ChartSlice): void => onSelect(id === selectedSlice?.id ? null : id);
  return (
    <Card>
      <View style={[styles.content, isCompact && styles.stackedContent]}>
        <DonutChart
          size={isCompact ? STACKED_CHART_SIZE : CHART_SIZE}
          slices={slices}
          selectedSlice={selectedSlice}
          onSelect={toggleSlice}
        >
          <AppText variant="caption" color="onSurfaceVariant">
            {t('assets.totalAssets')}
          </AppText>
          <AppText variant="cardTitle">{formatCompactKrw(assetsKrw)}</AppText>
        </DonutChart>
        <View
          role="radiogroup"
          aria-label={t('assets.chart.filter')}
          style={isCompact ? styles.stackedLegend : styles.legend}
        >
          {slices.map((slice, index) => {
            const isSelected = slice.id === selectedSlice?.id;
            return (
              <Touchable
                key={slice.id}
                role="radio"
                aria-checked={isSelected}
                onPress={() => toggleSlice(slice)}
                style={[styles.legendRow, isSelected && styles.selectedLegendRow]}
              >
                <View style={[styles.swatch, { backgroundColor: CHART_COLORS[index] }]} />
                <AppText variant="secondary" color="onSurfaceVariant" style={styles.legendLabel}>
                  {slice.id === 'remainder' ? t('assets.chart.remainder') : t(`assets.categories.${slice.id}`)}
                </AppText>
                <AppText variant="secondary" weight="semibold" style={styles.share}>
                  {slice.sharePct === 0 ? '<1' : slice.sharePct}%
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
      {selectedSlice && (
        <Button label={t('assets.chart.showAll')} variant="text" size="small" onPress={() => onSelect(null)} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  stackedContent: { flexDirection: 'column' },
  legend: { flex: 1, marginRight: -spacing.sm },
  stackedLegend: { alignSelf: 'stretch', marginHorizontal: -spacing.sm },
  legendRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  selectedLegendRow: { backgroundColor: colors.primaryContainer },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  legendLabel: { flex: 1 },
  share: { flexShrink: 0 },
}));
