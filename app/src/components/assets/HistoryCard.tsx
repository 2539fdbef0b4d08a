import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNetWorthHistory } from '../../api/assets';
import type { HistoryRange, NetWorthHistory } from '../../api/types';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { QueryView } from '../shared/QueryView';
import { SegmentedControl } from '../shared/SegmentedControl';
import { HistoryChart, HistoryChartSkeleton } from './HistoryChart';

const RANGES: HistoryRange[] = ['month', 'quarter', 'year', 'all'];

/** `monthHistory` comes with the overview; a longer range is loaded when it is selected. */
export function HistoryCard({ monthHistory }: { monthHistory: NetWorthHistory }): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState<HistoryRange>('month');
  return (
    <Card>
      <View style={styles.content}>
        <AppText variant="cardTitle">{t('assets.history.title')}</AppText>
        {range === 'month' ? (
          <HistoryChart history={monthHistory} range={range} />
        ) : (
          <HistoryLoader key={range} range={range} />
        )}
        <SegmentedControl
          options={RANGES.map((value) => ({ value, label: t(`assets.history.ranges.${value}`) }))}
          selectedValue={range}
          onSelect={setRange}
        />
      </View>
    </Card>
  );
}

function HistoryLoader({ range }: { range: HistoryRange }): ReactNode {
  return (
    <QueryView query={useNetWorthHistory(range)} skeleton={<HistoryChartSkeleton />}>
      {(history) => <HistoryChart history={history} range={range} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingVertical: spacing.lg },
});
