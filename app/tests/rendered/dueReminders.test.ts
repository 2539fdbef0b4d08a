import { waitFor } from '@testing-library/react-native';
import { createFakeNotifications } from '../../../dev/src/fakes/createFakeNotifications';
import { launchApp, pressButton, restartApp, returnToForeground, storeSignIn, toggleSwitch } from '../support/app';
import { expectText } from '../support/expectations';
import { createProblem, createStubApi, TOKENS } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';
import { createTestDevice } from '../support/testDevice';

const DUE_DATE = { date: '2099-02-01', paymentCount: 2 };

function listDates(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.UTC(2099, 0, 1 + index)).toISOString().slice(0, 10),
  );
}

async function enableReminders(handlers = {}) {
  const device = await launchStubbedMember('settings', {
    'GET /schedule/due-dates': () => ({ items: [DUE_DATE] }),
    ...handlers,
  });
  await toggleSwitch('Due-date reminders');
  await waitFor(() => expect(device.notifications.scheduled).not.toEqual([]));
  return device;
}

it('schedules a reminder without an amount at 09:00 on the day before', async () => {
  const device = await enableReminders();

  expect(device.notifications.scheduled).toEqual([
    {
      key: '2099-02-01',
      title: 'Payment reminder',
      body: 'Tomorrow is the due date for 2 of your payments.',
      deliveryTime: new Date(2099, 0, 31, 9).getTime(),
      path: '/schedule?month=2099-02',
    },
  ]);
});

it('shares 64 notifications with the literature', async () => {
  const pieces = listDates(70).map((date) => ({ id: date, date, title: 'First Snow', firstLine: 'Snow fell.' }));
  const device = await enableReminders({
    'GET /schedule/due-dates': () => ({ items: listDates(70).map((date) => ({ date, paymentCount: 1 })) }),
    'GET /culture/daily': () => ({ items: pieces }),
  });

  await toggleSwitch('Daily literature');

  await waitFor(() => expect(device.notifications.scheduled).toHaveLength(64));
  expect(device.notifications.scheduled.filter(({ title }) => title === 'Payment reminder')).toHaveLength(34);
});

it('cancels the reminders when they are turned off', async () => {
  const device = await enableReminders();

  await toggleSwitch('Due-date reminders');

  await waitFor(() => expect(device.notifications.scheduled).toEqual([]));
});

it('cancels the reminders at sign-out', async () => {
  const device = await enableReminders();

  await pressButton('Sign out');
  await pressButton('Sign out');

  await waitFor(() => expect(device.notifications.scheduled).toEqual([]));
});

it('is off for another member on the same phone', async () => {
  const device = await enableReminders();
  await storeSignIn(device, { ...TOKENS, userId: 'member-b' });

  await restartApp(device, 'settings');

  await expectText('Get a reminder the day before');
  expect(device.notifications.scheduled).toEqual([]);
});

it('schedules the reminders on a return from granting the permission', async () => {
  const device = await enableReminders();
  device.notifications.permission = 'denied';
  await returnToForeground();
  await waitFor(() => expect(device.notifications.scheduled).toEqual([]));
  device.notifications.permission = 'granted';

  await returnToForeground();

  await waitFor(() => expect(device.notifications.scheduled).toHaveLength(1));
});

it('says that the due dates could not be loaded', async () => {
  await launchStubbedMember('settings', { 'GET /schedule/due-dates': () => createProblem(500, 'INTERNAL_ERROR') });

  await toggleSwitch('Due-date reminders');

  await expectText(/^We couldn’t load your due dates/);
});

it('says that the permission was denied', async () => {
  const device = { ...createTestDevice(createStubApi()), notifications: createFakeNotifications('denied') };
  await storeSignIn(device, TOKENS);
  await launchApp(device, 'settings');

  await toggleSwitch('Due-date reminders');

  await expectText('Notifications are turned off for Ondam');
});
