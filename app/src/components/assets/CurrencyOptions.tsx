import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExchangeRates } from '../../api/assets';
import { useCurrencyLabel } from '../../hooks/useCurrencyLabel';
import { sortCurrencies } from '../../lib/currencies';
import { ChoiceRow } from '../shared/ChoiceRow';
import { ErrorState } from '../shared/ErrorState';
import { Skeleton } from '../shared/Skeleton';

interface CurrencyOptionsProps {
  selectedCurrency: string;
  onSelect: (currency: string) => void;
}

/** Offers won and the currencies that have a rate. */
export function CurrencyOptions({ selectedCurrency, onSelect }: CurrencyOptionsProps): ReactNode {
  const { t } = useTranslation();
  const getCurrencyLabel = useCurrencyLabel();
  const { data, error, isPending, refetch } = useExchangeRates();
  const foreignCurrencies = data?.items.map(({ currency }) => currency) ?? [];
  return (
    <>
      <View role="radiogroup" aria-label={t('assets.form.currency')}>
        {sortCurrencies(['KRW', ...foreignCurrencies]).map((currency) => (
          <ChoiceRow
            key={currency}
            title={getCurrencyLabel(currency)}
            isSelected={currency === selectedCurrency}
            onPress={() => onSelect(currency)}
          />
        ))}
      </View>
      {isPending && <Skeleton rowCounts={[3]} />}
      {!data && error && (
        <ErrorState error={error} title={t('assets.form.ratesFailed')} onRetry={() => void refetch()} />
      )}
    </>
  );
}
