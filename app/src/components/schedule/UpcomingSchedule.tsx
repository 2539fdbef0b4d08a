import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpcomingSchedule } from '../../api/schedule';
import type { Occurrence } from '../../api/types';
import { countDaysUntil, getMonth } from '../../lib/dates';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { SectionHeader } from '../shared/SectionHeader';
import { Skeleton } from '../shared/Skeleton';
import { AddScheduleRow } from './AddScheduleRow';
import { OccurrenceRow } from './OccurrenceRow';

const DUE_SOON_DAY_COUNT = 7;

/** Home's section with the next three items. */
export function UpcomingSchedule(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('schedule.upcoming.title')}
        link={{ label: t('schedule.upcoming.link'), onPress: () => navigation.navigate('Schedule') }}
      />
      <UpcomingList />
    </>
  );
}

function UpcomingList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, isPending, refetch } = useUpcomingSchedule();
  if (isPending) {
    return <Skeleton rowCounts={[3]} />;
  }
  return (
    <Card>
      {data?.items.map((occurrence) => (
        <UpcomingRow key={occurrence.id} occurrence={occurrence} />
      ))}
      {data?.areContractsIncluded === false && (
        <ListRow
          leading={<IconTile icon="alert-circle" tone="warning" />}
          title={t('schedule.contractsMissing.title')}
          subtitle={t('schedule.contractsMissing.message')}
        />
      )}
      {data?.areContractsIncluded && data.items.length === 0 && (
        <AddScheduleRow
          title={t('schedule.upcoming.empty')}
          onPress={() => navigation.navigate('Schedule', { action: 'add' })}
        />
      )}
      {!data && (
        <ListRow
          leading={<IconTile icon="cloud-offline-outline" tone="neutral" />}
          title={t('schedule.loadFailed')}
          subtitle={t('common.tapToRetry')}
          trailingIcon="refresh"
          trailingIconColor="primary"
          onPress={() => void refetch()}
        />
      )}
    </Card>
  );
}

function UpcomingRow({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayCount = countDaysUntil(occurrence.date);
  return (
    <OccurrenceRow
      occurrence={occurrence}
      tone={dayCount <= DUE_SOON_DAY_COUNT ? 'primary' : 'neutral'}
      note={t(`schedule.upcoming.due.${getDueKey(dayCount)}`, { dayCount })}
      onEdit={() => navigation.navigate('Schedule', { month: getMonth(occurrence.date) })}
    />
  );
}

function getDueKey(dayCount: number): 'past' | 'today' | 'tomorrow' | 'inDays' {
  if (dayCount < 0) {
    return 'past';
  }
  if (dayCount === 0) {
    return 'today';
  }
  return dayCount === 1 ? 'tomorrow' : 'inDays';
}
