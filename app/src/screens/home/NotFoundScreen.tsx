import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/shared/Button';
import { Screen } from '../../components/shared/Screen';
import { StatusView } from '../../components/shared/StatusView';
import type { RootScreenProps } from '../../navigation/routes';

export function NotFoundScreen({ navigation }: RootScreenProps<'NotFound'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusView
        icon="search"
        tone="neutral"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.notFound.goHome')} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
      </StatusView>
    </Screen>
  );
}
