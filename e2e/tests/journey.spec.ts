import { expect } from '@playwright/test';
import {
  createCustomer,
  getMemberRecords,
  injectFault,
  listExecutedAmounts,
  PIN,
  runJobs,
} from '../../dev/testing/backend';
import { listAccessibilityViolations } from '../support/accessibility';
import { test } from '../support/test';

async function confirmRepayment(app, typedAmount: string) {
  await app.pressButton(/^Repay, /);
  await app.page.getByRole('textbox', { name: 'Amount' }).pressSequentially(typedAmount);
  await app.pressButton('Next');
  await app.pressButton(/^Repay ₩/);
}

async function joinUntilPin(app, customer) {
  await app.page.goto('/');
  await app.pressButton('Join');
  await app.verifyIdentity(customer);
  await app.page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await app.pressButton('Agree and continue');
}

test('a policyholder joins and repays a loan', { tag: '@pc' }, async ({ app }) => {
  await joinUntilPin(app, await createCustomer('full'));
  await app.createPin(PIN);
  await app.pressButton('Loan, 1');
  await expect(app.getText('₩3,100,000')).toBeVisible();

  await confirmRepayment(app, '200,000.00');
  await app.pressDigits(PIN);
  await app.pressButton('View contract');

  await expect(app.getText('42% of ₩5,000,000 repaid')).toBeVisible();
  await expect(app.getText('₩2,900,000')).toBeVisible();
});

test('a sequential PIN typed on the keyboard is rejected', async ({ page, app }) => {
  await joinUntilPin(app, await createCustomer('empty'));

  await page.keyboard.type('123456');

  await expect(page.getByRole('alert')).toHaveText('Don’t use sequential digits, like 123456.');
});

test('a repayment of 1,500,000 won is blocked without a security device', async ({ page, app }) => {
  const customer = await app.signInNewMember('loan');
  await page.goto('/contracts');

  await confirmRepayment(app, '1,500,000원');

  await expect(page.getByRole('heading', { name: 'Register OTP or security card' })).toBeVisible();
  expect(await getMemberRecords(customer)).toMatchObject({ requestedTransactions: [] });
});

test('a pending result survives a reload and completes with one debit', async ({ page, app }) => {
  const customer = await app.signInNewMember('loan');
  await injectFault(customer, 'PUT /core/transactions', 'lost_response');
  await page.goto('/contracts');
  await confirmRepayment(app, '200000');
  await app.pressDigits(PIN);
  await page.waitForURL('/transactions/*');
  await page.reload();
  await expect(app.getText('Processing ₩200,000')).toBeVisible();

  await runJobs(customer);

  await expect(app.getText('₩200,000 repaid')).toBeVisible();
  expect(await listExecutedAmounts(customer)).toEqual(['200000']);
});

test("the browser's back button leaves a result without reopening the payment", async ({ page, app }) => {
  await app.signInNewMember('loan');
  await page.goto('/contracts');
  await confirmRepayment(app, '200000');
  await app.pressDigits(PIN);
  await page.waitForURL('/transactions/*');

  await page.goBack();

  await expect(app.getText('My contracts')).toBeVisible();
});

test('offline, contracts stay visible and cannot be paid', async ({ page, context, app }) => {
  await app.signInNewMember('full');
  await page.goto('/contracts');
  await expect(app.getButton('Pay, Ondam Whole Life')).toBeEnabled();

  await context.setOffline(true);

  await expect(app.getText(/^Last updated/)).toBeVisible();
  await expect(app.getButton('Pay, Ondam Whole Life')).toBeDisabled();
});

for (const [path, expectedText] of [
  ['/', 'Net worth'],
  ['/asset-hub', 'Link institution'],
  ['/contracts', 'Ondam Whole Life'],
  ['/settings', 'Language'],
]) {
  test(`${path} has no accessibility violation`, async ({ page, app }) => {
    await app.signInNewMember('full');
    await page.goto(path);
    await expect(app.getText(expectedText)).toBeVisible();

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
}
