import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IrpApplication } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { ReviewTimeline, type TimelineEvent } from '../review/ReviewTimeline';
import { FactList } from '../shared/FactList';

export function IrpDetails({ application }: { application: IrpApplication }): ReactElement {
  const { t } = useTranslation();
  const { formatAccount, formatDate, formatKrw } = useFormatters();
  const { member, state, submittedAt, decidedAt, reviewerName, rejectionReason } = application;

  const events: TimelineEvent[] = [];
  if (submittedAt) {
    events.push({ title: t('review.events.submitted'), at: submittedAt });
  }
  if (decidedAt) {
    events.push({
      title: t(`review.events.${state}`),
      at: decidedAt,
      staffName: reviewerName,
      message: rejectionReason,
    });
  }

  return (
    <>
      <FactList
        facts={[
          { label: t('review.member'), value: member.name },
          { label: t('irp.birthDate'), value: formatDate(member.birthDate) },
          { label: t('irp.employer'), value: application.employer ?? t('irp.selfEmployed') },
          { label: t('irp.monthlyAmount'), value: formatKrw(application.monthlyKrw) },
          { label: t('irp.linkedAccount'), value: formatAccount(application.linkedAccount) },
        ]}
      />
      <ReviewTimeline events={events} />
    </>
  );
}
