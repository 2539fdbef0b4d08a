import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from '../../../src/services/network';

jest.mock('expo-network');

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true }, true],
  [{}, true],
])('reports the initial state %j as connected: %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  const { isConnected } = await new Promise((resolve) => network.watchConnection(resolve));

  expect(isConnected).toBe(expected);
});

it('reports a lost connection', () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  const onChange = jest.fn();
  network.watchConnection(onChange);

  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: false });

  expect(onChange).toHaveBeenLastCalledWith({ isConnected: false, isWifi: false });
});

it('reports Wi-Fi', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, type: 'WIFI' });

  const { isWifi } = await new Promise((resolve) => network.watchConnection(resolve));

  expect(isWifi).toBe(true);
});
