import { screen } from '@testing-library/react-native';
import { createCustomer, enrollCustomer, getMemberRecords, PIN, WRONG_PIN } from '../../../dev/testing/backend';
import { launchApp, pressButton, pressDigits } from '../support/app';
import { expectText } from '../support/expectations';
import { launchAsMember, resetPin, signOut, verifyIdentity } from '../support/journeys';

async function openSignIn() {
  const member = await launchAsMember('loan');
  await signOut();
  await pressButton('Sign in');
  return member;
}

it('signs in with the PIN on a registered device', async () => {
  await openSignIn();

  await pressDigits(PIN);

  await expectText('Hello, 서연');
});

it('locks the PIN and opens re-verification after 5 recorded failures', async () => {
  const { customer } = await openSignIn();

  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await pressDigits(WRONG_PIN);
  }

  await expectText('Verify your identity to set a new simple password.');
  expect(screen.getByText('Your simple password is locked after 5 wrong tries.')).toBeOnTheScreen();
  expect(await getMemberRecords(customer)).toMatchObject({ failedLoginCount: 5 });
});

it('lists a failed attempt in the login history', async () => {
  await openSignIn();
  await pressDigits(WRONG_PIN);
  await pressDigits(PIN);

  for (const name of ['Settings', 'Security', 'Login history']) {
    await pressButton(name);
  }

  await expectText('Failed');
});

it('signs in after a forgotten PIN is reset', async () => {
  const { customer } = await openSignIn();
  await pressButton('Forgot it?');
  await verifyIdentity(customer);

  await resetPin();

  await expectText('Hello, 서연');
});

it('signs in another member on a registered device', async () => {
  const otherCustomer = await createCustomer('empty');
  await enrollCustomer(otherCustomer);
  await openSignIn();
  await pressButton('Sign in as someone else');
  await pressButton('Simple password');
  await verifyIdentity(otherCustomer);

  await pressDigits(PIN);

  await expectText('No contracts yet.');
});

it('opens a linked member screen after sign-in', async () => {
  const { device } = await openSignIn();
  screen.unmount();
  await launchApp(device, 'accounts');
  await pressButton('Sign in');

  await pressDigits(PIN);

  await expectText('Hanbit Bank ···4821');
});
