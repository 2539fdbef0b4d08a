import { useTranslation } from 'react-i18next';
import { type Language, resolveLanguage } from '../lib/language';

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
