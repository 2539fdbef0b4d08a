import { useTranslation } from 'react-i18next';
import type { Bank, Connection, Contract, PaymentAccount } from '../api/types';
import { type DateStyle, formatDate, formatSeoulTime } from '../lib/dateFormats';
import { getSeoulDate, getToday, type Instant } from '../lib/dates';
import { AMOUNT_MASK, formatCompactKrw, formatDecimal, formatKrw } from '../lib/money';
import { useAreAmountsHidden } from './useAreAmountsHidden';
import { useLanguage } from './useLanguage';

interface Formatters {
  formatKrw: (amountKrw: string) => string;
  formatCompactKrw: (amountKrw: string) => string;
  formatForeignAmount: (amount: string, currency: string) => string;
  formatDate: (date: string, style: DateStyle) => string;
  formatDateTime: (instant: Instant) => string;
  /** Omits the year, and says "today" where it applies. */
  formatRecentTime: (instant: Instant) => string;
  formatProductName: (contract: Pick<Contract, 'productName' | 'productNameEn'>) => string;
  formatInstitutionName: (connection: Pick<Connection, 'institutionName' | 'institutionNameEn'>) => string;
  formatBankName: (bank: Bank) => string;
  formatAccount: (account: PaymentAccount) => string;
  selectTranslation: (koreanText: string, englishText: string) => string;
}

/** Formatters bound to the current language. Those of amounts return a mask while amounts are hidden. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  const areAmountsHidden = useAreAmountsHidden();
  const maskedKrw = formatKrw(AMOUNT_MASK, language);
  const selectTranslation = (koreanText: string, englishText: string): string =>
    language === 'ko' ? koreanText : englishText;
  const formatBankName = (bank: Bank): string => selectTranslation(bank.bankName, bank.bankNameEn);

  return {
    formatKrw: (amountKrw) => (areAmountsHidden ? maskedKrw : formatKrw(amountKrw, language)),
    formatCompactKrw: (amountKrw) => (areAmountsHidden ? maskedKrw : formatCompactKrw(amountKrw, language)),
    formatForeignAmount: (amount, currency) =>
      `${currency}\u00a0${areAmountsHidden ? AMOUNT_MASK : formatDecimal(amount)}`,
    formatDate: (date, style) => formatDate(date, style, language),
    formatDateTime: (instant) =>
      t('common.dateTime', {
        date: formatDate(getSeoulDate(instant), 'full', language),
        time: formatSeoulTime(instant, language),
      }),
    formatRecentTime(instant) {
      const date = getSeoulDate(instant);
      const dateText = date === getToday() ? t('common.today') : formatDate(date, 'monthDay', language);
      return t('common.dateTime', { date: dateText, time: formatSeoulTime(instant, language) });
    },
    formatProductName: (contract) => selectTranslation(contract.productName, contract.productNameEn),
    formatInstitutionName: (connection) => selectTranslation(connection.institutionName, connection.institutionNameEn),
    formatBankName,
    formatAccount: (account) => `${formatBankName(account)} ···${account.lastFourDigits}`,
    selectTranslation,
  };
}
