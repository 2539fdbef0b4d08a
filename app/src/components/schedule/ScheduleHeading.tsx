import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getMonth, getToday } from '../../lib/dates';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { SplitRow } from '../shared/SplitRow';

interface ScheduleHeadingProps {
  month: string;
  totalKrw?: string;
  selectedDate: string | null;
  onClearDate: () => void;
}

/** The month with its total, or the selected day with the way back to the month. */
export function ScheduleHeading({ month, totalKrw, selectedDate, onClearDate }: ScheduleHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatKrw } = useFormatters();
  const monthTitle = month === getMonth(getToday()) ? t('schedule.thisMonth') : formatDate(`${month}-01`, 'yearMonth');
  return (
    <SplitRow style={styles.heading}>
      <AppText role="heading" variant="section" color="heading">
        {selectedDate ? formatDate(selectedDate, 'weekday') : monthTitle}
      </AppText>
      {selectedDate && <Button label={t('schedule.wholeMonth')} variant="text" size="small" onPress={onClearDate} />}
      {!selectedDate && totalKrw !== undefined && (
        <AppText weight="semibold">{t('schedule.total', { amount: formatKrw(totalKrw) })}</AppText>
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, marginHorizontal: spacing.xs },
});
