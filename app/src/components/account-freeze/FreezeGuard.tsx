import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFrozen } from '../../api/accountFreeze';
import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { StatusView } from '../shared/StatusView';

/** Explains the freeze in place of a flow that the server would refuse. The flow appears once the freeze is lifted. */
export function FreezeGuard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsFrozen()) {
    return children;
  }
  return (
    <Screen>
      <StatusView
        icon="lock-closed"
        tone="warning"
        title={t('accountFreeze.blocked.title')}
        message={t('accountFreeze.blocked.message')}
      >
        <Button label={t('accountFreeze.blocked.action')} onPress={() => navigation.navigate('AccountFreeze')} />
      </StatusView>
    </Screen>
  );
}
