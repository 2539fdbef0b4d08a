import { screen } from '@testing-library/react-native';
import { createCustomer, enrollCustomer, PIN, WRONG_PIN } from '../../../dev/testing/backend';
import { fillField, launchApp, pressButton, pressDigits } from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { enterRepayment, NEW_PIN, resetPin, verifyIdentity } from '../support/journeys';
import { createTestDevice } from '../support/testDevice';

/** Signs in on an unregistered phone with a number that the member has not used, up to the PIN. */
async function verifyWithNewNumber() {
  const customer = await createCustomer('loan');
  await enrollCustomer(customer);
  const { phone } = await createCustomer('empty');
  await launchApp(createTestDevice(), 'contracts');
  await pressButton('Sign in');
  await pressButton('Simple password');
  await verifyIdentity({ ...customer, phone });
}

async function confirmLargeRepaymentAfterReset() {
  await verifyWithNewNumber();
  await pressButton('Forgot it?');
  await resetPin();
  await enterRepayment('1500000');
  await pressButton('Repay ₩1,500,000');
}

it('signs in with the current PIN after the reset notice is declined', async () => {
  await verifyWithNewNumber();
  await pressButton('Forgot it?');

  await pressButton('I remember my password');
  await pressDigits(PIN);

  await expectText('₩12,400,000');
});

it('offers only the reset once the PIN has locked', async () => {
  await verifyWithNewNumber();

  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await pressDigits(WRONG_PIN);
  }

  await expectRole('button', { name: 'Set a new password' });
  expect(screen.queryByRole('button', { name: 'I remember my password' })).toBeNull();
});

it('explains the hold instead of offering a registration after a reset', async () => {
  await confirmLargeRepaymentAfterReset();

  await expectText('Large transactions are on hold');
  expect(screen.queryByRole('button', { name: 'Digital OTP' })).toBeNull();
});

it('repays a lower amount during the hold', async () => {
  await confirmLargeRepaymentAfterReset();

  await pressButton('Change amount');
  await fillField('Amount', '900000');
  await pressButton('Next');
  await pressButton('Repay ₩900,000');
  await pressDigits(NEW_PIN);

  await expectText('₩900,000 repaid');
});
