import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../lib/apiError';

export function useErrorMessage(error: unknown): string {
  const { t } = useTranslation();
  return getErrorMessage(t, error);
}

export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('errors.INTERNAL_ERROR');
  }
  const { retryAfterSeconds = 60, fileFormat } = error.details;
  return t(`errors.${error.code}`, { minutes: Math.ceil(retryAfterSeconds / 60), fileFormat });
}
