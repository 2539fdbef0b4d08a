import { useTranslation } from 'react-i18next';
import { isNamedCurrency } from '../lib/currencies';

/** Returns the function that words an ISO 4217 code, as in `US dollar (USD)`. */
export function useCurrencyLabel(): (currency: string) => string {
  const { t } = useTranslation();
  return (currency) => (isNamedCurrency(currency) ? `${t(`assets.currencies.${currency}`)} (${currency})` : currency);
}
