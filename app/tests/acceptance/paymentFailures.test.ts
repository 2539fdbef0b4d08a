import { act, fireEvent, screen } from '@testing-library/react-native';
import { changePrepaymentFee, injectFault, listExecutedAmounts, PIN, runJobs } from '../../../dev/testing/backend';
import { launchApp, pressButton, pressControl, pressDigits } from '../support/app';
import { expectText } from '../support/expectations';
import { enterRepayment, launchAsMember } from '../support/journeys';
import { createDeferred } from '../support/stubApi';

async function confirmRepayment() {
  await enterRepayment('200000');
  await pressButton('Repay ₩200,000');
}

/** The API processes the next transaction, but the phone never receives the response. */
function loseNextTransactionResponse({ network }) {
  network.fetchResponse = async (url, init) => {
    const response = await fetch(url, init);
    if (!url.endsWith('/api/transactions')) {
      return response;
    }
    network.fetchResponse = fetch;
    throw new Error('Connection reset');
  };
}

it('debits once when the last digit is tapped twice', async () => {
  const { customer } = await launchAsMember('loan', 'contracts');
  await confirmRepayment();
  await pressDigits(PIN.slice(0, -1));
  const lastKey = screen.getByLabelText(PIN.slice(-1));

  await act(async () => {
    fireEvent.press(lastKey);
    fireEvent.press(lastKey);
  });

  await screen.findByText('₩200,000 repaid');
  expect(await listExecutedAmounts(customer)).toEqual(['200000']);
});

it('debits once when the member retries after a lost response', async () => {
  const { customer, device } = await launchAsMember('loan', 'contracts');
  loseNextTransactionResponse(device);
  await confirmRepayment();
  await pressDigits(PIN);

  await pressButton('Try again');

  await screen.findByText('₩200,000 repaid');
  expect(await listExecutedAmounts(customer)).toEqual(['200000']);
});

it('debits once when the member repeats an unanswered payment after a restart', async () => {
  const { customer, device } = await launchAsMember('loan', 'contracts');
  loseNextTransactionResponse(device);
  await confirmRepayment();
  await pressDigits(PIN);
  await screen.findByRole('button', { name: 'Try again' });
  screen.unmount();
  await launchApp(device, 'contracts');
  await confirmRepayment();

  await pressDigits(PIN);

  await screen.findByText(/already received this request/);
  expect(await listExecutedAmounts(customer)).toEqual(['200000']);
});

it('updates a pending result by itself', async () => {
  const { customer } = await launchAsMember('loan', 'contracts');
  await injectFault(customer, 'PUT /core/transactions', 'lost_response');
  await confirmRepayment();
  await pressDigits(PIN);
  await screen.findByText('Processing ₩200,000');

  await runJobs(customer);

  await expectText('₩200,000 repaid');
});

it('updates the contract list when a payment settles after the member left its result', async () => {
  const { customer } = await launchAsMember('loan', 'contracts');
  await injectFault(customer, 'PUT /core/transactions', 'error');
  await confirmRepayment();
  await pressDigits(PIN);
  await pressButton('Done');
  await screen.findByText('Processing');

  await runJobs(customer);

  await expectText('₩12,200,000');
});

it('stays on the PIN step when it is closed during submission', async () => {
  const { device } = await launchAsMember('loan', 'contracts');
  await confirmRepayment();
  const connection = createDeferred();
  device.network.fetchResponse = (url, init) => connection.promise.then(() => fetch(url, init));
  await pressDigits(PIN);

  await pressButton('Close');

  expect(screen.getByText('Enter your simple password')).toBeOnTheScreen();
  connection.resolve();
  await screen.findByText('₩200,000 repaid');
});

it('warns on Confirm that an unanswered payment may have been made', async () => {
  const { device } = await launchAsMember('loan', 'contracts');
  loseNextTransactionResponse(device);
  await confirmRepayment();
  await pressDigits(PIN);
  await screen.findByRole('button', { name: 'Try again' });

  await pressButton('Close');

  await expectText('This may already have gone through.');
});

it('asks for a new confirmation when the fee changed', async () => {
  const { customer } = await launchAsMember('loan', 'contracts');
  await confirmRepayment();
  await changePrepaymentFee(customer, '1.2');

  await pressDigits(PIN);

  await expectText(/The fee has changed/);
  expect(await listExecutedAmounts(customer)).toEqual([]);
});

it('shows why the core system refused a payment', async () => {
  await launchAsMember('full', 'contracts');
  await pressButton('Pay, Ondam Whole Life');
  await pressButton('Change account');
  await pressControl('radio', 'Nuri Bank ···7305');
  await pressButton('Pay ₩128,000');

  await pressDigits(PIN);

  await expectText('The account doesn’t have enough money.');
});
