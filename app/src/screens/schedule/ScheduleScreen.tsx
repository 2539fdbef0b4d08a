import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleMonth } from '../../api/schedule';
import type { Occurrence } from '../../api/types';
import { OfflineBanner } from '../../components/connectivity/OfflineBanner';
import { DueRemindersCard } from '../../components/due-reminders/DueRemindersCard';
import { AddScheduleRow } from '../../components/schedule/AddScheduleRow';
import { MonthCalendar } from '../../components/schedule/MonthCalendar';
import { OccurrenceList } from '../../components/schedule/OccurrenceList';
import { ScheduleHeading } from '../../components/schedule/ScheduleHeading';
import { ScheduleItemSheet } from '../../components/schedule/ScheduleItemSheet';
import { ShortfallBanner } from '../../components/schedule/ShortfallBanner';
import { Banner } from '../../components/shared/Banner';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { QueryView } from '../../components/shared/QueryView';
import { IconButton } from '../../components/shared/IconButton';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { Skeleton } from '../../components/shared/Skeleton';
import { useAddAction } from '../../hooks/useAddAction';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSyncContractsAndConnections } from '../../hooks/useSyncContractsAndConnections';
import { getMonth, getToday } from '../../lib/dates';
import { getMonthAfterSave } from '../../lib/schedule';
import type { RootScreenProps } from '../../navigation/routes';

export function ScheduleScreen({ route, navigation }: RootScreenProps<'Schedule'>): ReactNode {
  const { t } = useTranslation();
  // A route parameter, because a tapped reminder changes it while this screen is open.
  const month = route.params?.month ?? getMonth(getToday());
  const [pressedDate, setPressedDate] = useState<string | null>(null);
  const selectedDate = pressedDate?.startsWith(month) ? pressedDate : null;
  const [sheet, setSheet] = useState<{ item?: Occurrence } | null>(null);
  const query = useScheduleMonth(month);
  const refreshControl = useRefreshControl(useSyncContractsAndConnections());
  const isWide = useIsWideLayout();
  const occurrences = query.data?.items ?? [];
  const defaultDate = month === getMonth(getToday()) ? getToday() : `${month}-01`;
  const openEmptySheet = (): void => setSheet({});

  useAddAction(route.params?.action, () => {
    navigation.setParams({ action: undefined });
    openEmptySheet();
  });

  function showMonth(nextMonth: string): void {
    navigation.setParams({ month: nextMonth });
    setPressedDate(null);
  }

  const summary = (
    <>
      {query.data && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
      {query.data?.areContractsIncluded === false && (
        <Banner
          tone="warning"
          title={t('schedule.contractsMissing.title')}
          message={t('schedule.contractsMissing.message')}
        />
      )}
      <ShortfallBanner />
      <MonthCalendar
        month={month}
        occurrences={occurrences}
        selectedDate={selectedDate}
        onChangeMonth={showMonth}
        onSelectDate={setPressedDate}
      />
      {isWide && <DueRemindersCard />}
    </>
  );

  return (
    <ScreenFrame
      title={t('schedule.title')}
      refreshControl={refreshControl}
      headerIcons={
        isWide ? (
          <Button icon="add" label={t('schedule.add')} size="small" onPress={openEmptySheet} />
        ) : (
          <IconButton icon="add" label={t('schedule.add')} onPress={openEmptySheet} />
        )
      }
    >
      <OccurrenceList
        occurrences={selectedDate ? occurrences.filter(({ date }) => date === selectedDate) : occurrences}
        summary={summary}
        heading={
          <ScheduleHeading
            month={month}
            totalKrw={occurrences.length > 0 ? query.data?.totalKrw : undefined}
            selectedDate={selectedDate}
            onClearDate={() => setPressedDate(null)}
          />
        }
        placeholder={
          <QueryView query={query} skeleton={<Skeleton rowCounts={[3]} />}>
            {() => (
              <Card>
                <AddScheduleRow
                  title={t(`schedule.empty.${selectedDate ? 'day' : 'month'}`)}
                  onPress={openEmptySheet}
                />
              </Card>
            )}
          </QueryView>
        }
        footer={isWide ? undefined : <DueRemindersCard />}
        refreshControl={refreshControl}
        onEdit={(item) => setSheet({ item })}
      />
      {sheet && (
        <ScheduleItemSheet
          item={sheet.item}
          defaultDate={selectedDate ?? defaultDate}
          onSaved={(values) => showMonth(getMonthAfterSave(values, month))}
          onClose={() => setSheet(null)}
        />
      )}
    </ScreenFrame>
  );
}
