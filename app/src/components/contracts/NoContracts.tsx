import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncContracts } from '../../api/contracts';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from '../shared/Button';
import type { IconAppearance } from '../shared/IconTile';
import { StatusView } from '../shared/StatusView';
import { useToast } from '../shared/Toast';

interface NoContractsProps extends IconAppearance {
  message: string;
  /** Takes precedence over "Check again". */
  mainAction?: ReactNode;
}

export function NoContracts({ message, mainAction, ...appearance }: NoContractsProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const sync = useSyncContracts();

  function checkAgain(): void {
    sync.mutate(undefined, {
      onSuccess: () => showToast(t('contracts.upToDate')),
      onError: (error) => showToast(getErrorMessage(error)),
    });
  }

  return (
    <StatusView {...appearance} title={t('contracts.empty.title')} message={message}>
      {mainAction}
      <Button
        label={t('contracts.empty.refresh')}
        variant={mainAction ? 'text' : 'tonal'}
        isBusy={sync.isPending}
        onPress={checkAgain}
      />
    </StatusView>
  );
}
