import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLanguage } from '../../hooks/useLanguage';
import { formatHour } from '../../lib/dateFormats';
import { getToday } from '../../lib/dates';
import { useRuntime } from '../../runtime/RuntimeContext';
import { NotificationToggleCard } from '../notifications/NotificationToggleCard';
import { AppText } from '../shared/AppText';
import { ListRow } from '../shared/ListRow';
import { useToast } from '../shared/Toast';
import { SendHourSheet } from './SendHourSheet';

export function DailyLiteratureCard(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { dailyLiteratureScheduler: scheduler, dailyLiteratureStore } = useRuntime();
  const { isEnabled, sendHour, pieces, hasLoadFailed } = useStore(dailyLiteratureStore);
  const [isChoosingHour, setIsChoosingHour] = useState(false);
  const isUnscheduled = hasLoadFailed && !pieces.some(({ date }) => date > getToday());
  const showError = (error: Error): void => showToast(getErrorMessage(error));

  return (
    <>
      <NotificationToggleCard
        channel={scheduler.channel}
        icon="notifications"
        title={t('dailyLiterature.title')}
        subtitles={{
          on: t(isUnscheduled ? 'dailyLiterature.notScheduled' : 'dailyLiterature.on'),
          off: t('dailyLiterature.off'),
        }}
        isEnabled={isEnabled}
        onChange={(change) => scheduler.changePref(change)}
      >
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
      </NotificationToggleCard>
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
