import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetry } from '../../api/operations';
import type { RetryTarget } from '../../api/types';
import { getErrorMessage } from '../../hooks/useErrorMessage';
import { showFailure, showSuccess } from '../shared/toasts';

/** `reference` tells the buttons of one table apart for a screen reader. */
export function RetryButton({ target, reference }: { target: RetryTarget; reference?: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate: retry, isPending } = useRetry(target);
  const label = t(`operations.kinds.${target.kind}.action`);

  function handleClick(): void {
    retry(undefined, {
      onSuccess: () => showSuccess(t(target.kind === 'refused_payout' ? 'operations.reminded' : 'operations.retried')),
      onError: (error) => showFailure(getErrorMessage(t, error), t('common.close')),
    });
  }

  return (
    <Button
      variant="light"
      size="xs"
      aria-label={reference && `${label}: ${reference}`}
      loading={isPending}
      onClick={handleClick}
    >
      {label}
    </Button>
  );
}
