import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createCustomer, enrollCustomer, PIN } from '../../../dev/testing/backend';
import { getNotificationPref, publishCultureItem } from '../../../dev/testing/culture';
import {
  launchApp,
  pressButton,
  pressControl,
  pressDigits,
  restartApp,
  storeSignIn,
  toggleSwitch,
} from '../support/app';
import { expectText } from '../support/expectations';
import { createTestDevice } from '../support/testDevice';

async function enableLiteratureAsGuest(device) {
  await publishCultureItem({ kind: 'literature', language: 'en', title: randomUUID(), body: 'Snow fell all night.' });
  await launchApp(device, 'settings');
  await toggleSwitch('Daily literature');
  await waitFor(() => expect(device.notifications.scheduled).toHaveLength(30));
}

it('has one notification a day at 21:00 after five launches, a sign-in and a new hour', async () => {
  const device = createTestDevice();
  const tokens = await enrollCustomer(await createCustomer('empty'));
  await storeSignIn(device, { ...tokens, refreshToken: undefined });
  await enableLiteratureAsGuest(device);
  for (const path of ['settings', 'settings', 'settings', 'settings', 'sign-in']) {
    await restartApp(device, path);
  }
  await pressDigits(PIN);
  await screen.findByText('Hello, 서연');
  await pressButton('Settings');

  await pressButton(/^Time/);
  await pressControl('radio', '9 PM');

  const deviceId = await device.deviceInfo.getVendorId();
  await waitFor(async () =>
    expect(await getNotificationPref(deviceId)).toMatchObject({ userId: tokens.userId, sendHour: 21 }),
  );
  const deliveryTimes = device.notifications.scheduled.map(({ deliveryTime }) => new Date(deliveryTime));
  expect(deliveryTimes.map((time) => time.getHours())).toEqual(Array(30).fill(21));
  expect(new Set(deliveryTimes.map((time) => time.toDateString())).size).toBe(30);
});

it('opens the piece from a notification that launches the app', async () => {
  const device = createTestDevice();
  const id = await publishCultureItem({
    kind: 'literature',
    language: 'en',
    title: randomUUID(),
    body: 'A.\n\nLast line.',
  });
  device.notifications.tapNotification({ path: `/culture/${id}` });

  await launchApp(device);

  await expectText(/Last line\./);
});
