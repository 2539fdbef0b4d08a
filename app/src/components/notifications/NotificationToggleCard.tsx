import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { NOTIFICATION_PERMISSION_KEY, useNotificationPermission } from '../../hooks/useNotificationPermission';
import type { ChannelScheduler } from '../../runtime/ChannelScheduler';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SettingsRow } from '../settings/SettingsRow';
import { Card } from '../shared/Card';
import type { IconName } from '../shared/Icon';
import { ListRow } from '../shared/ListRow';
import { useToast } from '../shared/Toast';
import { Toggle } from '../shared/Toggle';

interface NotificationToggleCardProps {
  channel: ChannelScheduler;
  icon: IconName;
  title: string;
  subtitles: { on: string; off: string };
  isEnabled: boolean;
  onChange: (change: { isEnabled: boolean }) => Promise<void> | void;
  /** A row that is shown while the notifications are on. */
  children?: ReactNode;
}

/** Turns one channel of local notifications on or off, and asks for the system's permission. */
export function NotificationToggleCard(props: NotificationToggleCardProps): ReactNode {
  const { t } = useTranslation();
  if (useRuntime().services.notifications) {
    return <NotificationControls {...props} />;
  }
  return (
    <Card>
      <SettingsRow icon={props.icon} tone="primary" title={props.title} subtitle={t('notifications.appOnly')} />
    </Card>
  );
}

function NotificationControls({
  channel,
  icon,
  title,
  subtitles,
  isEnabled,
  onChange,
  children,
}: NotificationToggleCardProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { services, queryClient } = useRuntime();
  const { data: isPermitted } = useNotificationPermission(channel);
  const [wasDenied, setWasDenied] = useState(false);
  const isBlocked = (isEnabled || wasDenied) && isPermitted === false;
  const isOn = isEnabled && !isBlocked;

  async function turnOn(): Promise<void> {
    await channel.requestPermission();
    // The answer applies to every channel.
    await queryClient.invalidateQueries({ queryKey: NOTIFICATION_PERMISSION_KEY });
    const isGranted = await channel.isPermitted();
    setWasDenied(!isGranted);
    if (isGranted) {
      await onChange({ isEnabled: true });
    } else if (isBlocked) {
      // The system prompts once or twice; after that only its settings can grant the permission.
      await services.permissions.openSettings();
    }
  }

  async function toggleNotifications(): Promise<void> {
    try {
      await (isOn ? onChange({ isEnabled: false }) : turnOn());
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return (
    <Card>
      <SettingsRow
        icon={isBlocked ? 'notifications-off' : icon}
        tone={isBlocked ? 'warning' : 'primary'}
        title={title}
        subtitle={isBlocked ? t('notifications.blocked') : subtitles[isOn ? 'on' : 'off']}
        trailing={<Toggle label={title} isOn={isOn} onToggle={() => void toggleNotifications()} />}
      />
      {isBlocked && (
        <ListRow
          title={t('permissions.openSettings')}
          titleColor="primary"
          trailingIcon="open-outline"
          trailingIconColor="primary"
          onPress={() => void services.permissions.openSettings()}
        />
      )}
      {isOn && children}
    </Card>
  );
}
