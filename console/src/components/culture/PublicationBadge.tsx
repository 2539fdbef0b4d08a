import type { Tone } from '@ondam/app/src/theme/colors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublicationState } from '../../api/types';
import { StatusBadge } from '../shared/StatusBadge';

const STATE_TONES: Record<PublicationState, Tone> = {
  unpublished: 'neutral',
  scheduled: 'warning',
  published: 'success',
};

export function PublicationBadge({ state }: { state: PublicationState }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge tone={STATE_TONES[state]}>{t(`culture.states.${state}`)}</StatusBadge>;
}
