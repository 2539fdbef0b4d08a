import { useTranslation } from 'react-i18next';
import { ApiError } from '../lib/apiError';

/** Returns the function that words an error for the member. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    // Also covers a code from a server that is newer than this app.
    const defaultValue = t('errors.INTERNAL_ERROR');
    return error instanceof ApiError
      ? t(`errors.${error.code}`, { defaultValue, replace: error.details })
      : defaultValue;
  };
}
