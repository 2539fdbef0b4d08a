import { addSampleAssets, linkInstitutions, setConsentEnd } from '../../dev/testing/assets';
import { createCustomer, injectFault } from '../../dev/testing/backend';
import { createIdCardImage } from '../../dev/testing/sampleDocuments';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/screenshotTest';

const INSTITUTION_CODES = ['BANK000901', 'BANK000902', 'CARD000001', 'INVS000001', 'INVS000003', 'INSU000001'];

/** Scrolls the virtualized list until `text` is rendered, and then to the middle of the screen. */
async function scrollToText(app: AppDriver, text: string): Promise<void> {
  await app.page.mouse.move(160, 300);
  while (!(await app.getText(text).isVisible())) {
    await app.page.mouse.wheel(0, 400);
  }
  await app.scrollToCenter(app.getText(text));
}

test('hub with linked institutions', async ({ page, context, app, captureScreen }) => {
  const { assets, common } = app.text;
  const customer = await app.signInNewMember('full');
  await addSampleAssets(customer);
  await linkInstitutions(customer, INSTITUTION_CODES);
  await setConsentEnd(customer, 'INVS000001', -7);
  await page.goto('/asset-hub');
  await captureScreen('assets-hub', assets.netWorth);
  await scrollToText(app, assets.chart.remainder);
  await captureScreen('assets-chart', assets.chart.remainder);
  await scrollToText(app, assets.planning.schedule);
  await captureScreen('assets-entries', assets.planning.schedule);
  await scrollToText(app, assets.row.noRate);
  await captureScreen('assets-rows-investments', assets.row.expired);
  await scrollToText(app, assets.row.coverageNotCounted);
  await captureScreen('assets-rows-insurance', assets.row.surrenderValue);
  await page.getByRole('radio', { name: assets.categories.deposit }).click();
  await captureScreen('assets-filtered', assets.chart.showAll);
  await page.reload();
  await app.getText(assets.netWorth).waitFor();
  await context.setOffline(true);
  await captureScreen('assets-offline', common.offline.disconnected);
});

test('manual asset', async ({ page, app, captureScreen }) => {
  const { assets, common } = app.text;
  await app.signInNewMember('empty');
  await page.goto('/asset-hub');
  await captureScreen('assets-empty', assets.empty.title);
  await app.pressButton(common.openActionMenu);
  await app.pressButton(app.text.home.addAsset);
  await captureScreen('asset-form', assets.form.category);
  await app.pressButton(assets.form.save);
  await captureScreen('asset-form-errors', assets.form.nameRequired);
  await page.getByRole('radio', { name: assets.categories.cash_foreign }).click();
  await app.fillField(assets.form.name, assets.form.nameExamples.cash_foreign);
  await app.fillField(assets.form.amount, '12500.5');
  await app.pressButton(new RegExp(`^${assets.form.currency}, `));
  await captureScreen('asset-form-currencies', `${assets.currencies.JPY} (JPY)`);
  await page.getByRole('radio', { name: 'THB' }).click();
  await app.pressButton(common.close);
  await captureScreen('asset-form-discard', common.discard.title);
  await app.pressButton(common.discard.cancel);
  await app.pressButton(assets.form.save);
  await captureScreen('assets-one-category', assets.form.saved);
  await scrollToText(app, assets.row.staleRate);
  await captureScreen('assets-stale-rate', assets.row.staleRate);
  await app.getText(assets.row.staleRate).click();
  await app.getButton(assets.form.delete).scrollIntoViewIfNeeded();
  await captureScreen('asset-form-edit', assets.form.editTitle);
  await app.pressButton(assets.form.delete);
  await captureScreen('asset-form-delete', assets.form.deleteTitle);
});

test('only a loan, and the profile photo', async ({ page, app, captureScreen }) => {
  const { assets, permissions } = app.text;
  await app.signInNewMember('loan');
  await page.goto('/asset-hub?fakes=permissions-denied');
  await captureScreen('assets-negative', assets.netWorth);
  await app.pressButton(assets.photo.add);
  await app.pressButton(assets.photo.camera);
  await captureScreen('assets-photo-denied', permissions.camera.denied);
  await app.chooseFiles(assets.photo.library, [createIdCardImage()]);
  await captureScreen('assets-photo-saved', assets.photo.saved);
  await app.pressButton(assets.photo.change);
  await captureScreen('assets-photo-sheet', assets.photo.remove);
});

test('guest, without contracts, failed and loading', async ({ page, app, captureScreen }) => {
  const { assets, auth, common, home } = app.text;
  await page.goto('/asset-hub');
  await captureScreen('assets-guest', auth.prompt.title);
  const customer = await createCustomer('full');
  await injectFault(customer, 'GET /core/contracts', 'error');
  await app.signInCustomer(customer);
  await page.goto('/asset-hub');
  await captureScreen('assets-without-contracts', assets.contractsMissing.title);
  await page.route('**/api/assets', (route) => route.abort());
  await page.reload();
  await captureScreen('assets-error', common.loadFailed);
  await page.goto('/');
  await captureScreen('home-net-worth-error', home.netWorthFailed);
  await page.route('**/api/assets', () => undefined);
  await page.goto('/asset-hub');
  await captureScreen('assets-loading', assets.title);
});
