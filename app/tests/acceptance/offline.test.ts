import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../support/app';
import { launchAsMember } from '../support/journeys';
import { readOfflineCache } from '../support/offlineCache';

async function relaunchInAirplaneMode() {
  const { device } = await launchAsMember('full');
  await waitFor(async () => expect(await readOfflineCache(device)).toContain('Ondam Whole Life'));
  screen.unmount();
  device.network.disconnect();
  await launchApp(device, 'contracts');
  return device;
}

it('shows cached contracts with their time and a disabled Pay button after a cold start', async () => {
  await relaunchInAirplaneMode();

  expect(await screen.findByText('Ondam Whole Life')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated .+ at \d+:\d\d/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay, Ondam Whole Life' })).toBeDisabled();
});

it('enables payments when the connection returns', async () => {
  const device = await relaunchInAirplaneMode();

  await act(async () => device.network.reconnect());

  expect(await screen.findByRole('button', { name: 'Pay, Ondam Whole Life', disabled: false })).toBeOnTheScreen();
});
