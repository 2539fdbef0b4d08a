import { screen } from '@testing-library/react-native';
import { createCustomer, enrollCustomer, fakeServer, type PortfolioName } from '../../../dev/testing/backend';
import { fillField, launchApp, pressButton, pressControl, pressDigits, storeSignIn } from './app';
import { createTestDevice } from './testDevice';

export const NEW_PIN = '402817';

/** Starts the app on the phone of a new, signed-in member. */
export async function launchAsMember(portfolio: PortfolioName, path?: string) {
  const customer = await createCustomer(portfolio);
  return { customer, device: await launchAsCustomer(customer, path) };
}

/** Like `launchAsMember`, for a customer whose records a test has changed before they join. */
export async function launchAsCustomer(customer, path?: string) {
  const device = createTestDevice();
  await storeSignIn(device, await enrollCustomer(customer));
  await launchApp(device, path);
  return device;
}

export async function enterReceivedCode(label: string, { phone }) {
  await screen.findByLabelText(label);
  await fillField(label, await fakeServer.readLatestCode(phone));
}

export async function enterPersonalDetails(customer) {
  await fillField('Name', customer.name);
  await pressButton('Next');
  await fillField('Date of birth', customer.birthDate.replaceAll('-', ''));
  await pressButton('Next');
  await fillField('Mobile number', customer.phone);
}

export async function verifyIdentity(customer) {
  await enterPersonalDetails(customer);
  await pressButton('Send code');
  await enterReceivedCode('6-digit code', customer);
}

export async function acceptTerms() {
  await pressControl('checkbox', 'Agree to all');
  await pressButton('Agree and continue');
}

export async function createPin(pin: string) {
  await pressDigits(pin);
  await screen.findByText('Enter it once more');
  await pressDigits(pin);
}

/** The steps of a PIN reset that follow the identity verification. */
export async function resetPin() {
  await pressButton('Set a new password');
  await createPin(NEW_PIN);
}

export async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Join' });
}

/** From the loan list to the Confirm screen. */
export async function enterRepayment(amount: string) {
  await pressButton(/^Repay, /);
  await fillField('Amount', amount);
  await pressButton('Next');
}

/** Opens a method of the picker on the registered phone of a member who has signed out. */
export async function openSignInMethod(name: string) {
  const customer = await createCustomer('loan');
  const device = createTestDevice();
  await storeSignIn(device, { ...(await enrollCustomer(customer)), refreshToken: undefined });
  await launchApp(device, 'sign-in');
  await pressButton('Other ways to sign in');
  await pressButton(name);
  return { customer, device };
}
