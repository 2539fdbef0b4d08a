import { Checkbox, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffRole } from '../../api/types';

const STAFF_ROLES: StaffRole[] = ['reviewer', 'editor', 'admin'];

interface RolesFieldProps {
  value?: StaffRole[];
  error?: ReactNode;
  onChange: (roles: StaffRole[]) => void;
}

export function RolesField({ value, error, onChange }: RolesFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Checkbox.Group label={t('accounts.roles')} value={value} error={error} onChange={onChange}>
      <Stack gap="sm" my={6}>
        {STAFF_ROLES.map((role) => (
          <Checkbox
            key={role}
            value={role}
            label={t(`accounts.roleNames.${role}`)}
            description={t(`accounts.roleDescriptions.${role}`)}
          />
        ))}
      </Stack>
    </Checkbox.Group>
  );
}
