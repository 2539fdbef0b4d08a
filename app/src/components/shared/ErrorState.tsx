import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { hasErrorCode } from '../../lib/apiError';
import { Button } from './Button';
import { StatusView } from './StatusView';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function ErrorState({ error, title, isRetrying, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isConnectionError = hasErrorCode(error, 'NETWORK_ERROR', 'TIMEOUT');
  return (
    <StatusView
      icon={isConnectionError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isConnectionError ? 'neutral' : 'error'}
      title={title ?? t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} variant="tonal" isBusy={isRetrying} onPress={onRetry} />
    </StatusView>
  );
}
