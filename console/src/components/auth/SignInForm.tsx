import { Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { isEmail, isNotEmpty, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../api/session';
import { isCompleteTotpCode } from '../../lib/totpCode';
import { ErrorAlert } from '../shared/ErrorAlert';
import { TotpField } from './TotpField';

/** With `fixedEmail`, only that account can sign in. */
export function SignInForm({ fixedEmail }: { fixedEmail?: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate: signIn, isPending, error } = useSignIn();
  const isEmailFixed = fixedEmail !== undefined;
  const form = useForm({
    initialValues: { email: fixedEmail ?? '', password: '', totpCode: '' },
    validate: {
      email: isEmail(t('auth.email.invalid')),
      password: isNotEmpty(t('auth.password.required')),
      totpCode: (code) => (isCompleteTotpCode(code) ? null : t('auth.code.invalid')),
    },
  });

  return (
    <form noValidate onSubmit={form.onSubmit((credentials) => signIn(credentials))}>
      <Stack>
        <TextInput
          type="email"
          label={t('auth.email.label')}
          autoComplete="username"
          autoFocus={!isEmailFixed}
          readOnly={isEmailFixed}
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label={t('auth.password.label')}
          autoComplete="current-password"
          data-autofocus
          visibilityToggleButtonProps={{ 'aria-label': t('auth.password.toggle') }}
          {...form.getInputProps('password')}
        />
        <TotpField {...form.getInputProps('totpCode')} />
        <ErrorAlert error={error} />
        <Button type="submit" h={52} loading={isPending}>
          {t('auth.signIn')}
        </Button>
      </Stack>
    </form>
  );
}
