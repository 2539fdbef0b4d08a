import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../settings/SettingsRow';

export function PermissionsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="options"
      tone="neutral"
      title={t('permissions.title')}
      onPress={() => navigation.navigate('Permissions')}
    />
  );
}
