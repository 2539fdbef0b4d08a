import type { Tone } from '@ondam/app/src/theme/colors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClaimState } from '../../api/types';
import { StatusBadge } from '../shared/StatusBadge';

const STATE_TONES: Record<ClaimState, Tone> = {
  draft: 'neutral',
  submitted: 'neutral',
  in_review: 'primary',
  more_info: 'warning',
  approved: 'success',
  rejected: 'error',
  paid: 'success',
};

export function StateBadge({ state }: { state: ClaimState }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge tone={STATE_TONES[state]}>{t(`review.states.${state}`)}</StatusBadge>;
}
