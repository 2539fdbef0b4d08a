/** Converts full-width characters and decomposed Hangul, and drops the invisible marks that pasting adds. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes the punctuation that people put between digit groups. Any other character stays. */
export function removeDigitSeparators(text: string): string {
  return normalizeTypedText(text).replace(/[\p{Pd} .()]/gu, '');
}

/** Returns the domestic form without separators, such as `01012345678`. It does not validate. */
export function normalizePhone(text: string): string {
  return removeDigitSeparators(text).replace(/^\+?820?/, '0');
}
