import { screen } from '@testing-library/react-native';
import { API_URL, listExecutedAmounts, PIN } from '../../../dev/testing/backend';
import { pressButton, pressDigits } from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { enterRepayment, launchAsMember, resetPin, verifyIdentity } from '../support/journeys';

async function freezeAccount() {
  await pressButton('Freeze account');
  await pressButton('Freeze');
  await screen.findByText('Your account is frozen');
}

/** The freeze commits after the member has entered the PIN, just before the transaction reaches the API. */
function freezeBeforeNextTransaction({ network }) {
  network.fetchResponse = async (url, init) => {
    if (url.endsWith('/api/transactions')) {
      await fetch(`${API_URL}/account-freeze`, {
        method: 'POST',
        headers: { authorization: init.headers.authorization },
      });
    }
    return fetch(url, init);
  };
}

it('refuses a transaction sent just after the freeze without a debit', async () => {
  const { customer, device } = await launchAsMember('loan', 'contracts');
  freezeBeforeNextTransaction(device);
  await enterRepayment('200000');
  await pressButton('Repay ₩200,000');

  await pressDigits(PIN);

  await expectText('Not available while frozen');
  expect(await listExecutedAmounts(customer)).toEqual([]);
});

it('resumes a payment after a freeze from its confirmation is lifted', async () => {
  const { customer } = await launchAsMember('loan', 'contracts');
  await enterRepayment('200000');
  await pressButton('On a suspicious call?');
  await freezeAccount();

  await pressButton('Lift the freeze');
  await verifyIdentity(customer);
  await pressDigits(PIN);

  await expectRole('button', { name: 'Repay ₩200,000' });
});

it('says until when a PIN reset delays the lift', async () => {
  const { customer } = await launchAsMember('empty', 'security/freeze');
  await freezeAccount();
  await pressButton('Lift the freeze');
  await verifyIdentity(customer);

  await pressButton(/^Forgot/);
  await verifyIdentity(customer);
  await resetPin();

  await expectText(/^You can lift the freeze from /);
  expect(screen.getByRole('button', { name: 'Lift the freeze' })).toBeDisabled();
});
