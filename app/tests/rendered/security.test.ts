import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { launchApp, pressButton, pressDigits } from '../support/app';
import { expectText } from '../support/expectations';
import { createPin } from '../support/journeys';
import { createEmptyResponse, createProblem } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';

function createLoginPage(deviceName: string, nextCursor: string | null) {
  return {
    items: [{ id: deviceName, method: 'pin', deviceName, success: true, at: '2027-01-08T01:00:00Z' }],
    nextCursor,
  };
}

it.each(['security/password', 'security/digital_otp', 'security/security_card/register', 'security/certificates/add'])(
  'blocks screen capture at /%s',
  async (path) => {
    const { screenCapture } = await launchStubbedMember(path);
    await screen.findByRole('heading', { name: /password|OTP|card|Choose/ });

    expect(screenCapture.blockCount).toBeGreaterThan(0);
  },
);

it('allows screen capture again after the PIN screen closes', async () => {
  const { screenCapture } = await launchStubbedMember('security/password');

  await pressButton('Close');

  expect(screenCapture.blockCount).toBe(0);
});

it('reports screen names without their parameters', async () => {
  const { crashReporter } = await launchStubbedMember('contract/loan-1');

  expect(crashReporter.recordScreen).toHaveBeenLastCalledWith('ContractDetail');
});

it('changes the PIN after the current one and two new entries', async () => {
  const changePin = jest.fn(createEmptyResponse);
  await launchStubbedMember('security/password', {
    'POST /auth-methods/pin/verify': createEmptyResponse,
    'POST /auth-methods/pin/validate': createEmptyResponse,
    'POST /auth-methods/pin': changePin,
  });
  await pressDigits('135790');
  await screen.findByText('Create a simple password');

  await createPin('402817');

  await screen.findByText('Simple password changed');
  expect(JSON.parse(changePin.mock.lastCall[0].body)).toEqual({ currentPin: '135790', newPin: '402817' });
});

it('opens re-verification when the PIN locks in Settings', async () => {
  await launchStubbedMember('security/password', {
    'POST /auth-methods/pin/verify': () => createProblem(423, 'PIN_LOCKED'),
  });

  await pressDigits('246801');

  await expectText('Verify your identity to set a new simple password.');
});

it("displays the OTP code for the server's time, whatever the phone's clock says", async () => {
  const otp = { id: 'otp-1', kind: 'digital_otp', status: 'active' };
  const device = await launchStubbedMember('', {
    'GET /security-devices': () => ({ items: [otp], serverTime: '2033-05-18T03:33:05Z' }),
  });
  screen.unmount();
  // The SHA-1 test vector of RFC 6238.
  await device.secureStorage.setItem('ondam.otp.otp-1', 'otpauth://totp/Ondam?secret=GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ');

  await launchApp(device, 'security/digital_otp');

  await expectText('279 037');
});

it.each([
  [86_400, '24 hr left'],
  [5400, '1 hr 30 min left'],
  [600, '10 min left'],
])('shows a registration hold of %i seconds as %s', async (registrationHoldSeconds, expectedText) => {
  await launchStubbedMember('security/digital_otp/register', {
    'GET /security-devices': () => ({ items: [], serverTime: '2027-01-08T01:00:00Z', registrationHoldSeconds }),
  });

  await expectText(expectedText);
});

it('loads older sign-ins at the end of the history', async () => {
  const listRecords = jest
    .fn()
    .mockReturnValueOnce(createLoginPage('New phone', 'cursor-1'))
    .mockReturnValue(createLoginPage('Old phone', null));
  await launchStubbedMember('security/history', { 'GET /login-records': listRecords });
  await screen.findByText(/New phone/);

  await act(async () => fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1), 'endReached'));

  await expectText(/Old phone/);
});
