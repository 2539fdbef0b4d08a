import { z } from 'zod';
import { isCalendarDate } from '../../common/dates.js';

// Every value of the standard is a JSON string.
export const amountField = z.string().regex(/^-?\d{1,15}(\.\d{1,3})?$/);
export const currencyField = z
  .string()
  .regex(/^[A-Z]{3}$/)
  .default('KRW');
export const booleanField = z.enum(['true', 'false']);
export const dateField = z.string().refine((text) => isCalendarDate(parseCompactDate(text)));

/** An institution may leave out an empty list. */
export function createListField<Item extends z.ZodType>(itemSchema: Item): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(itemSchema).default([]);
}

/** `YYYYMMDD` to `YYYY-MM-DD`. */
export function parseCompactDate(text: string): string {
  return text.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
}
