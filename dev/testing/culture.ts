import { fakeServer } from './backend';

interface StoredPref {
  userId: string | null;
  dailyLiterature: boolean;
  sendHour: number;
}

/** Publishes the development samples with their covers, once for all tests. It takes several seconds. */
export async function loadSampleCulture(): Promise<void> {
  await fakeServer.sendRequest('/test/sample-culture', {});
}

/** `fields` are those of the staff API; `publishDate` is today by default. Returns the item's id. */
export async function publishCultureItem(fields: Record<string, string | null>): Promise<string> {
  const { id } = await fakeServer.sendRequest<{ id: string }>('/test/culture-items', fields);
  return id;
}

export function getNotificationPref(deviceId: string): Promise<StoredPref | null> {
  return fakeServer.sendRequest(`/test/notification-prefs?deviceId=${encodeURIComponent(deviceId)}`);
}
