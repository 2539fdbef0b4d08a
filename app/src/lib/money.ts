import { Big } from 'big.js';
import type { Language } from './language';

const KOREAN_UNITS = ['', '만', '억', '조'];
const COMPACT_UNITS = {
  ko: { base: 10_000, names: KOREAN_UNITS },
  en: { base: 1000, names: ['', 'K', 'M', 'B', 'T'] },
};

/** Replaces the digits and the sign of a hidden amount. Its length is fixed, so it does not reveal the magnitude. */
export const AMOUNT_MASK = '•••••';

/** Works on the decimal string, because Hermes converts the input of Intl.NumberFormat to a double. */
export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatKrw(amountKrw: string, language: Language): string {
  const sign = amountKrw.startsWith('-') ? '−' : '';
  const digits = groupDigits(amountKrw.replace('-', ''));
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}

/** Formats 1234000 as `123만 4,000원`, and 3000000 as `300만 원`. */
export function formatKoreanUnits(amountKrw: string): string {
  const groups = amountKrw.split(/(?=(?:\d{4})+$)/).map((group) => group.replace(/^0+/, ''));
  const terms = groups.map(
    (group, index) => group && `${groupDigits(group)}${KOREAN_UNITS[groups.length - 1 - index]}`,
  );
  const text = terms.filter(Boolean).join(' ') || '0';
  return /\d$/.test(text) ? `${text}원` : `${text} 원`;
}

/** Shortens an amount that is not negative: 319313400 is `3.2억` or `₩319M`. */
export function formatCompactKrw(amountKrw: string, language: Language): string {
  const { base, names } = COMPACT_UNITS[language];
  let value = new Big(amountKrw);
  let unitIndex = 0;
  while (value.round().gte(base) && unitIndex < names.length - 1) {
    value = value.div(base);
    unitIndex += 1;
  }
  const digits = groupDecimal(value.round(value.lt(100) ? 1 : 0).toFixed());
  return language === 'ko' ? `${digits}${names[unitIndex] || '원'}` : `₩${digits}${names[unitIndex]}`;
}

/** A rate or a foreign amount. A fraction has at least two digits: 1380.1 is `1,380.10`. */
export function formatDecimal(decimal: string): string {
  return groupDecimal(decimal.replace(/\.\d$/, '$&0')).replace('-', '−');
}

function groupDecimal(decimal: string): string {
  return decimal.replace(/\d+/, groupDigits);
}

export function sumKrw(amountsKrw: string[]): string {
  return amountsKrw.reduce((total, amountKrw) => total.plus(amountKrw), new Big(0)).toFixed();
}

export function subtractKrw(minuendKrw: string, subtrahendKrw: string): string {
  return new Big(minuendKrw).minus(subtrahendKrw).toFixed();
}
