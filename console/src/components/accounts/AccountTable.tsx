import { Table, VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffAccount } from '../../api/types';
import { StatusBadge } from '../shared/StatusBadge';
import { AccountActions } from './AccountActions';

function AccountStatus({ account }: { account: StaffAccount }): ReactElement {
  const { t } = useTranslation();
  if (!account.isActive) {
    return <StatusBadge tone="neutral">{t('accounts.statuses.inactive')}</StatusBadge>;
  }
  if (!account.isSetupComplete) {
    return <StatusBadge tone="warning">{t('accounts.statuses.pending')}</StatusBadge>;
  }
  return <StatusBadge tone="success">{t('accounts.statuses.active')}</StatusBadge>;
}

export function AccountTable({ accounts }: { accounts: StaffAccount[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Table verticalSpacing={8}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t('accounts.name')}</Table.Th>
          <Table.Th>{t('auth.email.label')}</Table.Th>
          <Table.Th>{t('accounts.roles')}</Table.Th>
          <Table.Th>{t('common.status')}</Table.Th>
          <Table.Th w={68}>
            <VisuallyHidden>{t('accounts.actions')}</VisuallyHidden>
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {accounts.map((account) => (
          <Table.Tr key={account.id}>
            <Table.Td fw={600}>{account.name}</Table.Td>
            <Table.Td w={{ base: '100%', sm: 'auto' }}>{account.email}</Table.Td>
            <Table.Td>{account.roles.map((role) => t(`accounts.roleNames.${role}`)).join(', ')}</Table.Td>
            <Table.Td>
              <AccountStatus account={account} />
            </Table.Td>
            <Table.Td>
              <AccountActions account={account} />
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
