import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { StatusView } from '../shared/StatusView';

interface RetryStepProps {
  error: unknown;
  hint?: string;
  onRetry: () => void;
}

/** Replaces the PIN keypad after an attempt whose outcome is unknown. */
export function RetryStep({ error, hint, onRetry }: RetryStepProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <Screen exitIcon="close" background="surface" footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <StatusView icon="cloud-offline-outline" tone="neutral" title={t('auth.pin.outcomeUnknown')} message={message}>
        {hint !== undefined && <Banner tone="primary" icon="shield-checkmark" message={hint} />}
      </StatusView>
    </Screen>
  );
}
