import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIrpQueue } from '../api/irp';
import type { IrpApplication } from '../api/types';
import { IrpReview } from '../components/irp/IrpReview';
import { ReviewQueue } from '../components/review/ReviewQueue';
import { StateFilter } from '../components/review/StateFilter';
import { useQueueView } from '../hooks/useQueueView';
import { useUrlFilters } from '../hooks/useUrlFilters';
import type { QueueItem } from '../lib/queueItems';

const STATES = ['approved', 'rejected'] as const;

export function IrpPage(): ReactElement {
  const { t } = useTranslation();
  const view = useQueueView('irp');
  const { search, getOption } = useUrlFilters();
  const query = useIrpQueue({ state: view === 'all' ? (getOption('state', STATES) ?? 'all') : 'open', search });

  function mapToQueueItem({ id, applicationNo, member, employer, state, dueDate }: IrpApplication): QueueItem {
    return {
      id,
      referenceNo: applicationNo,
      memberName: member.name,
      caption: employer ?? t('irp.selfEmployed'),
      state,
      dueDate,
      isAvailable: state === 'submitted',
    };
  }

  return (
    <ReviewQueue
      queueName="irp"
      query={query}
      items={query.data?.map(mapToQueueItem) ?? []}
      review={IrpReview}
      filters={view === 'all' && <StateFilter states={STATES} />}
    />
  );
}
