import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFrozen } from '../../api/accountFreeze';
import { SettingsRow } from '../settings/SettingsRow';
import { Badge } from '../shared/Badge';

export function FreezeRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFrozen = useIsFrozen();
  return (
    <SettingsRow
      icon="lock-closed"
      tone="warning"
      title={t('accountFreeze.title')}
      subtitle={isFrozen ? undefined : t('accountFreeze.summary')}
      trailing={isFrozen && <Badge label={t('accountFreeze.frozen.badge')} tone="warning" />}
      onPress={() => navigation.navigate('AccountFreeze')}
    />
  );
}
