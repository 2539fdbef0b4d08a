import { Big } from 'big.js';
import { groupDigits, sumKrw } from './money';

const MAX_AMOUNT_DIGIT_COUNT = 12;
const AMOUNT_PATTERN = /^(?:₩|KRW)?(\d*)(?:\.(\d*))?(?:원|KRW)?$/i;
const GROUPED_INTEGER_PATTERN = /^\D*(\d+|\d{1,3}([, ]\d{3})+)(\.\d*)?\D*$/;

type AmountProblem = 'empty' | 'notANumber' | 'fraction' | 'tooLarge' | 'overLimit';

export type ParsedAmount = { amountKrw: string; problem: null } | { amountKrw: null; problem: AmountProblem };

/** Reads a typed or pasted won amount. It refuses what it does not understand instead of dropping characters. */
export function parseAmount(text: string, maxAmountKrw: string | null = null): ParsedAmount {
  const normalizedText = text.normalize('NFKC').trim() || '0';
  const parts = splitAmount(normalizedText);
  if (!parts || !GROUPED_INTEGER_PATTERN.test(normalizedText)) {
    return { amountKrw: null, problem: 'notANumber' };
  }

  const { integerPart, fractionPart = '' } = parts;
  // Three zeros may be a thousands group, as in 15.000, so they are refused too.
  if (!/^0{0,2}$/.test(fractionPart)) {
    return { amountKrw: null, problem: 'fraction' };
  }
  const amountKrw = new Big(`0${integerPart}`).toFixed();
  const problem = findRangeProblem(amountKrw, maxAmountKrw);
  return problem ? { amountKrw: null, problem } : { amountKrw, problem: null };
}

function findRangeProblem(amountKrw: string, maxAmountKrw: string | null): AmountProblem | null {
  if (amountKrw === '0') {
    return 'empty';
  }
  if (amountKrw.length > MAX_AMOUNT_DIGIT_COUNT) {
    return 'tooLarge';
  }
  return maxAmountKrw !== null && new Big(amountKrw).gt(maxAmountKrw) ? 'overLimit' : null;
}

/** Grouped digits for a readable amount; otherwise the text as typed, so the member sees what to correct. */
export function formatAmountInput(text: string): string {
  const { amountKrw, problem } = parseAmount(text);
  if (problem === 'empty') {
    return '0';
  }
  return amountKrw === null ? text : groupDigits(amountKrw);
}

/** Continues from the amount on display; unreadable text is replaced. */
export function appendDigits(text: string, digits: string): string {
  const currentDigits = parseAmount(text).amountKrw ?? '';
  return (currentDigits + digits).replace(/^0+/, '').slice(0, MAX_AMOUNT_DIGIT_COUNT);
}

export function removeLastCharacter(text: string): string {
  return (parseAmount(text).amountKrw ?? text).slice(0, -1);
}

export function increaseAmount(text: string, incrementKrw: string): string {
  return sumKrw([parseAmount(text).amountKrw ?? '0', incrementKrw]);
}

export interface AmountRules {
  /** The currency's decimal places; 0 by default, as for won. */
  fractionDigitCount?: number;
  /** Accepts an empty field and zero. */
  isOptional?: boolean;
}

type FieldProblem = 'empty' | 'zero' | 'negative' | 'notANumber' | 'fraction' | 'longFraction' | 'tooLarge';

/** Regroups the digits after each edit of an amount field. Any other text stays as typed. */
export function regroupAmountText(text: string): string {
  const parts = splitAmount(text);
  if (!parts) {
    return text;
  }
  const { integerPart, fractionPart } = parts;
  return fractionPart === undefined ? groupDigits(integerPart) : `${groupDigits(integerPart || '0')}.${fractionPart}`;
}

/** Turns a comma into the decimal point if it was just typed as one, or was pasted before one or two final digits. */
export function replaceDecimalComma(text: string, previousText: string, usesDecimalComma: boolean): string {
  const isTyped = usesDecimalComma && text === `${previousText},`;
  const isPasted = previousText === '' && /^\d+,\d{1,2}$/.test(text);
  return isTyped || isPasted ? text.replace(/,(\d*)$/, '.$1') : text;
}

export function findAmountProblem(
  text: string,
  { fractionDigitCount = 0, isOptional = false }: AmountRules = {},
): FieldProblem | null {
  const compactText = removeSeparators(text);
  if (compactText === '') {
    return isOptional ? null : 'empty';
  }
  const parts = splitAmount(text);
  if (!parts) {
    return /^[-−]/.test(compactText) ? 'negative' : 'notANumber';
  }
  const { integerPart, fractionPart = '' } = parts;
  if (fractionPart.length > fractionDigitCount) {
    return fractionDigitCount === 0 ? 'fraction' : 'longFraction';
  }
  if (integerPart.replace(/^0+/, '').length > MAX_AMOUNT_DIGIT_COUNT) {
    return 'tooLarge';
  }
  return isOptional || /[1-9]/.test(compactText) ? null : 'zero';
}

/** The decimal string in an amount field, or null if the field is empty or holds no number. */
export function readAmountText(text: string): string | null {
  const { integerPart = '', fractionPart = '' } = splitAmount(text) ?? {};
  return integerPart + fractionPart === '' ? null : new Big(`0${integerPart}.${fractionPart}0`).toFixed();
}

/** Null if `text` is not a number. `fractionPart` is undefined without a decimal point. */
function splitAmount(text: string): { integerPart: string; fractionPart?: string } | null {
  const match = AMOUNT_PATTERN.exec(removeSeparators(text));
  return match && { integerPart: match[1] ?? '', fractionPart: match[2] };
}

function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(/[,\s]/g, '');
}
