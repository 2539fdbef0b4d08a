import type { LocalNotification, NotificationsService } from '@ondam/app/src/services/notifications';

interface FakeNotifications extends NotificationsService {
  permission: 'undetermined' | 'granted' | 'denied';
  /** Of every channel. */
  scheduled: LocalNotification[];
  /** Before the app watches, this is the tap that launches it. */
  tapNotification: (notification: LocalNotification) => void;
}

/** Records what is scheduled and delivers nothing. The first request for the permission receives `answer`. */
export function createFakeNotifications(answer: 'granted' | 'denied' = 'granted'): FakeNotifications {
  const scheduledByChannelId = new Map<string, LocalNotification[]>();
  let launchPath: string | null = null;
  let reportTap: ((path: string) => void) | null = null;

  const fake: FakeNotifications = {
    permission: 'undetermined',
    scheduled: [],
    isPermitted: () => Promise.resolve(fake.permission === 'granted'),

    requestPermission() {
      fake.permission = fake.permission === 'undetermined' ? answer : fake.permission;
      return Promise.resolve();
    },

    replaceScheduled(channel, notifications) {
      scheduledByChannelId.set(channel.id, notifications);
      fake.scheduled = [...scheduledByChannelId.values()].flat();
      return Promise.resolve();
    },

    watchTaps(onTap) {
      reportTap = onTap;
      if (launchPath !== null) {
        onTap(launchPath);
        launchPath = null;
      }
      return () => (reportTap = null);
    },

    tapNotification({ path }) {
      launchPath = reportTap ? null : path;
      reportTap?.(path);
    },
  };
  return fake;
}
