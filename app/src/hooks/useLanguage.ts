import { createContext, use } from 'react';
import type { Language } from '../lib/language';

/** Every text reads the language, and a context costs far less than `useTranslation`. */
export const LanguageContext = createContext<Language>('ko');

export function useLanguage(): Language {
  return use(LanguageContext);
}
