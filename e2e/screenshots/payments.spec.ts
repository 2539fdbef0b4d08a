import { changePrepaymentFee, injectFault, PIN } from '../../dev/testing/backend';
import type { AppDriver } from '../support/AppDriver';
import { matchTemplate, test } from '../support/screenshotTest';

async function openPayment({ page }: AppDriver, group: string, actionLabel: string): Promise<void> {
  await page.goto(`/contracts/${group}`);
  await page.getByText(actionLabel, { exact: true }).first().click();
}

test('repayment', async ({ page, app, captureScreen }) => {
  const { auth, common, errors, payments } = app.text;
  const customer = await app.signInNewMember('loan');
  await openPayment(app, 'loan', payments.action.repayment);
  await captureScreen('pay-1-amount-empty', matchTemplate(payments.amount.upTo));
  await app.fillField(payments.amount.label, '132.4');
  await captureScreen('pay-2-amount-invalid', payments.amount.problems.fraction);
  await app.fillField(payments.amount.label, '1234000');
  await captureScreen('pay-3-amount', matchTemplate(payments.amount.remaining));
  await app.pressButton(common.next);
  await app.pressButton(/1,234,000/);
  await captureScreen('pay-4-security-device', app.text.securityDevices.register);
  await app.pressButton(common.back);
  await app.pressButton(common.back);
  await app.fillField(payments.amount.label, '200000');
  await app.pressButton(common.next);
  await captureScreen('pay-5-confirm', payments.confirm.total);
  await app.pressButton(/200,000/);
  await captureScreen('pay-6-pin', auth.pin.enter);
  await changePrepaymentFee(customer, '1.2');
  await app.pressDigits(PIN);
  await captureScreen('pay-7-fee-changed', errors.FEE_CHANGED);
  await app.pressButton(/200,000/);
  await page.route('**/api/transactions', (route) => route.abort(), { times: 1 });
  await app.pressDigits(PIN);
  await captureScreen('pay-8-retry', errors.NETWORK_ERROR);
  await app.pressButton(common.retry);
  await captureScreen('result-done', payments.result.receiptNo);
});

test('pending redemption', async ({ app, captureScreen }) => {
  const { common, payments } = app.text;
  const customer = await app.signInNewMember('full');
  await injectFault(customer, 'PUT /core/transactions', 'lost_response');
  await openPayment(app, 'investment', payments.action.redeem);
  await app.fillField(payments.amount.label, '300000');
  await app.pressButton(common.next);
  await captureScreen('pay-confirm-redeem', payments.confirm.redemptionNotice);
  await app.pressButton(/300,000/);
  await app.pressDigits(PIN);
  await captureScreen('result-pending', payments.result.pendingMessage);
  await app.pressButton(common.done);
  await captureScreen('contracts-pending', app.text.contracts.transactionStates.pending);
  await app.pressButton(/2308-4402-1968/);
  await captureScreen('detail-pending', app.text.contracts.recentTransactions);
  await app.pressButton(payments.title.buy);
  await captureScreen('pay-already-pending', payments.viewPending);
});

test('refused premium', async ({ page, app, captureScreen }) => {
  const { errors, paymentAccounts, payments } = app.text;
  await app.signInNewMember('full');
  await openPayment(app, 'insurance', payments.action.premium);
  await app.pressButton(payments.confirm.changeAccount);
  await captureScreen('pay-account-sheet', paymentAccounts.choose);
  await page.getByRole('radio', { name: '7305' }).click();
  await app.pressButton(/128,000/);
  await app.pressDigits(PIN);
  await captureScreen('result-failed', errors.INSUFFICIENT_FUNDS);
});
