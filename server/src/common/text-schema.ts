import { z } from 'zod';

/** Decomposed Hangul takes up to three code units a syllable. */
const MAX_CODE_UNITS_PER_CHARACTER = 3;

/** Free text of at most `maxLength` code points, counted in NFC with one code point a line break. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength * MAX_CODE_UNITS_PER_CHARACTER)
    .overwrite((text) => text.normalize('NFC').replaceAll('\r\n', '\n').trim())
    .superRefine((text, context) => {
      if ([...text].length > maxLength) {
        context.addIssue({
          code: 'too_big',
          origin: 'string',
          maximum: maxLength,
          message: `must have at most ${maxLength} characters`,
        });
      }
    })
    .refine((text) => !text.includes('\0'), 'must not contain NUL');
}

/** A name or title: one line that is not blank. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength)
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .min(1);
}
