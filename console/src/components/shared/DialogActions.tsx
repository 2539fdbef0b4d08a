import { Button, Group } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** A cancel button beside the main action in `children`. */
export function DialogActions({ onCancel, children }: { onCancel: () => void; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Group grow preventGrowOverflow={false} gap={8}>
      <Button variant="light" color="neutral" onClick={onCancel}>
        {t('common.cancel')}
      </Button>
      {children}
    </Group>
  );
}
