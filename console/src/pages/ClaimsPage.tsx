import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimQueue } from '../api/claims';
import type { QueuedClaim, TreatmentType } from '../api/types';
import { ClaimReview } from '../components/claims/ClaimReview';
import { ReviewQueue } from '../components/review/ReviewQueue';
import { StateFilter } from '../components/review/StateFilter';
import { FilterSelect } from '../components/shared/FilterSelect';
import { useQueueView } from '../hooks/useQueueView';
import { useUrlFilters } from '../hooks/useUrlFilters';
import type { QueueItem } from '../lib/queueItems';
import { useCurrentAccount } from '../state/AccountContext';

const STATES = ['submitted', 'in_review', 'more_info', 'approved', 'paid', 'rejected'] as const;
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
    state: view === 'all' ? (getOption('state', STATES) ?? 'all') : 'open',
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
    reviewerId,
    reviewerName,
  }: QueuedClaim): QueueItem {
    const assigneeName = state === 'in_review' ? reviewerName : null;
    const captionParts = [treatmentType && t(`claims.treatmentTypes.${treatmentType}`), assigneeName];
    return {
      id,
      referenceNo: claimNo,
      memberName,
      caption: captionParts.filter(Boolean).join(' · '),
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
          {view === 'all' && <StateFilter states={STATES} />}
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
