import { type Language, resolveLanguage } from '@ondam/app/src/lib/language';
import { createInstance } from 'i18next';
import { en } from './locales/en';
import { ko } from './locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_STORAGE_KEY = 'console-language';

/** Each language is named in itself. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
];

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

void i18n.init({
  lng: resolveLanguage(localStorage.getItem(LANGUAGE_STORAGE_KEY) ?? navigator.language.split('-')[0]),
  resources: { en: { translation: en }, ko: { translation: ko } },
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

export function selectLanguage(language: Language): void {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  void i18n.changeLanguage(language);
}
