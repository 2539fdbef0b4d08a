import { waitFor } from '@testing-library/react-native';
import { startRuntime } from '../support/stubbedRuntime';
import { createProblem, createStubApi } from '../support/stubApi';
import { createTestDevice } from '../support/testDevice';

const PIECES = Array.from({ length: 31 }, (_, index) => ({
  id: `poem-${index}`,
  date: new Date(Date.UTC(2027, 0, 8 + index)).toISOString().slice(0, 10),
  title: `Poem ${index}`,
  firstLine: `Line ${index}`,
}));

function setLocalHour(hour: number) {
  jest.setSystemTime(new Date(2027, 0, 8, hour));
}

async function enableLiterature(handlers = {}) {
  const device = createTestDevice(
    createStubApi({
      'GET /culture/daily': () => ({ items: PIECES }),
      'PUT /notification-prefs/guest': () => ({}),
      ...handlers,
    }),
  );
  const { dailyLiteratureScheduler: scheduler } = await startRuntime(device);
  await scheduler.channel.requestPermission();
  await scheduler.changePref({ isEnabled: true });
  return { device, scheduler, notifications: device.notifications };
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  setLocalHour(7);
});
afterEach(() => jest.useRealTimers());

it("schedules 30 days, each with that day's title and first line", async () => {
  const { notifications } = await enableLiterature();

  expect(notifications.scheduled).toHaveLength(30);
  expect(notifications.scheduled[1]).toEqual({
    key: '2027-01-09',
    title: 'Today’s literature: Poem 1',
    body: 'Line 1',
    deliveryTime: new Date(2027, 0, 9, 8).getTime(),
    path: '/culture/poem-1',
  });
});

it("starts tomorrow when today's hour has passed", async () => {
  setLocalHour(9);

  const { notifications } = await enableLiterature();

  expect(notifications.scheduled[0].key).toBe('2027-01-09');
});

it('sends no second notification on a day when the hour moves later', async () => {
  const { scheduler, notifications } = await enableLiterature();
  setLocalHour(10);

  await scheduler.changePref({ sendHour: 21 });

  expect(notifications.scheduled[0].key).toBe('2027-01-09');
});

it('changes the hour offline', async () => {
  const { device, scheduler, notifications } = await enableLiterature();
  device.network.disconnect();

  await scheduler.changePref({ sendHour: 21 });

  expect(notifications.scheduled[0].deliveryTime).toBe(new Date(2027, 0, 8, 21).getTime());
});

it('schedules nothing when it is turned off during a refill', async () => {
  const { scheduler, notifications } = await enableLiterature();

  await Promise.all([scheduler.refill(), scheduler.changePref({ isEnabled: false })]);

  expect(notifications.scheduled).toEqual([]);
});

it('saves the preference at the next refill after a failure', async () => {
  const savePref = jest.fn().mockReturnValueOnce(createProblem(500, 'INTERNAL_ERROR')).mockReturnValue({});
  const { scheduler } = await enableLiterature({ 'PUT /notification-prefs/guest': savePref });

  await scheduler.refill();

  await waitFor(() => expect(savePref).toHaveBeenCalledTimes(2));
});
