import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from '../../../src/services/secureStorage';

jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only' }));

it('keeps a value out of backups', async () => {
  await secureStorage.setItem('ondam.deviceToken', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('ondam.deviceToken', 'token', { keychainAccessible: 'this-device-only' });
});
