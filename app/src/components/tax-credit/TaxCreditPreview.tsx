import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaxCreditPreview } from '../../api/taxCredit';
import type { Contribution } from '../../api/types';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../shared/AppText';

const TYPING_DELAY_MS = 250;

/** What a contribution would add this year. Its line is empty until the estimate of that very amount has arrived. */
export function TaxCreditPreview({ amountKrw, frequency }: Contribution): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const isSettled = useDebouncedValue(amountKrw, TYPING_DELAY_MS) === amountKrw;
  const { data: preview } = useTaxCreditPreview(isSettled ? { amountKrw, frequency } : null);
  if (!preview) {
    // Reserves the line, so that the amount above it does not move with each key.
    return (
      <AppText aria-hidden variant="secondary">
        {'\u00a0'}
      </AppText>
    );
  }
  const { additionalCreditKrw, isLimitReached } = preview;
  return (
    <AppText
      variant="secondary"
      weight="semibold"
      color={isLimitReached ? 'onSurfaceVariant' : 'pension'}
      align="center"
    >
      {isLimitReached
        ? t(`taxCredit.previewWithoutCredit.${frequency}`)
        : t(`taxCredit.preview.${frequency}`, { credit: formatKrw(additionalCreditKrw) })}
    </AppText>
  );
}
