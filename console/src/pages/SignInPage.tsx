import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../components/auth/AuthLayout';
import { SignInForm } from '../components/auth/SignInForm';
import { PageTitle } from '../components/shared/PageTitle';

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthLayout>
      <PageTitle title={t('auth.title')} />
      <Text size="sm" c="dimmed" mb="lg">
        {t('auth.description')}
      </Text>
      <SignInForm />
      <Text size="xs" c="dimmed" mt="md" ta="center">
        {t('auth.recovery')}
      </Text>
    </AuthLayout>
  );
}
