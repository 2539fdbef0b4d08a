import { ActionIcon, Menu } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoEllipsisHorizontal } from 'react-icons/io5';
import type { StaffAccount } from '../../api/types';
import { useCurrentAccount } from '../../state/AccountContext';
import { ActivationDialog } from './ActivationDialog';
import { ResetDialog } from './ResetDialog';
import { RolesDialog } from './RolesDialog';

const DIALOGS = { roles: RolesDialog, reset: ResetDialog, activation: ActivationDialog };

export function AccountActions({ account }: { account: StaffAccount }): ReactElement {
  const { t } = useTranslation();
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const Dialog = dialogName && DIALOGS[dialogName];
  // A reset or a deactivation ends the account's sessions, so it is left to another admin.
  const isOwnAccount = useCurrentAccount().id === account.id;

  return (
    <>
      <Menu position="bottom-end" width={200}>
        <Menu.Target>
          <ActionIcon
            variant="subtle"
            color="neutral"
            size={36}
            aria-label={t('accounts.manage', { name: account.name })}
          >
            <IoEllipsisHorizontal size={18} aria-hidden />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item onClick={() => setDialogName('roles')}>{t('accounts.changeRoles')}</Menu.Item>
          <Menu.Item disabled={isOwnAccount || !account.isActive} onClick={() => setDialogName('reset')}>
            {t('accounts.reset.action')}
          </Menu.Item>
          <Menu.Item disabled={isOwnAccount} onClick={() => setDialogName('activation')}>
            {t(account.isActive ? 'accounts.deactivate.action' : 'accounts.activate.action')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {Dialog && <Dialog account={account} onClose={() => setDialogName(null)} />}
    </>
  );
}
