import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClaimState } from '../../api/types';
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

export function ClaimStateBadge({ state }: { state: ClaimState }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`claims.states.${state}`)} tone={STATE_TONES[state]} />;
}
