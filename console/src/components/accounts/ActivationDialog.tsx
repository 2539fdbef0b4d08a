import { Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccount } from '../../api/accounts';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { ErrorAlert } from '../shared/ErrorAlert';
import type { AccountDialogProps } from './accountDialogProps';

export function ActivationDialog({ account, onClose }: AccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: updateAccount, isPending, error } = useUpdateAccount(account.id);
  // Fixed at opening, so a refreshed account list cannot reverse the action.
  const [wasActive] = useState(account.isActive);
  const change = wasActive ? 'deactivate' : 'activate';

  return (
    <ConfirmDialog
      title={t(`accounts.${change}.title`)}
      confirmLabel={t(`accounts.${change}.action`)}
      tone={wasActive ? 'error' : 'primary'}
      isPending={isPending}
      onConfirm={() => updateAccount({ isActive: !wasActive }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Text size="sm">{t(`accounts.${change}.message`, { name: account.name })}</Text>
      <ErrorAlert error={error} />
    </ConfirmDialog>
  );
}
