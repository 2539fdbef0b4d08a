import { type NotificationChannelId, SLOT_COUNTS_BY_CHANNEL_ID } from '../lib/notificationSlots';
import type { LocalNotification, NotificationChannel, NotificationsService } from '../services/notifications';

/** Schedules the local notifications of one channel within its slots. Does nothing in a browser. */
export class ChannelScheduler {
  private lastScheduling: Promise<void> = Promise.resolve();

  constructor(
    private readonly service: NotificationsService | null,
    readonly channelId: NotificationChannelId,
    private readonly getChannelName: () => string,
  ) {}

  async isPermitted(): Promise<boolean> {
    return (await this.service?.isPermitted(this.getChannel())) ?? false;
  }

  async requestPermission(): Promise<void> {
    await this.service?.requestPermission(this.getChannel());
  }

  /** Overlapping runs could otherwise schedule again what a later one has canceled. */
  runSerially(schedule: () => Promise<void>): Promise<void> {
    const scheduling = this.lastScheduling.then(schedule);
    this.lastScheduling = scheduling.catch(() => undefined);
    return scheduling;
  }

  /**
   * Schedules the first future `candidates` that fit and returns them. Android's alarms are inexact, so the
   * notifications of `dueKeys` may not have arrived yet and are not canceled.
   */
  async replaceScheduled(candidates: LocalNotification[], dueKeys: string[]): Promise<LocalNotification[]> {
    const notifications = ((await this.isPermitted()) ? candidates : [])
      .filter(({ deliveryTime }) => deliveryTime > Date.now())
      .slice(0, SLOT_COUNTS_BY_CHANNEL_ID[this.channelId]);
    await this.service?.replaceScheduled(this.getChannel(), notifications, dueKeys);
    return notifications;
  }

  private getChannel(): NotificationChannel {
    return { id: this.channelId, name: this.getChannelName() };
  }
}
