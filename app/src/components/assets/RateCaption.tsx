import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExchangeRate } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDecimal } from '../../lib/money';
import { AppText } from '../shared/AppText';

export function RateCaption({ currency, unitCount, rateKrw, rateDate }: ExchangeRate): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <AppText variant="caption" color="caption">
      {t('assets.rate', { currency, unitCount, rate: formatDecimal(rateKrw), date: formatDate(rateDate, 'monthDay') })}
    </AppText>
  );
}
