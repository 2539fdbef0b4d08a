import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionApi } from '../../api/deletionRequests';
import { useIsOffline } from '../../state/connectionStore';
import { SubmitButton } from '../shared/SubmitButton';
import { useToast } from '../shared/Toast';

export function CancelClosureButton({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const { cancelClosure } = useDeletionApi();
  const showToast = useToast();
  const isOffline = useIsOffline();

  async function keepAccount(): Promise<void> {
    await cancelClosure(requestId);
    showToast(t('deletion.closureCanceled'));
  }

  return <SubmitButton label={t('deletion.cancelClosure')} isDisabled={isOffline} onSubmit={keepAccount} />;
}
