import { Big } from 'big.js';
import type { Language } from './language';

const KOREAN_UNITS = ['', '만', '억', '조'];

/** Works on the decimal string, because Hermes converts the input of Intl.NumberFormat to a double. */
export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatKrw(amountKrw: string, language: Language): string {
  const sign = amountKrw.startsWith('-') ? '−' : '';
  const digits = groupDigits(amountKrw.replace('-', ''));
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}

/** Formats 1234000 as `123만 4,000원`. */
export function formatKoreanUnits(amountKrw: string): string {
  const groups = amountKrw.split(/(?=(?:\d{4})+$)/).map((group) => group.replace(/^0+/, ''));
  const terms = groups.map(
    (group, index) => group && `${groupDigits(group)}${KOREAN_UNITS[groups.length - 1 - index]}`,
  );
  return `${terms.filter(Boolean).join(' ') || '0'}원`;
}

export function sumKrw(amountsKrw: string[]): string {
  return amountsKrw.reduce((total, amountKrw) => total.plus(amountKrw), new Big(0)).toFixed();
}

export function subtractKrw(minuendKrw: string, subtrahendKrw: string): string {
  return new Big(minuendKrw).minus(subtrahendKrw).toFixed();
}
