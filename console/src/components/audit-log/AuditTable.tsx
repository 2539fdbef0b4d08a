import { Table } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditEntry, StaffRole } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';

export function AuditTable({ entries }: { entries: AuditEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatKrw } = useFormatters();

  function describeRoles(roles: StaffRole[]): string {
    return roles.length === 0
      ? t('accounts.statuses.inactive')
      : roles.map((role) => t(`accounts.roleNames.${role}`)).join(', ');
  }

  return (
    <Table>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t('auditLog.time')}</Table.Th>
          <Table.Th>{t('auditLog.staff')}</Table.Th>
          <Table.Th>{t('auditLog.action')}</Table.Th>
          <Table.Th>{t('auditLog.target')}</Table.Th>
          <Table.Th ta="right">{t('auditLog.amount')}</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {entries.map(({ id, at, staffName, action, targetLabel, roles, amountKrw }) => (
          <Table.Tr key={id}>
            <Table.Td c="dimmed">{formatDateTime(at)}</Table.Td>
            <Table.Td fw={600}>{staffName}</Table.Td>
            <Table.Td>{t(`auditLog.actions.${action}`)}</Table.Td>
            <Table.Td>{roles ? `${targetLabel} (${describeRoles(roles)})` : targetLabel}</Table.Td>
            <Table.Td ta="right" fw={600}>
              {amountKrw && formatKrw(amountKrw)}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
