import { Big } from 'big.js';
import { groupDigits, sumKrw } from './money';

const MAX_AMOUNT_DIGIT_COUNT = 12;
const AMOUNT_PATTERN = /^(?:₩|KRW)? ?(\d+|\d{1,3}(?:[, ]\d{3})+)(?:\.(\d*))? ?(?:원|KRW)?$/i;

type AmountProblem = 'empty' | 'notANumber' | 'fraction' | 'tooLarge' | 'overLimit';

export type ParsedAmount = { amountKrw: string; problem: null } | { amountKrw: null; problem: AmountProblem };

/** Reads a typed or pasted won amount. It refuses what it does not understand instead of dropping characters. */
export function parseAmount(text: string, maxAmountKrw: string | null = null): ParsedAmount {
  const match = AMOUNT_PATTERN.exec(text.normalize('NFKC').trim() || '0');
  if (!match) {
    return { amountKrw: null, problem: 'notANumber' };
  }

  const [, integerPart = '', fractionPart = ''] = match;
  // Three zeros may be a thousands group, as in 15.000, so they are refused too.
  if (!/^0{0,2}$/.test(fractionPart)) {
    return { amountKrw: null, problem: 'fraction' };
  }
  const amountKrw = new Big(integerPart.replace(/[, ]/g, '')).toFixed();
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
