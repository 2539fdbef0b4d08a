import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Occurrence } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { addMonths, getMonth, getToday, listCalendarWeeks } from '../../lib/dates';
import { listSourcesOn, SCHEDULE_SOURCES } from '../../lib/schedule';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { IconButton } from '../shared/IconButton';
import { SplitRow } from '../shared/SplitRow';
import { CalendarDay } from './CalendarDay';
import { SourceMarker } from './SourceMarker';

interface MonthCalendarProps {
  month: string;
  occurrences: Occurrence[];
  selectedDate: string | null;
  onChangeMonth: (month: string) => void;
  /** Receives null when the selected day is pressed again. */
  onSelectDate: (date: string | null) => void;
}

export function MonthCalendar({
  month,
  occurrences,
  selectedDate,
  onChangeMonth,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const weeks = listCalendarWeeks(month);
  const currentMonth = getMonth(getToday());
  return (
    <Card>
      <View style={styles.calendar}>
        <View style={styles.row}>
          <IconButton
            icon="chevron-back"
            label={t('schedule.calendar.previous')}
            onPress={() => onChangeMonth(addMonths(month, -1))}
          />
          <AppText role="heading" aria-live="polite" variant="cardTitle" align="center" style={styles.cell}>
            {formatDate(`${month}-01`, 'yearMonth')}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={t('schedule.calendar.next')}
            onPress={() => onChangeMonth(addMonths(month, 1))}
          />
        </View>
        <View aria-hidden style={[styles.row, styles.weekdays]}>
          {weeks[0]?.map((date) => (
            <AppText key={date} variant="caption" color="caption" align="center" style={styles.cell}>
              {formatDate(date, 'shortWeekday').charAt(0)}
            </AppText>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.row}>
            {week.map((date) =>
              getMonth(date) === month ? (
                <CalendarDay
                  key={date}
                  date={date}
                  sources={listSourcesOn(occurrences, date)}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date === selectedDate ? null : date)}
                />
              ) : (
                <View key={date} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
      <SplitRow style={styles.footer}>
        <Legend />
        {month !== currentMonth && (
          <Button
            label={t('schedule.calendar.today')}
            variant="text"
            size="small"
            onPress={() => onChangeMonth(currentMonth)}
          />
        )}
      </SplitRow>
    </Card>
  );
}

function Legend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {SCHEDULE_SOURCES.map((source) => (
        <View key={source} style={[styles.row, styles.legendEntry]}>
          <SourceMarker source={source} />
          <AppText variant="caption" color="caption">
            {t(`schedule.calendar.sources.${source}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.md, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  weekdays: { marginBottom: spacing.xs },
  footer: { minHeight: sizes.touchTarget },
  legend: { flexShrink: 1, paddingVertical: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendEntry: { maxWidth: '100%', gap: spacing.sm },
});
