import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices, useRemoveDevice } from '../../api/devices';
import type { Device } from '../../api/types';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { Badge } from '../../components/shared/Badge';
import { Banner } from '../../components/shared/Banner';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { ConfirmActionDialog } from '../../components/shared/ConfirmActionDialog';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';
import { TwoColumns } from '../../components/shared/TwoColumns';
import { useFormatters } from '../../hooks/useFormatters';
import { getSeoulDate } from '../../lib/dates';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDevices();
  const removeDevice = useRemoveDevice();
  const [deviceToRemove, setDeviceToRemove] = useState<Device | null>(null);
  return (
    <Screen title={t('security.devices.title')} wideLayout="page">
      <TwoColumns widthRatio={1.5} aside={<Banner message={t('security.devices.notice')} />}>
        <QueryView query={query} skeleton={<Skeleton rowCounts={[2]} />}>
          {({ items }) => (
            <Card>
              {items.map((device) => (
                <DeviceRow key={device.id} device={device} onSignOut={() => setDeviceToRemove(device)} />
              ))}
            </Card>
          )}
        </QueryView>
      </TwoColumns>
      {deviceToRemove && (
        <ConfirmActionDialog
          title={t('security.devices.confirmTitle', { deviceName: deviceToRemove.deviceName })}
          message={t('security.devices.confirmMessage')}
          actionLabel={t('settings.signOut.action')}
          onConfirm={() => removeDevice(deviceToRemove.id)}
          onClose={() => setDeviceToRemove(null)}
        />
      )}
    </Screen>
  );
}

function DeviceRow({
  device: { deviceName, platform, registeredAt, isCurrent },
  onSignOut,
}: {
  device: Device;
  onSignOut: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <SettingsRow
      icon={platform === 'web' ? 'desktop' : 'phone-portrait'}
      tone={isCurrent ? 'primary' : 'neutral'}
      title={deviceName}
      subtitle={t('security.devices.addedOn', { date: formatDate(getSeoulDate(registeredAt), 'full') })}
      trailing={
        isCurrent ? (
          <Badge label={t('security.devices.current')} tone="success" />
        ) : (
          <Button
            label={t('settings.signOut.action')}
            accessibilityLabel={t('security.devices.signOutDevice', { deviceName })}
            variant="tonal"
            size="small"
            onPress={onSignOut}
          />
        )
      }
    />
  );
}
