import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFrozen } from '../../api/accountFreeze';
import { LinkBanner } from '../shared/LinkBanner';

/** Renders nothing unless the account is frozen. */
export function FreezeBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsFrozen()) {
    return null;
  }
  return (
    <LinkBanner
      tone="warning"
      icon="lock-closed"
      title={t('accountFreeze.frozen.title')}
      message={t('accountFreeze.frozen.summary')}
      onPress={() => navigation.navigate('AccountFreeze')}
    />
  );
}
