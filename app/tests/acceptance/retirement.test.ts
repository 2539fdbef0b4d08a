import { screen, waitFor } from '@testing-library/react-native';
import { setBirthDate } from '../../../dev/testing/assets';
import { API_URL, createCustomer, enrollCustomer } from '../../../dev/testing/backend';
import { getCurrentYear } from '../../src/lib/dates';
import { fillField, launchApp, pressButton, storeSignIn } from '../support/app';
import { expectText } from '../support/expectations';
import { createTestDevice } from '../support/testDevice';

async function addPensionAsset({ accessToken }, amount: string) {
  const response = await fetch(`${API_URL}/assets`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ category: 'pension', name: 'Company pension', amount, currency: 'KRW' }),
  });
  expect(response.status).toBe(201);
}

async function enterGoalAtAge40() {
  const customer = await createCustomer('empty');
  const tokens = await enrollCustomer(customer);
  await setBirthDate(customer, `${getCurrentYear() - 40}-01-01`);
  await addPensionAsset(tokens, '120000000');
  const device = createTestDevice();
  await storeSignIn(device, tokens);
  await launchApp(device, 'retirement');

  await fillField('Retire at', '60');
  await fillField('Monthly income goal', '2000000');
  await fillField('Expected public pension', '0');
}

it('is 17% ready at 40 with a pension of 120,000,000 and a goal of 2,000,000 from 60', async () => {
  await enterGoalAtAge40();

  await expectText('17%');
  expect(screen.getByText('₩1,666,667')).toBeOnTheScreen();
});

it('saves the plan', async () => {
  await enterGoalAtAge40();

  await pressButton('Save plan');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Plan saved' })).toBeDisabled());
});
