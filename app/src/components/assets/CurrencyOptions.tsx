import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExchangeRates } from '../../api/assets';
import { useCurrencyLabel } from '../../hooks/useCurrencyLabel';
import { sortCurrencies } from '../../lib/currencies';
import { ErrorState } from '../shared/ErrorState';
import { ListRow } from '../shared/ListRow';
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
          <ListRow
            key={currency}
            role="radio"
            aria-checked={currency === selectedCurrency}
            title={getCurrencyLabel(currency)}
            trailingIcon={currency === selectedCurrency ? 'checkmark-circle' : 'ellipse-outline'}
            trailingIconColor={currency === selectedCurrency ? 'primary' : 'outline'}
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
