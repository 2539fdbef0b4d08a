import { act, screen, waitFor } from '@testing-library/react-native';
import { addSampleAssets } from '../../../dev/testing/assets';
import { launchApp } from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { launchAsMember } from '../support/journeys';
import { readOfflineCache } from '../support/offlineCache';
import { createDeferred } from '../support/stubApi';

const getRealTime = Date.now;

afterEach(() => {
  Date.now = getRealTime;
});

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

  await expectText('Ondam Whole Life');
  expect(screen.getByText(/^Last updated .+ at \d+:\d\d/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay, Ondam Whole Life' })).toBeDisabled();
});

it('enables payments when the connection returns', async () => {
  const device = await relaunchInAirplaneMode();

  await act(async () => device.network.reconnect());

  await expectRole('button', { name: 'Pay, Ondam Whole Life', disabled: false });
});

/** Relaunches on Home a minute later, after assets were added elsewhere, with every response withheld until `releaseResponses`. */
async function relaunchWithSlowServer() {
  const { customer, device } = await launchAsMember('full');
  await waitFor(async () => expect(await readOfflineCache(device)).toMatch(/(?=.*netWorthKrw)(?=.*availableKinds)/));
  screen.unmount();
  await addSampleAssets(customer);
  Date.now = () => getRealTime() + 60_000;
  const responses = createDeferred();
  const fetchResponse = jest.fn((url, init) => responses.promise.then(() => fetch(url, init)));
  device.network.fetchResponse = fetchResponse;
  await launchApp(device);
  const listMemberUrls = () =>
    fetchResponse.mock.calls.filter(([, init]) => init.headers.authorization).map(([url]) => url);
  return { listMemberUrls, releaseResponses: responses.resolve };
}

it('draws Home from the cache before any response', async () => {
  const { releaseResponses } = await relaunchWithSlowServer();

  await expectText('₩69,264,400');
  releaseResponses();
});

it("requests all of the member's data for Home in one round", async () => {
  const { listMemberUrls, releaseResponses } = await relaunchWithSlowServer();
  await screen.findByText('₩69,264,400');
  const firstRoundUrls = listMemberUrls();

  releaseResponses();

  await waitFor(() => expect(screen.queryByText('₩69,264,400')).not.toBeOnTheScreen());
  expect(listMemberUrls()).toEqual(firstRoundUrls);
});
