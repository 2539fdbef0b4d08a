import { createInstance, type i18n } from 'i18next';
import { type Language, resolveLanguage } from '../lib/language';
import type { DeviceInfoService } from '../services/deviceInfo';
import type { PreferencesStore } from '../state/preferencesStore';
import { en } from './locales/en';
import { ko } from './locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns an instance whose language follows the preference. */
export function createI18n(preferencesStore: PreferencesStore, deviceInfo: DeviceInfoService): i18n {
  function getLanguage(): Language {
    const { language } = preferencesStore.getState();
    return resolveLanguage(language === 'system' ? deviceInfo.getLanguageCode() : language);
  }

  const instance = createInstance();
  void instance.init({
    lng: getLanguage(),
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
  preferencesStore.subscribe(() => void instance.changeLanguage(getLanguage()));
  return instance;
}
