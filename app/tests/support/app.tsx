import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';
import { App } from '../../App';
import { createRuntime } from '../../src/runtime/createRuntime';
import { CredentialStorage } from '../../src/runtime/CredentialStorage';

const API_URL = `${process.env.TEST_SERVER_URL ?? 'http://api.test'}/api`;

/** Starts the app, opened by a link to `path` if one is given. */
export function renderApp(device, path?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `ondam://${path}` : null);
  const runtime = createRuntime({ apiUrl: API_URL, services: device });
  render(<App runtime={runtime} />);
}

/** Starts the app and waits for its first screen. */
export async function launchApp(device, path?: string) {
  renderApp(device, path);
  await screen.findAllByRole('button');
}

/** Ends the running app and starts it again on the same device. */
export function restartApp(device, path?: string) {
  screen.unmount();
  return launchApp(device, path);
}

export function storeSignIn(device, tokens) {
  return new CredentialStorage(device).saveTokens(tokens);
}

/** Waits until the control is enabled. The last match is the one in an open dialog. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressDigits(digits: string) {
  await screen.findByRole('button', { name: digits[0], disabled: false });
  for (const digit of digits) {
    await act(async () => fireEvent.press(screen.getByLabelText(digit)));
  }
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function pullToRefresh() {
  return act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));
}

export async function toggleSwitch(label: string) {
  const toggle = await screen.findByLabelText(label);
  await act(async () => fireEvent(toggle, 'valueChange'));
}

export async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}
