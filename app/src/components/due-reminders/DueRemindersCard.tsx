import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDueDates } from '../../api/dueDates';
import { useLanguage } from '../../hooks/useLanguage';
import { formatHour } from '../../lib/dateFormats';
import { REMINDER_HOUR } from '../../runtime/DueReminderScheduler';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useAuthState } from '../../state/authStore';
import { useAreDueRemindersEnabled } from '../../state/dueRemindersStore';
import { NotificationToggleCard } from '../notifications/NotificationToggleCard';

export function DueRemindersCard(): ReactNode {
  const { t } = useTranslation();
  const time = formatHour(REMINDER_HOUR, useLanguage());
  const { dueReminderScheduler, dueRemindersStore } = useRuntime();
  const { userId } = useAuthState();
  const areRemindersEnabled = useAreDueRemindersEnabled();
  const { isLoadingError } = useDueDates();
  return (
    <NotificationToggleCard
      channel={dueReminderScheduler.channel}
      icon="alarm"
      title={t('dueReminders.title')}
      subtitles={{
        on: isLoadingError ? t('dueReminders.notScheduled') : t('dueReminders.on', { time }),
        off: t('dueReminders.off'),
      }}
      isEnabled={areRemindersEnabled}
      onChange={({ isEnabled }) => void dueRemindersStore.setState({ enabledUserId: isEnabled ? userId : null })}
    />
  );
}
