import { Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog';

/** While mounted, asks before a navigation, a reload or the closing of the tab. */
export function UnsavedChangesGuard(): ReactElement | null {
  const { t } = useTranslation();
  const blocker = useBlocker(true);
  useWindowEvent('beforeunload', (event) => event.preventDefault());

  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('common.unsaved.title')}
      confirmLabel={t('common.unsaved.confirm')}
      tone="error"
      onConfirm={() => blocker.proceed()}
      onClose={() => blocker.reset()}
    >
      <Text size="sm" c="dimmed">
        {t('common.unsaved.message')}
      </Text>
    </ConfirmDialog>
  );
}
