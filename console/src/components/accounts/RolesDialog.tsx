import { Button, Modal, Stack, Text } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccount } from '../../api/accounts';
import { DialogActions } from '../shared/DialogActions';
import { ErrorAlert } from '../shared/ErrorAlert';
import type { AccountDialogProps } from './accountDialogProps';
import { RolesField } from './RolesField';

export function RolesDialog({ account, onClose }: AccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: updateAccount, isPending, error } = useUpdateAccount(account.id);
  const form = useForm({
    initialValues: { roles: account.roles },
    validate: { roles: isNotEmpty(t('accounts.rolesRequired')) },
  });

  return (
    <Modal opened title={t('accounts.changeRoles')} onClose={onClose}>
      <form noValidate onSubmit={form.onSubmit((changes) => updateAccount(changes, { onSuccess: onClose }))}>
        <Stack>
          <Text size="sm" c="dimmed">
            {account.name} · {account.email}
          </Text>
          <RolesField {...form.getInputProps('roles')} />
          <ErrorAlert error={error} />
          <DialogActions onCancel={onClose}>
            <Button type="submit" loading={isPending}>
              {t('common.save')}
            </Button>
          </DialogActions>
        </Stack>
      </form>
    </Modal>
  );
}
