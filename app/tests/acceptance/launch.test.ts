import { screen } from '@testing-library/react-native';
import { createFakeIntegrity } from '../../../dev/src/fakes/createFakeIntegrity';
import { PIN } from '../../../dev/testing/backend';
import { launchApp, pressButton, pressDigits, renderApp } from '../support/app';
import { expectText } from '../support/expectations';
import { enterRepayment, launchAsMember, verifyIdentity } from '../support/journeys';
import { createTestDevice } from '../support/testDevice';

const BLOCKED_MESSAGE = 'This app cannot run on a modified device.';

it('blocks a rooted device while offline', async () => {
  const device = { ...createTestDevice(), integrity: createFakeIntegrity({ isRooted: true }) };
  device.network.disconnect();

  renderApp(device);

  await expectText(BLOCKED_MESSAGE);
});

it('blocks an app with an unknown signature', async () => {
  renderApp({ ...createTestDevice(), integrity: createFakeIntegrity({ appSignature: 'com.example.copy' }) });

  await expectText(BLOCKED_MESSAGE);
});

it('opens Home while the server is unreachable', async () => {
  await launchApp(createTestDevice(() => Promise.reject(new Error('Connection refused'))));

  expect(screen.getByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

it('asks an app below the minimum version to update', async () => {
  const device = createTestDevice();
  device.deviceInfo.appVersion = '0.0.0';

  renderApp(device);

  await expectText('Update Ondam to continue');
});

it('opens the guest Home and signs in when the secure store throws', async () => {
  const { customer, device } = await launchAsMember('loan');
  screen.unmount();
  const throwError = () => Promise.reject(new Error('Keystore unavailable'));
  await launchApp({ ...device, secureStorage: { getItem: throwError, setItem: throwError, removeItem: throwError } });
  await pressButton('Sign in');
  await pressButton('Simple password');
  await verifyIdentity(customer);

  await pressDigits(PIN);

  await expectText('Hello, 서연');
});

it('warns about Wi-Fi before a transaction although the banner was dismissed', async () => {
  const { device } = await launchAsMember('loan');
  device.network.connectToWifi();
  await pressButton('Dismiss Wi-Fi warning');
  expect(screen.queryByText('This Wi-Fi may be public.')).toBeNull();
  await pressButton('Loan, 1');

  await enterRepayment('200000');

  await expectText('This Wi-Fi may be public.');
});
