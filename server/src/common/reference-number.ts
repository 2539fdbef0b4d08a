import { getToday } from './dates.js';

/** Returns a number for people to quote, such as `C-270105-0182`. */
export function formatReferenceNumber(prefix: string, sequenceNumber: number): string {
  return `${prefix}-${getToday().slice(2).replaceAll('-', '')}-${String(sequenceNumber).padStart(4, '0')}`;
}
