import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetAccount } from '../../api/accounts';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { ErrorAlert } from '../shared/ErrorAlert';
import type { AccountDialogProps } from './accountDialogProps';
import { InvitationDialog } from './InvitationDialog';

export function ResetDialog({ account, onClose }: AccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: resetAccount, data: invitation, isPending, error } = useResetAccount(account.id);

  if (invitation) {
    return <InvitationDialog name={account.name} invitation={invitation} onClose={onClose} />;
  }
  return (
    <ConfirmDialog
      title={t('accounts.reset.title')}
      confirmLabel={t('accounts.reset.action')}
      tone="error"
      isPending={isPending}
      onConfirm={() => resetAccount()}
      onClose={onClose}
    >
      <Text size="sm">{t('accounts.reset.message', { name: account.name })}</Text>
      <ErrorAlert error={error} />
    </ConfirmDialog>
  );
}
