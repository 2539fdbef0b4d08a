import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const message = useErrorMessage(error);
  return (
    <EmptyState icon={IoAlertCircleOutline} tone="error" title={t('common.loadFailed')} message={message}>
      <Button variant="light" onClick={() => onRetry()}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}
