import { createCustomer, injectFault } from '../../dev/testing/backend';
import { test } from '../support/screenshotTest';

test('home', async ({ page, app, captureScreen }) => {
  const { assets, common, home, payments } = app.text;
  await app.signInNewMember('full');
  await page.goto('/');
  await captureScreen('home-member', assets.netWorth);
  await app.pressButton(common.openActionMenu);
  await captureScreen('home-action-menu', home.addAsset);
  await app.pressButton(payments.title.premium);
  await captureScreen('home-contract-picker', payments.chooseContract);
});

test('each contract type', async ({ page, app, captureScreen }) => {
  const { contracts } = app.text;
  await app.signInNewMember('full');
  for (const group of ['insurance', 'pension', 'loan', 'investment']) {
    await page.goto(`/contracts/${group}`);
    await captureScreen(`contracts-${group}`, contracts.status.active);
    await page.getByRole('button', { name: contracts.status.active }).first().click();
    await captureScreen(`detail-${group}`, contracts.recentTransactions);
  }
  await app.getText(contracts.recentTransactions).evaluate((element) => element.scrollIntoView());
  await captureScreen('detail-history', contracts.transactionKinds.buy);
  await page.goto('/contracts/insurance');
  await app.getText(contracts.status.lapsed).click();
  await captureScreen('detail-lapsed', contracts.benefits);
  await page.goto('/contract/unknown');
  await captureScreen('detail-not-found', contracts.notFound.title);
});

test('offline', async ({ page, context, app, captureScreen }) => {
  const { common, contracts } = app.text;
  await app.signInNewMember('full');
  await page.goto('/contracts');
  await app.getText(contracts.status.lapsed).waitFor();
  await context.setOffline(true);
  await captureScreen('contracts-offline', common.offline.disconnected);
  await app.getText(contracts.status.active).click();
  await captureScreen('detail-offline', common.loadFailed);
});

test('loading, failed and empty', async ({ page, app, captureScreen }) => {
  const { common, contracts } = app.text;
  const customer = await createCustomer('empty');
  await injectFault(customer, 'GET /core/contracts', 'error');
  await app.signInCustomer(customer);
  await page.goto('/contracts/pension');
  await captureScreen('contracts-error', common.loadFailed);
  await app.pressButton(common.retry);
  await captureScreen('contracts-empty', contracts.empty.title);
  await page.route(/api\/(contracts|assets|schedule\/upcoming)$/, () => undefined);
  await page.goto('/');
  await captureScreen('home-loading', common.tabs.Home);
});
