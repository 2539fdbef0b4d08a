import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIrpQueue } from '../api/irp';
import type { IrpApplication } from '../api/types';
import { IrpReview } from '../components/irp/IrpReview';
import { ReviewQueue } from '../components/review/ReviewQueue';
import { StateFilter } from '../components/review/StateFilter';
import { DEFAULT_STATE_FILTERS, useQueueView } from '../hooks/useQueueView';
import { useUrlFilters } from '../hooks/useUrlFilters';
import type { QueueItem } from '../lib/queueItems';

const CLOSED_STATES = ['approved', 'rejected'] as const;

export function IrpPage(): ReactElement {
  const { t } = useTranslation();
  const view = useQueueView('irp');
  const { search, getOption } = useUrlFilters();
  const selectedState = view === 'closed' ? getOption('state', CLOSED_STATES) : undefined;
  const query = useIrpQueue({ state: selectedState ?? DEFAULT_STATE_FILTERS[view], search });

  function mapToQueueItem({ id, applicationNo, member, employer, state, dueDate }: IrpApplication): QueueItem {
    return {
      id,
      memberName: member.name,
      captions: [employer ?? t('irp.selfEmployed'), view === 'search' ? applicationNo : null],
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
      filters={view === 'closed' && <StateFilter states={CLOSED_STATES} anyLabel={t('queue.anyState')} />}
    />
  );
}
