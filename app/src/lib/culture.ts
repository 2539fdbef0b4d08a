import type { CultureItem } from '../api/types';

const MIN_PARAGRAPH_LENGTH = 70;

type EventStatus = { name: 'opens' | 'until' | 'oneDay'; date: string } | { name: 'ongoing' | 'ended'; date?: never };

export function isEvent(kind: CultureItem['kind']): boolean {
  return kind === 'exhibition' || kind === 'performance';
}

export function getEventStatus({ startDate, endDate }: CultureItem, today: string): EventStatus {
  if (endDate !== null && endDate < today) {
    return { name: 'ended' };
  }
  if (startDate !== null && startDate === endDate) {
    return { name: 'oneDay', date: startDate };
  }
  if (startDate !== null && startDate > today) {
    return { name: 'opens', date: startDate };
  }
  return endDate === null ? { name: 'ongoing' } : { name: 'until', date: endDate };
}

/** Returns the lines of each stanza. */
export function splitStanzas(body: string): string[][] {
  return body.split(/\n\s*\n/).map((stanza) => stanza.split('\n'));
}

/** Whether a line of `body` is too long to be a line of verse. */
export function isProse(body: string): boolean {
  return body.split('\n').some((line) => line.length >= MIN_PARAGRAPH_LENGTH);
}

/** Null unless `text` is an http or https address. */
export function getWebHost(text: string): string | null {
  return /^https?:\/\/([\w.-]+)(?:[/?#]\S*)?$/i.exec(text)?.[1] ?? null;
}

/** A non-negative integer that is always the same for `text`. */
export function calculateSeed(text: string): number {
  return [...text].reduce((seed, character) => (seed * 131 + character.charCodeAt(0)) % 1_000_003, 0);
}
