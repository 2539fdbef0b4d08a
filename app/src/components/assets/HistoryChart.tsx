import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryRange, NetWorthHistory } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useMaskLabel } from '../../hooks/useMaskLabel';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Placeholder, SkeletonFrame } from '../shared/Skeleton';
import { SplitRow } from '../shared/SplitRow';
import { LineChart } from './LineChart';
import { NetWorthChange } from './NetWorthChange';

const CHART_HEIGHT = 132;
/** Of the readout and the dates together, so that the range control stays in position while a range loads. */
const LABELS_HEIGHT = 39;

/** The line of one range, with a readout of the selected point, which is at first the latest. */
export function HistoryChart({ history, range }: { history: NetWorthHistory; range: HistoryRange }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatDate } = useFormatters();
  const getMaskLabel = useMaskLabel();
  const [selectedDate, setSelectedDate] = useState<string>();
  const { points, change } = history;
  const firstPoint = points.at(0);
  const lastPoint = points.at(-1);
  if (!change || !firstPoint || !lastPoint) {
    return (
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('assets.history.empty')}
      </AppText>
    );
  }

  const selectedPoint = points.find(({ date }) => date === selectedDate) ?? lastPoint;
  const startDate = formatDate(firstPoint.date, 'full');
  const endDate = formatDate(lastPoint.date, 'full');
  const summary = t('assets.history.summary', {
    startDate,
    endDate,
    startAmount: formatKrw(firstPoint.netWorthKrw),
    endAmount: formatKrw(lastPoint.netWorthKrw),
  });
  return (
    <View style={styles.chart}>
      <NetWorthChange change={change} range={range} />
      <SplitRow accessible style={styles.readout}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {formatDate(selectedPoint.date, 'full')}
        </AppText>
        <AppText weight="semibold" color="amount">
          {formatKrw(selectedPoint.netWorthKrw)}
        </AppText>
      </SplitRow>
      <View accessible role="img" aria-label={getMaskLabel?.(summary) ?? summary} style={styles.chart}>
        <LineChart
          points={points}
          height={CHART_HEIGHT}
          selection={{
            index: points.indexOf(selectedPoint),
            onSelect: (index) => setSelectedDate(points[index]?.date),
          }}
        />
        <SplitRow>
          <AppText variant="caption" color="caption">
            {startDate}
          </AppText>
          <AppText variant="caption" color="caption" style={styles.endDate}>
            {endDate}
          </AppText>
        </SplitRow>
      </View>
    </View>
  );
}

export function HistoryChartSkeleton(): ReactNode {
  return (
    <SkeletonFrame>
      <Placeholder width="60%" height={14} />
      <Placeholder width="100%" height={CHART_HEIGHT + LABELS_HEIGHT} />
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  endDate: { marginLeft: 'auto' },
  readout: { marginTop: spacing.sm },
});
