import { Button, CopyButton, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHref } from 'react-router';
import type { Invitation } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';

interface InvitationDialogProps {
  name: string;
  invitation: Invitation;
  onClose: () => void;
}

export function InvitationDialog({ name, invitation, onClose }: InvitationDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  // The token is in the fragment, which browsers never send to a server or its logs.
  const setupUrl = window.location.origin + useHref({ pathname: '/setup', hash: invitation.setupToken });

  return (
    <Modal opened title={t('accounts.invitation.title')} closeOnClickOutside={false} onClose={onClose}>
      <Stack>
        <Text size="sm">
          {t('accounts.invitation.message', { name, expiresAt: formatDateTime(invitation.expiresAt) })}
        </Text>
        <TextInput
          readOnly
          label={t('accounts.invitation.link')}
          value={setupUrl}
          onFocus={(event) => event.currentTarget.select()}
        />
        <Group grow gap={8}>
          <Button variant="light" color="neutral" onClick={onClose}>
            {t('common.close')}
          </Button>
          <CopyButton value={setupUrl}>
            {({ copied, copy }) => (
              <Button data-autofocus onClick={copy}>
                {t(copied ? 'accounts.invitation.copied' : 'accounts.invitation.copy')}
              </Button>
            )}
          </CopyButton>
        </Group>
      </Stack>
    </Modal>
  );
}
