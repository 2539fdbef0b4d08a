import { Button, getDefaultZIndex, Modal, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/session';
import { ErrorAlert } from '../shared/ErrorAlert';
import { SignInForm } from './SignInForm';

/** Makes member data unreadable on an unattended screen. */
const OVERLAY_BLUR_PX = 16;

/** Covers the page without unmounting it, so nothing typed is lost. It cannot be dismissed. */
export function SessionExpiredDialog({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate: signOut, isPending, error } = useSignOut();
  return (
    <Modal
      opened
      title={t('auth.expired.title')}
      zIndex={getDefaultZIndex('max')}
      overlayProps={{ blur: OVERLAY_BLUR_PX }}
      onClose={() => undefined}
    >
      <Text size="sm" c="dimmed" mb="md">
        {t('auth.expired.message')}
      </Text>
      <Stack gap={8}>
        <SignInForm fixedEmail={email} />
        <ErrorAlert error={error} />
        <Button variant="subtle" loading={isPending} onClick={() => signOut()}>
          {t('auth.expired.switchAccount')}
        </Button>
      </Stack>
    </Modal>
  );
}
