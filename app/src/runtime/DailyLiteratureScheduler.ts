import { readData } from '../api/http/apiClient';
import { getDeliveryTime, getLocalDate, getToday } from '../lib/dates';
import { resolveLanguage } from '../lib/language';
import { ChannelScheduler } from './ChannelScheduler';
import type { Runtime } from './createRuntime';

type SchedulerDependencies = Pick<
  Runtime,
  'services' | 'publicApi' | 'memberApi' | 'credentials' | 'authStore' | 'dailyLiteratureStore' | 'i18n'
>;

/** Keeps the phone's scheduled notifications, and the server's NotificationPref, in step with the reader's choice. */
export class DailyLiteratureScheduler {
  readonly channel: ChannelScheduler;
  private lastSave: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: SchedulerDependencies) {
    const { services, i18n } = dependencies;
    this.channel = new ChannelScheduler(services.notifications, 'daily-literature', () =>
      i18n.t('dailyLiterature.title'),
    );
  }

  /** Takes effect at once, also offline. */
  async changePref(change: { isEnabled: boolean } | { sendHour: number }): Promise<void> {
    void this.dependencies.dailyLiteratureStore.setState(change);
    await this.channel.runSerially(() => this.scheduleNotifications());
    await this.refill();
  }

  /** What fails for lack of a connection is repeated by the next call. */
  async refill(): Promise<void> {
    const { dailyLiteratureStore: store } = this.dependencies;
    this.lastSave = this.lastSave.then(() => this.savePref()).catch(() => undefined);
    if (store.getState().isEnabled) {
      await this.loadPieces().catch(() => store.setState({ hasLoadFailed: true }));
      await this.channel.runSerially(() => this.scheduleNotifications());
    }
  }

  private async loadPieces(): Promise<void> {
    const { publicApi, i18n, dailyLiteratureStore: store } = this.dependencies;
    const query = { language: resolveLanguage(i18n.language) };
    const { items } = await readData(publicApi.GET('/culture/daily', { params: { query } }));
    // West of Seoul, the phone's today can be the day before the server's.
    const localToday = getLocalDate(new Date());
    const earlierPieces = store.getState().pieces.filter(({ date }) => date === localToday && date < getToday());
    void store.setState({ pieces: [...earlierPieces, ...items], hasLoadFailed: false });
  }

  private async scheduleNotifications(): Promise<void> {
    const { i18n, dailyLiteratureStore: store } = this.dependencies;
    const { isEnabled, sendHour, pieces, deliveryTimesByDate } = store.getState();
    // A day whose notification has arrived gets no second one when the hour moves later.
    const deliveredEntries = Object.entries(deliveryTimesByDate).filter(
      ([date, time]) => time <= Date.now() && pieces.some((piece) => piece.date === date),
    );
    const candidates = (isEnabled ? pieces : [])
      .filter(({ date }) => !deliveredEntries.some(([deliveredDate]) => deliveredDate === date))
      .map(({ id, date, title, firstLine }) => ({
        key: date,
        title: i18n.t('dailyLiterature.notificationTitle', { title }),
        body: firstLine,
        deliveryTime: getDeliveryTime(date, sendHour),
        path: `/culture/${id}`,
      }));

    const dueDates = isEnabled ? deliveredEntries.map(([date]) => date) : [];
    const notifications = await this.channel.replaceScheduled(candidates, dueDates);
    const scheduledEntries = notifications.map(({ key, deliveryTime }) => [key, deliveryTime] as const);
    void store.setState({ deliveryTimesByDate: Object.fromEntries([...deliveredEntries, ...scheduledEntries]) });
  }

  private async savePref(): Promise<void> {
    const { publicApi, memberApi, credentials, authStore, dailyLiteratureStore: store } = this.dependencies;
    const { isEnabled, sendHour, savedPrefKey } = store.getState();
    const { userId } = authStore.getState();
    const prefKey = JSON.stringify([userId, isEnabled, sendHour]);
    const isUntouched = savedPrefKey === null && !isEnabled;
    if (isUntouched || prefKey === savedPrefKey) {
      return;
    }

    const { deviceId } = await credentials.describeDevice();
    const body = { deviceId, dailyLiterature: isEnabled, sendHour };
    await readData(
      userId === null
        ? publicApi.PUT('/notification-prefs/guest', { body })
        : memberApi.PUT('/notification-prefs/member', { body }),
    );
    void store.setState({ savedPrefKey: prefKey });
  }
}
