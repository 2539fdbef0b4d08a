import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { fillField, pressButton, pressDigits } from '../support/app';
import { expectAlert, expectRole, expectText } from '../support/expectations';
import { createProblem } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';

function openRepayment(getLimit = () => ({ maxAmountKrw: '12400000' })) {
  return launchStubbedMember('contract/loan-1/repayment', { 'GET /transactions/limit': getLimit });
}

it('shows what a pasted amount leaves', async () => {
  await openRepayment();

  await fillField('Amount', '1,000,000원');

  await expectText('₩11,400,000 left after this');
});

it.each([
  ['132.4', 'Enter whole won, without decimals.'],
  ['12400001', 'You can enter up to ₩12,400,000.'],
])('refuses %s with its reason', async (text, message) => {
  await openRepayment();

  await fillField('Amount', text);

  await expectAlert(message);
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('adds the quick amounts together', async () => {
  await openRepayment();

  await pressButton('+100,000');
  await pressButton('+10,000');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('110000');
});

it('renders no list again for a keypad press', async () => {
  const renderList = jest.spyOn(FlatList.prototype, 'render');
  await launchStubbedMember('contracts/loan', { 'GET /transactions/limit': () => ({ maxAmountKrw: '12400000' }) });
  await pressButton(/^Repay, /);
  await pressDigits('1');
  await screen.findByText('₩12,399,999 left after this');
  const renderCount = renderList.mock.calls.length;

  await pressDigits('23');

  expect(renderCount).toBeGreaterThan(0);
  expect(renderList).toHaveBeenCalledTimes(renderCount);
});

it('leads to the transaction that is still pending', async () => {
  await openRepayment(() =>
    createProblem(409, 'TRANSACTION_ALREADY_PENDING', { pendingTransactionId: 'transaction-1' }),
  );

  await expectRole('button', { name: 'View that transaction' });
});
