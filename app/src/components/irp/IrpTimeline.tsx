import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IrpApplication } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Timeline, type TimelineEntry } from '../shared/Timeline';

export function IrpTimeline({ application }: { application: IrpApplication }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { state, submittedAt, decidedAt, dueDate, contractId } = application;
  if (submittedAt === null) {
    return null;
  }

  const entries: TimelineEntry[] = [
    { status: 'done', title: t('irp.timeline.submission'), caption: formatDateTime(submittedAt) },
  ];
  if (decidedAt === null) {
    const caption = dueDate ? t('claims.timeline.expectedBy', { date: formatDate(dueDate, 'weekday') }) : undefined;
    entries.push({ status: 'upcoming', title: t('claims.timeline.decision'), caption });
  } else {
    const status = state === 'rejected' ? 'failed' : 'done';
    entries.push({ status, title: t(`irp.states.${state}`), caption: formatDateTime(decidedAt) });
  }
  if (state !== 'rejected') {
    const status = contractId === null ? 'upcoming' : 'done';
    entries.push({ status, title: t('irp.timeline.opening'), caption: t('irp.timeline.openingHint') });
  }
  return <Timeline entries={entries} />;
}
