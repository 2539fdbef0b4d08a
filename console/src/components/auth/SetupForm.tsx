import { Button, Group, PasswordInput, Stack, Text } from '@mantine/core';
import { matchesField, useForm } from '@mantine/form';
import { splitIntoGroups } from '@ondam/app/src/lib/digits';
import { getOtpSetupKey } from '@ondam/app/src/lib/otp';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useSignIn } from '../../api/session';
import { useCompleteSetup } from '../../api/setup';
import type { SetupDetails } from '../../api/types';
import { isCompleteTotpCode } from '../../lib/totpCode';
import { ErrorAlert } from '../shared/ErrorAlert';
import { PageTitle } from '../shared/PageTitle';
import { TotpField } from './TotpField';

const MIN_PASSWORD_LENGTH = 12;

export function SetupForm({ setupToken, details }: { setupToken: string; details: SetupDetails }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const completeSetup = useCompleteSetup();
  const signIn = useSignIn();
  const { name, email, totpUri } = details;
  const passwordProps = {
    autoComplete: 'new-password',
    visibilityToggleButtonProps: { 'aria-label': t('auth.password.toggle') },
  };
  const form = useForm({
    initialValues: { password: '', confirmation: '', totpCode: '' },
    validate: {
      password: (password) =>
        password.length < MIN_PASSWORD_LENGTH ? t('setup.password.tooShort', { minLength: MIN_PASSWORD_LENGTH }) : null,
      confirmation: matchesField('password', t('setup.confirmation.mismatch')),
      totpCode: (code) => (isCompleteTotpCode(code) ? null : t('auth.code.invalid')),
    },
  });

  function submitSetup({ password, totpCode }: typeof form.values): void {
    // The token is consumed by then, so a failed sign-in continues on the sign-in page.
    const enterConsole = (): void =>
      signIn.mutate({ email, password, totpCode }, { onSettled: () => void navigate('/', { replace: true }) });
    completeSetup.mutate({ setupToken, password, totpCode }, { onSuccess: enterConsole });
  }

  return (
    <form noValidate onSubmit={form.onSubmit(submitSetup)}>
      <Stack>
        <div>
          <PageTitle title={t('setup.title')} />
          <Text size="sm" c="dimmed">
            {name} · {email}
          </Text>
        </div>
        <input hidden readOnly autoComplete="username" value={email} />
        <PasswordInput
          label={t('setup.password.label')}
          placeholder={t('setup.password.placeholder', { minLength: MIN_PASSWORD_LENGTH })}
          {...passwordProps}
          {...form.getInputProps('password')}
        />
        <PasswordInput
          label={t('setup.confirmation.label')}
          {...passwordProps}
          {...form.getInputProps('confirmation')}
        />
        <Group justify="center">
          <QRCodeSVG value={totpUri} size={148} marginSize={4} title={t('setup.qrCode')} />
          <Stack flex="1 1 10rem" gap={6}>
            <Text size="sm">{t('setup.scan')}</Text>
            <Text component="code" size="xs" fw={600} ff="monospace">
              {splitIntoGroups(getOtpSetupKey(totpUri), 4)}
            </Text>
          </Stack>
        </Group>
        <TotpField {...form.getInputProps('totpCode')} />
        <ErrorAlert error={completeSetup.error} />
        <Button type="submit" h={52} loading={completeSetup.isPending || completeSetup.isSuccess}>
          {t('setup.submit')}
        </Button>
      </Stack>
    </form>
  );
}
