import * as ExpoNotifications from 'expo-notifications';
import { notifications } from '../../../src/services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const CHANNEL = { id: 'daily', name: 'Daily literature' };
const POEM = {
  key: '2027-01-09',
  title: 'First Snow',
  body: 'Snow fell',
  deliveryTime: 1_800_000_000_000,
  path: '/culture/1',
};

afterEach(() => jest.clearAllMocks());

it('schedules a notification for its date, under an identifier that a refill reuses', async () => {
  await notifications.replaceScheduled(CHANNEL, [POEM], []);

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'daily:2027-01-09',
    content: { title: 'First Snow', body: 'Snow fell', data: { path: '/culture/1' } },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'daily' },
  });
});

it("cancels only its channel's notifications that are neither listed nor due", async () => {
  const identifiers = ['daily:2027-01-08', 'daily:2027-01-09', 'daily:2027-01-10', 'other:2027-01-10'];
  expo.getAllScheduledNotificationsAsync.mockResolvedValueOnce(identifiers.map((identifier) => ({ identifier })));

  await notifications.replaceScheduled(CHANNEL, [POEM], ['2027-01-08']);

  expect(expo.cancelScheduledNotificationAsync.mock.calls).toEqual([['daily:2027-01-10']]);
});

it('reports the tap that launched the app', () => {
  expo.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { path: '/culture/1' } } } },
  });
  const onTap = jest.fn();

  notifications.watchTaps(onTap);

  expect(onTap).toHaveBeenCalledWith('/culture/1');
});

it.each([
  ['granted', null, true],
  ['granted', { importance: 2 }, false],
  ['denied', { importance: 5 }, false],
])('with status %s and channel %j is permitted: %s', async (status, channel, expected) => {
  expo.getPermissionsAsync.mockResolvedValueOnce({ status, granted: true });
  expo.getNotificationChannelAsync.mockResolvedValueOnce(channel);

  expect(await notifications.isPermitted(CHANNEL)).toBe(expected);
});
