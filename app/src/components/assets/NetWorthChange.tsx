import type { ReactNode } from 'react';
import type { HistoryChange, HistoryRange } from '../../api/types';
import { useChangeLabels } from '../../hooks/useChangeLabels';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../shared/AppText';

export function NetWorthChange({ change, range }: { change: HistoryChange; range: HistoryRange }): ReactNode {
  const getChangeLabels = useChangeLabels();
  const isKorean = useLanguage() === 'ko';
  const { amount, period, isGain } = getChangeLabels(change, range);
  return (
    <AppText variant="secondary" color="onSurfaceVariant">
      {isKorean && `${period} `}
      <AppText variant="secondary" weight="semibold" color={isGain ? 'success' : 'onSurface'}>
        {amount}
      </AppText>
      {!isKorean && ` ${period}`}
    </AppText>
  );
}
