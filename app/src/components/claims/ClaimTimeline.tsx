import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim, ClaimState } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Timeline, type TimelineEntry } from '../shared/Timeline';

const EVENT_STATUSES: Partial<Record<ClaimState, TimelineEntry['status']>> = {
  more_info: 'attention',
  rejected: 'failed',
};

const UPCOMING_STAGES: Record<ClaimState, ('review' | 'decision' | 'payout')[]> = {
  draft: ['review', 'decision', 'payout'],
  submitted: ['review', 'decision', 'payout'],
  in_review: ['decision', 'payout'],
  more_info: ['decision', 'payout'],
  approved: ['payout'],
  rejected: [],
  paid: [],
};

export function ClaimTimeline({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const { formatAccount, formatDate, formatDateTime } = useFormatters();

  const { state, events, dueDate, payoutAccount, isPayoutRefused } = claim;
  const pastEntries = events.map((event, index): TimelineEntry => ({
    status: EVENT_STATUSES[event.state] ?? 'done',
    title: t(event.state === 'submitted' && index > 0 ? 'claims.timeline.resubmitted' : `claims.states.${event.state}`),
    caption: formatDateTime(event.at),
    // The status card shows the latest message.
    message: index < events.length - 1 ? event.message : null,
  }));
  const accountCaption = payoutAccount
    ? t('claims.timeline.toAccount', { account: formatAccount(payoutAccount) })
    : undefined;
  const stages = {
    review: { title: t('claims.timeline.review'), caption: t('claims.timeline.reviewHint') },
    decision: {
      title: t('claims.timeline.decision'),
      // The period starts again when the requested documents arrive.
      caption:
        dueDate && state !== 'more_info'
          ? t('claims.timeline.expectedBy', { date: formatDate(dueDate, 'weekday') })
          : t('claims.timeline.usualDuration'),
    },
    payout: {
      title: t('claims.timeline.payout'),
      caption: isPayoutRefused ? t('claims.timeline.awaitingAccount') : accountCaption,
    },
  };
  const upcomingEntries = UPCOMING_STAGES[state].map((stage): TimelineEntry => ({
    status: 'upcoming',
    ...stages[stage],
  }));
  return <Timeline entries={[...pastEntries, ...upcomingEntries]} />;
}
