export type Language = 'ko' | 'en';

/** Maps any language code to one that the app has. */
export function resolveLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'ko' ? 'ko' : 'en';
}
