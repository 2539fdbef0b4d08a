import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimQueue } from '../api/claims';
import type { ClaimState, QueuedClaim, TreatmentType } from '../api/types';
import { ClaimReview } from '../components/claims/ClaimReview';
import { ReviewQueue } from '../components/review/ReviewQueue';
import { StateFilter } from '../components/review/StateFilter';
import { FilterSelect } from '../components/shared/FilterSelect';
import { DEFAULT_STATE_FILTERS, type QueueView, useQueueView } from '../hooks/useQueueView';
import { useUrlFilters } from '../hooks/useUrlFilters';
import type { QueueItem } from '../lib/queueItems';
import { useCurrentAccount } from '../state/AccountContext';

/** A claim in more_info is not due, so Open and Mine list it only when that status is chosen. */
const STATE_OPTIONS: Record<QueueView, Exclude<ClaimState, 'draft'>[]> = {
  open: ['submitted', 'in_review', 'more_info'],
  mine: ['more_info'],
  closed: ['approved', 'paid', 'rejected'],
  search: ['submitted', 'in_review', 'more_info', 'approved', 'paid', 'rejected'],
};
const TREATMENT_TYPES: TreatmentType[] = [
  'outpatient',
  'inpatient',
  'surgery',
  'fracture_or_burn',
  'cancer',
  'disability',
];

export function ClaimsPage(): ReactElement {
  const { t } = useTranslation();
  const account = useCurrentAccount();
  const view = useQueueView('claims');
  const { search, getOption } = useUrlFilters();
  const query = useClaimQueue({
    state: getOption('state', STATE_OPTIONS[view]) ?? DEFAULT_STATE_FILTERS[view],
    assignee: view === 'mine' ? 'me' : undefined,
    treatmentType: getOption('treatmentType', TREATMENT_TYPES),
    search,
  });

  function mapToQueueItem({
    id,
    claimNo,
    memberName,
    state,
    dueDate,
    treatmentType,
    documentCount,
    reviewerId,
    reviewerName,
  }: QueuedClaim): QueueItem {
    const summaryParts = [
      treatmentType && t(`claims.treatmentTypes.${treatmentType}`),
      t('claims.fileCount', { count: documentCount }),
    ];
    return {
      id,
      memberName,
      captions: [
        summaryParts.filter(Boolean).join(' · '),
        view === 'search' ? claimNo : null,
        state === 'in_review' && reviewerId !== account.id ? t('claims.assignee', { name: reviewerName }) : null,
      ],
      state,
      dueDate,
      isAvailable: state === 'submitted' || (state === 'in_review' && reviewerId === account.id),
    };
  }

  return (
    <ReviewQueue
      queueName="claims"
      query={query}
      items={query.data?.map(mapToQueueItem) ?? []}
      review={ClaimReview}
      filters={
        <>
          <StateFilter
            states={STATE_OPTIONS[view]}
            anyLabel={t(DEFAULT_STATE_FILTERS[view] === 'open' ? 'queue.toReview' : 'queue.anyState')}
          />
          <FilterSelect
            name="treatmentType"
            label={t('claims.treatment')}
            anyLabel={t('claims.anyTreatment')}
            options={TREATMENT_TYPES}
            getOptionLabel={(type) => t(`claims.treatmentTypes.${type}`)}
          />
        </>
      }
    />
  );
}
