import type { DueDate } from '../api/types';
import { addDays, getDeliveryTime, getMonth } from '../lib/dates';
import type { LocalNotification } from '../services/notifications';
import { ChannelScheduler } from './ChannelScheduler';
import type { Runtime } from './createRuntime';

export const REMINDER_HOUR = 9;

/** Schedules one notification on the day before each date with payments. */
export class DueReminderScheduler {
  readonly channel: ChannelScheduler;

  constructor(private readonly dependencies: Pick<Runtime, 'services' | 'i18n'>) {
    const { services, i18n } = dependencies;
    this.channel = new ChannelScheduler(services.notifications, 'due-reminders', () => i18n.t('dueReminders.title'));
  }

  /** Cancels the reminder of every date that is not in `dueDates`. */
  replaceReminders(dueDates: DueDate[]): Promise<void> {
    return this.channel.runSerially(async () => {
      const reminders = dueDates.map((dueDate) => this.createReminder(dueDate));
      const dueKeys = reminders.filter(({ deliveryTime }) => deliveryTime <= Date.now()).map(({ key }) => key);
      await this.channel.replaceScheduled(reminders, dueKeys);
    });
  }

  /** Others can read a lock screen, so a reminder has no amount and no product name. */
  private createReminder({ date, paymentCount }: DueDate): LocalNotification {
    const { i18n } = this.dependencies;
    return {
      key: date,
      title: i18n.t('dueReminders.notification.title'),
      body: i18n.t('dueReminders.notification.body', { paymentCount }),
      deliveryTime: getDeliveryTime(addDays(date, -1), REMINDER_HOUR),
      path: `/schedule?month=${getMonth(date)}`,
    };
  }
}
