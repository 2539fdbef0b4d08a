import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFrozen } from '../../api/accountFreeze';
import { Banner } from '../shared/Banner';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

/** Renders nothing unless the account is frozen. */
export function FreezeBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsFrozen()) {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.navigate('AccountFreeze')}>
      <Banner
        tone="warning"
        icon="lock-closed"
        title={t('accountFreeze.frozen.title')}
        message={t('accountFreeze.frozen.summary')}
        trailing={<Icon name="chevron-forward" color="warning" />}
      />
    </Touchable>
  );
}
