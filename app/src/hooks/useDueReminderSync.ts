import { useDueDates } from '../api/dueDates';
import { useRuntime } from '../runtime/RuntimeContext';
import { useAreDueRemindersEnabled } from '../state/dueRemindersStore';
import { useForegroundTask } from './useForegroundTask';
import { useLanguage } from './useLanguage';

/** Keeps the reminders equal to the cached due dates, which a sign-out or a data deletion erases. */
export function useDueReminderSync(): void {
  const { dueReminderScheduler } = useRuntime();
  const language = useLanguage();
  const isEnabled = useAreDueRemindersEnabled();
  const { data } = useDueDates();
  const dueDates = isEnabled && data ? data.items : [];
  useForegroundTask(() => dueReminderScheduler.replaceReminders(dueDates), JSON.stringify([dueDates, language]));
}
