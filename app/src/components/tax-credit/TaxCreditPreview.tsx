import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaxCreditPreview } from '../../api/taxCredit';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../shared/AppText';

const TYPING_DELAY_MS = 250;

/** What `monthlyKrw` would add this year. It shows nothing until the estimate of that very amount has arrived. */
export function TaxCreditPreview({ monthlyKrw }: { monthlyKrw: string }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const isSettled = useDebouncedValue(monthlyKrw, TYPING_DELAY_MS) === monthlyKrw;
  const { data: preview } = useTaxCreditPreview(isSettled ? monthlyKrw : null);
  if (!preview) {
    return null;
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
        ? t('taxCredit.previewWithoutCredit')
        : t('taxCredit.preview', { credit: formatKrw(additionalCreditKrw) })}
    </AppText>
  );
}
