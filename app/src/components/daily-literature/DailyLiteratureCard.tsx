import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLanguage } from '../../hooks/useLanguage';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { formatHour, getToday } from '../../lib/dates';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SettingsRow } from '../settings/SettingsRow';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ListRow } from '../shared/ListRow';
import { useToast } from '../shared/Toast';
import { Toggle } from '../shared/Toggle';
import { SendHourSheet } from './SendHourSheet';

export function DailyLiteratureCard(): ReactNode {
  const { t } = useTranslation();
  if (useRuntime().services.notifications) {
    return <DailyLiteratureControls />;
  }
  return (
    <Card>
      <SettingsRow
        icon="notifications"
        tone="primary"
        title={t('dailyLiterature.title')}
        subtitle={t('dailyLiterature.appOnly')}
      />
    </Card>
  );
}

function DailyLiteratureControls(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { services, dailyLiteratureScheduler: scheduler, dailyLiteratureStore } = useRuntime();
  const { isEnabled, sendHour, pieces, hasLoadFailed } = useStore(dailyLiteratureStore);
  const { data: isPermitted, refetch: reloadPermission } = useNotificationPermission();
  const [isChoosingHour, setIsChoosingHour] = useState(false);
  const [wasDenied, setWasDenied] = useState(false);
  const isBlocked = (isEnabled || wasDenied) && isPermitted === false;
  const isOn = isEnabled && !isBlocked;
  const showError = (error: Error): void => showToast(getErrorMessage(error));

  async function turnOn(): Promise<void> {
    await scheduler.requestPermission();
    const { data: isGranted } = await reloadPermission();
    setWasDenied(!isGranted);
    if (isGranted) {
      await scheduler.changePref({ isEnabled: true });
    } else if (isBlocked) {
      // The system prompts once or twice; after that only its settings can grant the permission.
      await services.permissions.openSettings();
    }
  }

  function getSubtitle(): string {
    if (!isOn) {
      return t(isBlocked ? 'dailyLiterature.blocked' : 'dailyLiterature.off');
    }
    return t(
      hasLoadFailed && !pieces.some(({ date }) => date > getToday())
        ? 'dailyLiterature.notScheduled'
        : 'dailyLiterature.on',
    );
  }

  return (
    <>
      <Card>
        <SettingsRow
          icon={isBlocked ? 'notifications-off' : 'notifications'}
          tone={isBlocked ? 'warning' : 'primary'}
          title={t('dailyLiterature.title')}
          subtitle={getSubtitle()}
          trailing={
            <Toggle
              label={t('dailyLiterature.title')}
              isOn={isOn}
              onToggle={() => void (isOn ? scheduler.changePref({ isEnabled: false }) : turnOn()).catch(showError)}
            />
          }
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
        {isOn && (
          <ListRow
            title={t('dailyLiterature.time')}
            trailing={
              <AppText weight="semibold" color="primary">
                {formatHour(sendHour, language)}
              </AppText>
            }
            trailingIcon="chevron-forward"
            onPress={() => setIsChoosingHour(true)}
          />
        )}
      </Card>
      {isChoosingHour && (
        <SendHourSheet
          selectedHour={sendHour}
          onSelect={(hour) => void scheduler.changePref({ sendHour: hour }).catch(showError)}
          onClose={() => setIsChoosingHour(false)}
        />
      )}
    </>
  );
}
