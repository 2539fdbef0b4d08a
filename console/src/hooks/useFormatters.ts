import { type DateStyle, formatDate, formatSeoulTime } from '@ondam/app/src/lib/dateFormats';
import { getSeoulDate } from '@ondam/app/src/lib/dates';
import { formatKrw } from '@ondam/app/src/lib/money';
import type { PaymentAccount } from '../api/types';
import { useLanguage } from './useLanguage';

interface Formatters {
  formatKrw: (amountKrw: string) => string;
  formatDate: (date: string, style?: DateStyle) => string;
  formatDateTime: (instant: string) => string;
  formatAccount: (account: PaymentAccount) => string;
  selectTranslation: (koreanText: string, englishText: string) => string;
}

/** Formatters bound to the current language. */
export function useFormatters(): Formatters {
  const language = useLanguage();
  const selectTranslation = (koreanText: string, englishText: string): string =>
    language === 'ko' ? koreanText : englishText;

  return {
    formatKrw: (amountKrw) => formatKrw(amountKrw, language),
    formatDate: (date, style = 'full') => formatDate(date, style, language),
    formatDateTime: (instant) =>
      `${formatDate(getSeoulDate(instant), 'full', language)} ${formatSeoulTime(instant, language)}`,
    formatAccount: ({ bankName, bankNameEn, lastFourDigits }) =>
      `${selectTranslation(bankName, bankNameEn)} ···${lastFourDigits}`,
    selectTranslation,
  };
}
