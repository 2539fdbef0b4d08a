import { screen } from '@testing-library/react-native';
import { getMemberRecords, PIN } from '../../../dev/testing/backend';
import { fillField, pressButton, pressDigits } from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { enterReceivedCode, enterRepayment, launchAsMember } from '../support/journeys';

it('blocks a repayment of 1,500,000 won with the register prompt', async () => {
  const { customer } = await launchAsMember('loan', 'contracts');
  await enterRepayment('1500000');

  await pressButton('Repay ₩1,500,000');

  await expectText('Register OTP or security card');
  expect(await getMemberRecords(customer)).toMatchObject({ requestedTransactions: [] });
});

it('lowers the loan balance by a repayment of 200,000 won', async () => {
  const { customer } = await launchAsMember('loan', 'contracts');
  await screen.findByText('₩12,400,000');
  await enterRepayment('200000');
  await pressButton('Repay ₩200,000');

  await pressDigits(PIN);

  await pressButton('Done');
  await expectRole('button', { name: '₩12,200,000' });
  expect(await getMemberRecords(customer)).toMatchObject({
    requestedTransactions: [{ amountKrw: '200000', state: 'done' }],
  });
});

it('shows the account and the fee before a repayment is approved', async () => {
  await launchAsMember('loan', 'contracts');

  await enterRepayment('200000');

  await expectText('Hanbit Bank ···4821');
  await expectText('Fee');
  await expectText(/^₩\d{3}$/);
});

it("lists every premium in a contract's history", async () => {
  await launchAsMember('full', 'contracts');

  await pressButton(/^Ondam Whole Life/);

  expect(await screen.findAllByText('−₩128,000')).toHaveLength(12);
});

it('pays a premium from the action menu', async () => {
  await launchAsMember('full');
  await pressButton('Open quick actions');
  await pressButton('Pay premium');
  await pressButton('Medical Expense Plus');
  await pressButton('Pay ₩34,200');

  await pressDigits(PIN);

  await expectText('₩34,200 paid');
});

it.each([
  ['pension', 'Ondam Retirement Pension', 'Contribute', '₩300,000 contributed'],
  ['investment', 'Global Dividend Fund', 'Buy more', '₩300,000 bought'],
  ['investment', 'Steady Bond Trust', 'Redeem', '₩300,000 redeemed'],
])('completes a transaction from the %s contract %s', async (group, productName, action, expectedResult) => {
  await launchAsMember('full', `contracts/${group}`);
  await pressButton(productName);
  await pressButton(action);
  await pressDigits('300000');
  await pressButton('Next');
  await pressButton(/₩300,000$/);

  await pressDigits(PIN);

  await expectText(expectedResult);
});

it.each([
  ['without an account', 'insurance', ['Add account']],
  ['with other accounts', 'full', ['Change account', 'Add account']],
])('selects the account that a member %s adds while paying', async (_description, portfolio, buttonNames) => {
  const { customer } = await launchAsMember(portfolio, 'contracts');
  for (const name of ['Pay, Ondam Whole Life', ...buttonNames, 'Garam Bank']) {
    await pressButton(name);
  }
  await fillField('Account number', '356-0912-271234');
  await pressButton('Send me ₩1');
  await enterReceivedCode('4-digit code', customer);

  await pressButton('Done');

  await screen.findByRole('button', { name: 'Pay ₩128,000' });
  await expectText('Garam Bank ···1234');
});
