import { countDaysUntil } from '@ondam/app/src/lib/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { StatusBadge } from '../shared/StatusBadge';

export function DueBadge({ dueDate }: { dueDate: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dayCount = countDaysUntil(dueDate);
  if (dayCount < 0) {
    return <StatusBadge tone="error">{t('queue.daysLate', { count: -dayCount })}</StatusBadge>;
  }
  if (dayCount <= 1) {
    return <StatusBadge tone="warning">{t(dayCount === 0 ? 'queue.today' : 'queue.tomorrow')}</StatusBadge>;
  }
  return <StatusBadge tone="neutral">{formatDate(dueDate, 'monthDay')}</StatusBadge>;
}
