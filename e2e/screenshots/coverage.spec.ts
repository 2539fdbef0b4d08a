import { linkInstitutions, setInstitutionFailure } from '../../dev/testing/assets';
import { test } from '../support/screenshotTest';

test('coverage of own and linked policies', async ({ page, context, app, captureScreen }) => {
  const { common, coverage } = app.text;
  const customer = await app.signInNewMember('full');
  await page.goto('/contracts/insurance');
  await captureScreen('coverage-entry', coverage.summary);
  await app.getText(coverage.summary).click();
  await captureScreen('coverage-unlinked', coverage.link.message);
  await linkInstitutions(customer, ['INSU000001', 'INSU000002']);
  await page.reload();
  await app.getText(coverage.overlap.message).waitFor();
  await captureScreen('coverage-linked', coverage.monthlyPremium);
  await app.getText(coverage.kinds.medical_expense.description).evaluate((element) => element.scrollIntoView());
  await captureScreen('coverage-overlap', coverage.overlap.message);
  await app.getText(coverage.footnote).scrollIntoViewIfNeeded();
  await captureScreen('coverage-premiums', coverage.footnote);
  await context.setOffline(true);
  await app.getText(common.offline.disconnected).scrollIntoViewIfNeeded();
  await captureScreen('coverage-offline', common.offline.disconnected);
});

test('coverage loading, failed, empty and with gaps', async ({ page, app, captureScreen }) => {
  const { common, coverage } = app.text;
  const customer = await app.signInNewMember('empty');
  await page.route('**/api/coverage', () => undefined);
  await page.goto('/coverage');
  await captureScreen('coverage-loading', coverage.title);
  await page.route('**/api/coverage', (route) => route.abort());
  await page.reload();
  await captureScreen('coverage-error', common.loadFailed);
  await page.unroute('**/api/coverage');
  await page.reload();
  await captureScreen('coverage-empty', coverage.empty.title);
  await linkInstitutions(customer, ['INSU000001']);
  await page.reload();
  await captureScreen('coverage-gaps', coverage.monthlyPremium);
  await setInstitutionFailure(customer, 'INSU000002', '40106');
  await linkInstitutions(customer, ['INSU000002']);
  await page.reload();
  await captureScreen('coverage-outdated-insurer', coverage.outdated.message);
});
