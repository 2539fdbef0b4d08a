import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressButton, returnToForeground, toggleSwitch } from '../support/app';
import { expectText } from '../support/expectations';
import { createStubApi } from '../support/stubApi';
import { createTestDevice } from '../support/testDevice';

const PIECE = { id: 'poem-1', date: '2099-01-01', title: 'First Snow', firstLine: 'Snow fell all night.' };

async function enableLiterature(pieces = [PIECE]) {
  const device = createTestDevice(createStubApi({ 'GET /culture/daily': () => ({ items: pieces }) }));
  await launchApp(device, 'settings');
  await toggleSwitch('Daily literature');
  await waitFor(() => expect(device.notifications.scheduled).toHaveLength(1));
  return device;
}

it('has no notification after the toggle is turned off', async () => {
  const device = await enableLiterature();

  await toggleSwitch('Daily literature');

  await waitFor(() => expect(device.notifications.scheduled).toEqual([]));
});

it('refills on a return to the app', async () => {
  const pieces = [PIECE];
  const device = await enableLiterature(pieces);
  pieces.push({ ...PIECE, date: '2099-01-02' });

  await returnToForeground();

  await waitFor(() => expect(device.notifications.scheduled).toHaveLength(2));
});

describe('after the permission is withdrawn', () => {
  async function withdrawPermission() {
    const device = await enableLiterature();
    device.notifications.permission = 'denied';
    await returnToForeground();
    return device;
  }

  it('shows the notification as off, with the cause', async () => {
    await withdrawPermission();

    await expectText('Notifications are turned off for Ondam');
    expect(screen.getByLabelText('Daily literature')).not.toBeChecked();
  });

  it('links to Settings', async () => {
    const device = await withdrawPermission();
    const openSettings = jest.spyOn(device.permissions, 'openSettings');

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});

it('tells a browser that the notification is in the app', async () => {
  await launchApp({ ...createTestDevice(createStubApi()), notifications: null }, 'settings');

  await expectText('Get this notification in the Ondam app');
});
