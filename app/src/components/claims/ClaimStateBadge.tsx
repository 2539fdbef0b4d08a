import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClaimState, ClaimSummary } from '../../api/types';
import type { Tone } from '../../theme/colors';
import { Badge } from '../shared/Badge';

const STATE_TONES: Record<ClaimState, Tone> = {
  draft: 'neutral',
  submitted: 'primary',
  in_review: 'primary',
  more_info: 'warning',
  approved: 'success',
  rejected: 'error',
  paid: 'success',
};

export function ClaimStateBadge({ claim: { state, isPayoutRefused } }: { claim: ClaimSummary }): ReactNode {
  const { t } = useTranslation();
  if (isPayoutRefused) {
    return <Badge label={t('claims.refusedPayout.badge')} tone="warning" />;
  }
  return <Badge label={t(`claims.states.${state}`)} tone={STATE_TONES[state]} />;
}
