import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationResponse,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

export interface NotificationChannel {
  id: string;
  /** Shown in Android's notification settings. */
  name: string;
}

export interface LocalNotification {
  /** Unique within its channel. */
  key: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  deliveryTime: number;
  /** The app's URL path that a tap opens. */
  path: string;
}

export interface NotificationsService {
  /** Android can block a single channel. */
  isPermitted: (channel: NotificationChannel) => Promise<boolean>;
  /** Shows the system's prompt if it still allows one. */
  requestPermission: (channel: NotificationChannel) => Promise<void>;
  /** Makes `notifications` the only scheduled ones of `channel`, beside those of `dueKeys` that still wait. */
  replaceScheduled: (
    channel: NotificationChannel,
    notifications: LocalNotification[],
    dueKeys: string[],
  ) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that stops watching. */
  watchTaps: (onTap: (path: string) => void) => () => void;
}

/** Does nothing on iOS. */
async function saveChannel({ id, name }: NotificationChannel): Promise<void> {
  await setNotificationChannelAsync(id, { name, importance: AndroidImportance.DEFAULT });
}

/** Null in browsers. */
export const notifications: NotificationsService | null = {
  async isPermitted({ id }) {
    // On Android, `granted` stays true when the user has turned the app's notifications off.
    const { status } = await getPermissionsAsync();
    const channel = await getNotificationChannelAsync(id);
    return status === PermissionStatus.GRANTED && channel?.importance !== AndroidImportance.NONE;
  },

  async requestPermission(channel) {
    // Android 13 shows no prompt before a channel exists.
    await saveChannel(channel);
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async replaceScheduled(channel, localNotifications, dueKeys) {
    await saveChannel(channel);
    const prefix = `${channel.id}:`;
    const identifiers = [...dueKeys, ...localNotifications.map(({ key }) => key)].map((key) => prefix + key);
    for (const { identifier } of await getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(prefix) && !identifiers.includes(identifier)) {
        await cancelScheduledNotificationAsync(identifier);
      }
    }
    // A request with the identifier of a scheduled one replaces it.
    for (const { key, title, body, deliveryTime, path } of localNotifications) {
      await scheduleNotificationAsync({
        identifier: prefix + key,
        content: { title, body, data: { path } },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: deliveryTime, channelId: channel.id },
      });
    }
  },

  watchTaps(onTap) {
    function reportTap(response: NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path === 'string') {
        clearLastNotificationResponse();
        onTap(path);
      }
    }

    // Without a handler, a notification is dropped while the app is open.
    setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
    });
    const subscription = addNotificationResponseReceivedListener(reportTap);
    reportTap(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
