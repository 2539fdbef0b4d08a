import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { RefreshControl } from 'react-native';
import { App } from '../../App';
import { createRuntime } from '../../src/runtime/createRuntime';
import { pressButton, pressControl, pressDigits, restartApp } from '../support/app';
import { expectText } from '../support/expectations';
import { createAssetOverview, createContractList, createProblem, createStubApi } from '../support/stubApi';
import { launchStubbedGuest, launchStubbedMember } from '../support/stubbedApp';
import { createTestDevice } from '../support/testDevice';

const REVOKED_SESSION_API = {
  'GET /contracts': () => createProblem(401, 'TOKEN_INVALID'),
  'POST /auth/refresh': () => createProblem(401, 'TOKEN_INVALID'),
};

it('keeps the chosen language, also for product names, after a restart', async () => {
  const device = await launchStubbedMember('settings');
  await pressButton('Language');
  await pressControl('radio', '한국어');
  await restartApp(device, 'contracts');

  await expectText('보험계약대출');
});

it('applies the dark appearance', async () => {
  await launchStubbedGuest('settings');
  await pressButton('Appearance');

  await pressControl('radio', 'Dark');

  expect(screen.getByText('Language')).toHaveStyle({ color: '#EAF1F7' });
});

it('prompts a guest to sign in on the Contracts tab', async () => {
  await launchStubbedGuest('');

  await pressControl('tab', 'Contracts');

  expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
});

it('opens sign-in when the server has revoked the session', async () => {
  await launchStubbedMember('', REVOKED_SESSION_API);

  await expectText('Enter your simple password');
});

it('opens sign-in when the session expired before the navigator was ready', async () => {
  const runtime = createRuntime({ apiUrl: 'http://api.test/api', services: createTestDevice(createStubApi()) });
  await runtime.restoration;
  runtime.authStore.setState({ hasSessionExpired: true, isDeviceRegistered: true });

  render(createElement(App, { runtime }));

  await expectText('Enter your simple password');
});

it('shows the refresh spinner from the render after the pull until the response', async () => {
  await launchStubbedMember('contracts', { 'POST /contracts/sync': () => createContractList() });
  const getRefreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);

  act(() => void fireEvent(getRefreshControl(), 'refresh'));

  expect(getRefreshControl().props.refreshing).toBe(true);
  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
});

it('verifies the identity when the device is no longer registered', async () => {
  await launchStubbedMember('', {
    ...REVOKED_SESSION_API,
    'POST /auth/pin': () => createProblem(401, 'DEVICE_TOKEN_INVALID'),
  });

  await pressDigits('135790');

  await expectText('What’s your name?');
});

it('shows the not-found screen for an unknown link', async () => {
  await launchStubbedGuest('contracts/unknown-group');

  expect(screen.getByText('We can’t find this page')).toBeOnTheScreen();
});

it('shows the error boundary when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await launchStubbedMember('', { 'GET /assets': () => createAssetOverview({ netWorthKrw: null }) });

  await expectText('Something went wrong');
  consoleError.mockRestore();
});
