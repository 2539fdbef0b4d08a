import { useTranslation } from 'react-i18next';
import type { HistoryChange, HistoryRange } from '../api/types';
import { getCurrentYear } from '../lib/dates';
import { useAreAmountsHidden } from './useAreAmountsHidden';
import { useFormatters } from './useFormatters';

interface ChangeLabels {
  amount: string;
  /** Names the range, or the real start date of a shorter history. */
  period: string;
  /** False while amounts are hidden, because the sign is masked too. */
  isGain: boolean;
}

/** Returns the function that words a change in net worth. */
export function useChangeLabels(): (change: HistoryChange, range: HistoryRange) => ChangeLabels {
  const { t } = useTranslation();
  const { formatKrw, formatDate } = useFormatters();
  const areAmountsHidden = useAreAmountsHidden();
  return ({ amountKrw, startDate, coversRange }, range) => {
    const isGain = !areAmountsHidden && Number(amountKrw) > 0;
    const date = formatDate(startDate, startDate.startsWith(`${getCurrentYear()}`) ? 'monthDay' : 'full');
    return {
      amount: `${isGain ? '+' : ''}${formatKrw(amountKrw)}`,
      period: t(`assets.history.since.${coversRange && range !== 'all' ? range : 'date'}`, { date }),
      isGain,
    };
  };
}
