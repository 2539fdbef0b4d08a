import { Group, Text } from '@mantine/core';
import { getToday } from '@ondam/app/src/lib/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import type { PlannedDay } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { StatusBadge } from '../shared/StatusBadge';
import classes from './DailyPlanGrid.module.css';

export function DailyPlanGrid({ days }: { days: PlannedDay[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { search } = useLocation();
  return (
    <ol className={classes.grid} aria-label={t('culture.tabs.daily')}>
      {days.map(({ date, id, title, author, isScheduled }) => (
        <li key={date}>
          <Link
            to={{ pathname: `/culture/daily/${id}`, search }}
            className={classes.day}
            aria-current={date === getToday() && 'date'}
          >
            <Group justify="space-between" gap={4} wrap="nowrap">
              <Text size="xs" c="dimmed" fw={600}>
                {date === getToday() ? t('culture.daily.today') : formatDate(date, 'weekday')}
              </Text>
              <StatusBadge tone={isScheduled ? 'primary' : 'neutral'}>
                {t(isScheduled ? 'culture.daily.scheduled' : 'culture.daily.rotation')}
              </StatusBadge>
            </Group>
            <Text fw={600} lineClamp={2}>
              {title}
            </Text>
            <Text size="xs" c="dimmed" truncate>
              {author}
            </Text>
          </Link>
        </li>
      ))}
    </ol>
  );
}
