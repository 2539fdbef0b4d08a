import { setYearlyContribution } from '../../dev/testing/assets';
import { createCustomer } from '../../dev/testing/backend';
import type { AppDriver } from '../support/AppDriver';
import { matchTemplate, test } from '../support/screenshotTest';

async function openPension(app: AppDriver, contributedKrw: string): Promise<void> {
  const customer = await createCustomer('full');
  await setYearlyContribution(customer, contributedKrw);
  await app.signInCustomer(customer);
  await app.page.goto('/contracts/pension');
  await app.getText(/온담 개인형 퇴직연금|Ondam Retirement Pension/).click();
}

test('tax credit below the limit', async ({ page, app, captureScreen }) => {
  const { taxCredit } = app.text;
  await openPension(app, '6000000');
  await captureScreen('tax-credit-no-band', taxCredit.salary);
  await page.getByRole('tab', { name: taxCredit.salaryBands.lower }).click();
  await app.scrollToCenter(app.getText(/990,000/));
  await captureScreen('tax-credit', /990,000/);
  await app.pressButton(matchTemplate(taxCredit.contribute));
  await captureScreen('tax-credit-contribute', matchTemplate(taxCredit.preview.once));
});

test('contribution without a tax credit', async ({ app, captureScreen }) => {
  const { payments, taxCredit } = app.text;
  await openPension(app, '12000000');
  await app.pressButton(payments.title.contribution);
  await app.page.getByLabel(payments.amount.label, { exact: true }).fill('500000');
  await captureScreen('tax-credit-contribute-no-credit', taxCredit.previewWithoutCredit.once);
});

test('tax credit failed, at the limit and offline', async ({ page, context, app, captureScreen }) => {
  const { common, taxCredit } = app.text;
  await page.route('**/api/tax-credit', (route) => route.fulfill({ status: 500, json: {} }));
  await openPension(app, '12000000');
  await captureScreen('tax-credit-error', taxCredit.failed);
  await page.unroute('**/api/tax-credit');
  await app.pressButton(common.retry);
  await app.scrollToCenter(app.getText(taxCredit.limitReached));
  await captureScreen('tax-credit-limit-reached', taxCredit.limitReached);
  await context.setOffline(true);
  await page.getByRole('tab', { name: taxCredit.salaryBands.lower }).click();
  await captureScreen('tax-credit-offline', common.offline.disconnected);
});
