import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/Button';
import { StatusView } from '../shared/StatusView';

export function SignInPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusView icon="lock-closed" tone="primary" title={t('auth.prompt.title')} message={t('auth.prompt.message')}>
      <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
      <Button label={t('auth.join')} variant="tonal" onPress={() => navigation.navigate('Join')} />
    </StatusView>
  );
}
