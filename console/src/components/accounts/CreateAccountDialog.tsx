import { Button, Modal, Stack, TextInput } from '@mantine/core';
import { isEmail, isNotEmpty, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateAccount } from '../../api/accounts';
import type { NewAccount } from '../../api/types';
import { DialogActions } from '../shared/DialogActions';
import { ErrorAlert } from '../shared/ErrorAlert';
import { InvitationDialog } from './InvitationDialog';
import { RolesField } from './RolesField';

const MAX_NAME_LENGTH = 100;

export function CreateAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate: createAccount, data: invitation, isPending, error } = useCreateAccount();
  const form = useForm<NewAccount>({
    initialValues: { name: '', email: '', roles: ['reviewer'] },
    validate: {
      name: isNotEmpty(t('accounts.nameRequired')),
      email: isEmail(t('auth.email.invalid')),
      roles: isNotEmpty(t('accounts.rolesRequired')),
    },
  });

  if (invitation) {
    return <InvitationDialog name={form.values.name} invitation={invitation} onClose={onClose} />;
  }
  return (
    <Modal opened title={t('accounts.add')} closeOnClickOutside={false} onClose={onClose}>
      <form noValidate onSubmit={form.onSubmit((account) => createAccount(account))}>
        <Stack>
          <TextInput
            data-autofocus
            label={t('accounts.name')}
            maxLength={MAX_NAME_LENGTH}
            autoComplete="off"
            {...form.getInputProps('name')}
          />
          <TextInput type="email" label={t('auth.email.label')} autoComplete="off" {...form.getInputProps('email')} />
          <RolesField {...form.getInputProps('roles')} />
          <ErrorAlert error={error} />
          <DialogActions onCancel={onClose}>
            <Button type="submit" loading={isPending}>
              {t('accounts.create')}
            </Button>
          </DialogActions>
        </Stack>
      </form>
    </Modal>
  );
}
