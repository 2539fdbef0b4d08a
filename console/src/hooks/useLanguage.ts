import { type Language, resolveLanguage } from '@ondam/app/src/lib/language';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
