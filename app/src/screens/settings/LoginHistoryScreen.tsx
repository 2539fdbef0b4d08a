import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoginRecords } from '../../api/devices';
import { FreezeRow } from '../../components/account-freeze/FreezeRow';
import { SIGN_IN_METHOD_ICONS } from '../../components/auth/signInMethodIcons';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { Badge } from '../../components/shared/Badge';
import { Banner } from '../../components/shared/Banner';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { PagedListScreen } from '../../components/shared/PagedListScreen';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';

export function LoginHistoryScreen({ navigation }: RootScreenProps<'LoginHistory'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = useLoginRecords();
  return (
    <PagedListScreen
      title={t('security.history.title')}
      query={query}
      header={<Banner message={t('security.history.notice')} />}
      renderItem={({ method, deviceName, success, at }) => (
        <SettingsRow
          icon={SIGN_IN_METHOD_ICONS[method]}
          tone={success ? 'neutral' : 'error'}
          title={t(`signIn.methods.${method}`)}
          subtitle={`${deviceName}\n${formatDateTime(at)}`}
          trailing={
            success ? (
              <Badge label={t('security.history.success')} tone="success" />
            ) : (
              <Badge label={t('security.history.failure')} tone="error" />
            )
          }
        />
      )}
      footer={
        query.data && (
          <Button
            label={t('security.history.manageDevices')}
            variant="tonal"
            onPress={() => navigation.navigate('Devices')}
          />
        )
      }
      wideAside={
        <Card>
          <FreezeRow />
        </Card>
      }
    />
  );
}
