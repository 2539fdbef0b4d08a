import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/Button';

export function SuspiciousCallLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('accountFreeze.suspiciousCall')}
      icon="call-outline"
      variant="text"
      size="small"
      onPress={() => navigation.navigate('AccountFreeze')}
    />
  );
}
