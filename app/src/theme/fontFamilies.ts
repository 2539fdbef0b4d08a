import { Platform } from 'react-native';
import type { Language } from '../lib/language';

export type FontWeight = 'regular' | 'semibold';

export const FONT_FAMILIES: Record<Language, Record<FontWeight, string>> = {
  en: { regular: 'Figtree-Regular', semibold: 'Figtree-SemiBold' },
  ko: { regular: 'Pretendard-Regular', semibold: 'Pretendard-SemiBold' },
};

/** Figtree has neither ₩ nor Hangul. Phones fall back to the system font; browsers take a list. */
export function getFontFamily(language: Language, weight: FontWeight): string {
  const family = FONT_FAMILIES[language][weight];
  return Platform.OS === 'web' ? `${family}, ${FONT_FAMILIES.ko[weight]}, system-ui, sans-serif` : family;
}

export const SERIF_FONT_FAMILY = 'NanumMyeongjo-Regular';

export function getSerifFontFamily(): string {
  return Platform.OS === 'web' ? `${SERIF_FONT_FAMILY}, ${FONT_FAMILIES.ko.regular}, serif` : SERIF_FONT_FAMILY;
}
