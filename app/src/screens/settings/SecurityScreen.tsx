import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthMethods } from '../../api/authMethods';
import { FreezeRow } from '../../components/account-freeze/FreezeRow';
import { PermissionsRow } from '../../components/permissions/PermissionsRow';
import { SecurityDevicesCard } from '../../components/security-devices/SecurityDevicesCard';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SignInMethodsCard } from '../../components/settings/SignInMethodsCard';
import { Card } from '../../components/shared/Card';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { GroupTitle } from '../../components/shared/SectionTitle';
import { Skeleton } from '../../components/shared/Skeleton';
import type { RootScreenProps } from '../../navigation/routes';

export function SecurityScreen({ navigation }: RootScreenProps<'Security'>): ReactNode {
  const { t } = useTranslation();
  const methodsQuery = useAuthMethods();
  return (
    <Screen
      title={t('security.title')}
      aside={
        <>
          <GroupTitle title={t('security.sections.securityDevices')} />
          <SecurityDevicesCard />
          <GroupTitle title={t('security.sections.privacy')} />
          <Card>
            <SettingsRow
              icon="phone-portrait"
              tone="neutral"
              title={t('security.devices.title')}
              onPress={() => navigation.navigate('Devices')}
            />
            <SettingsRow
              icon="time"
              tone="neutral"
              title={t('security.history.title')}
              onPress={() => navigation.navigate('LoginHistory')}
            />
            <PermissionsRow />
            <SettingsRow
              icon="trash"
              tone="error"
              title={t('deletion.title')}
              onPress={() => navigation.navigate('DataDeletion')}
            />
          </Card>
        </>
      }
    >
      <Card>
        <FreezeRow />
      </Card>
      <GroupTitle title={t('security.sections.signInMethods')} />
      <QueryView query={methodsQuery} skeleton={<Skeleton rowCounts={[3]} />}>
        {(methods) => <SignInMethodsCard {...methods} />}
      </QueryView>
    </Screen>
  );
}
