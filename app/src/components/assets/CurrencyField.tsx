import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useExchangeRates } from '../../api/assets';
import { isNamedCurrency, sortCurrencies } from '../../lib/currencies';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { ErrorState } from '../shared/ErrorState';
import { FieldFrame } from '../shared/FieldFrame';
import { Icon } from '../shared/Icon';
import { OptionSheet } from '../shared/OptionSheet';
import { Skeleton } from '../shared/Skeleton';
import { SplitRow } from '../shared/SplitRow';
import { Touchable } from '../shared/Touchable';
import { RateCaption } from './RateCaption';

/** Offers won and the currencies that have a rate. */
export function CurrencyField({ value, onChange }: { value: string; onChange: (currency: string) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data, error, isPending, refetch } = useExchangeRates();
  const [isChoosing, setIsChoosing] = useState(false);
  const rates = data?.items ?? [];
  const selectedRate = rates.find(({ currency }) => currency === value);
  const currencies = sortCurrencies(['KRW', ...rates.map(({ currency }) => currency)]);
  const label = t('assets.form.currency');

  function formatCurrency(currency: string): string {
    return isNamedCurrency(currency) ? `${t(`assets.currencies.${currency}`)} (${currency})` : currency;
  }

  function openOptions(): void {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  return (
    <FieldFrame label={label}>
      <Touchable aria-label={`${label}, ${formatCurrency(value)}`} onPress={openOptions} style={styles.field}>
        <AppText>{formatCurrency(value)}</AppText>
        <Icon name="chevron-down" color="caption" />
      </Touchable>
      {selectedRate && (
        <SplitRow style={styles.rate}>
          <RateCaption {...selectedRate} />
          {selectedRate.isStale && <Badge label={t('assets.row.staleRate')} tone="warning" />}
        </SplitRow>
      )}
      {isChoosing && (
        <OptionSheet
          title={label}
          options={currencies.map((currency) => ({ value: currency, label: formatCurrency(currency) }))}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        >
          {isPending && <Skeleton rowCounts={[3]} />}
          {!data && error && (
            <ErrorState error={error} title={t('assets.form.ratesFailed')} onRetry={() => void refetch()} />
          )}
        </OptionSheet>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  rate: { marginHorizontal: spacing.xs },
}));
