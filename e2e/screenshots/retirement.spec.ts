import { getCurrentYear } from '../../app/src/lib/dates';
import { setBirthDate } from '../../dev/testing/assets';
import { matchTemplate, test } from '../support/screenshotTest';

test('plan', async ({ page, app, captureScreen }) => {
  const { common, retirement } = app.text;
  await app.signInNewMember('full');
  await page.goto('/retirement');
  const previewResponse = page.waitForResponse('**/api/retirement/preview');
  await page.getByRole('slider').last().fill('1050000');
  await previewResponse;
  await app.getText(retirement.gap).scrollIntoViewIfNeeded();
  await captureScreen('retirement-plan', retirement.gap);
  await app.getText(retirement.calculation.summary).scrollIntoViewIfNeeded();
  await captureScreen('retirement-insights', retirement.calculation.summary);
  await app.getText(retirement.counted.title).click();
  await captureScreen('retirement-counted', retirement.counted.scope);
  await app.pressButton(common.close);
  await app.getText(retirement.calculation.title).click();
  await captureScreen('retirement-calculation', retirement.calculation.drawdown);
  await app.pressButton(common.close);
  await app.fillField(retirement.fields.targetMonthlyKrw, '1000000');
  await app.pressButton(retirement.save);
  await app.getText(retirement.noGap).scrollIntoViewIfNeeded();
  await captureScreen('retirement-goal-met', retirement.savedToast);
});

test('invalid goal, failed preview and offline', async ({ page, context, app, captureScreen }) => {
  const { common, retirement } = app.text;
  await app.signInNewMember('full');
  await page.goto('/retirement');
  await app.fillField(retirement.fields.targetAge, '45');
  await captureScreen('retirement-invalid', matchTemplate(retirement.ageOutOfRange));
  await page.getByRole('slider').nth(1).scrollIntoViewIfNeeded();
  await captureScreen('retirement-fields', matchTemplate(retirement.ageOutOfRange));
  await context.setOffline(true);
  await app.getText(common.offline.disconnected).scrollIntoViewIfNeeded();
  await captureScreen('retirement-offline', common.offline.disconnected);
  await app.fillField(retirement.fields.targetAge, '65');
  await app.getText(retirement.previewFailed).scrollIntoViewIfNeeded();
  await captureScreen('retirement-preview-failed', retirement.previewFailed);
});

test('ages 79 and 80', async ({ page, app, captureScreen }) => {
  const { retirement } = app.text;
  const customer = await app.signInNewMember('full');
  await setBirthDate(customer, `${getCurrentYear() - 79}-01-01`);
  await page.goto('/retirement');
  await captureScreen('retirement-age-79', matchTemplate(retirement.onlyAge));
  await setBirthDate(customer, `${getCurrentYear() - 80}-01-01`);
  await page.goto('/retirement');
  await captureScreen('retirement-age-80', retirement.pastAgeRange.message);
});

test('loading, failed and nothing counted', async ({ page, app, captureScreen }) => {
  const { common, retirement } = app.text;
  await app.signInNewMember('empty');
  await page.route('**/api/retirement', () => undefined);
  await page.goto('/retirement');
  await captureScreen('retirement-loading', retirement.title);
  await page.route('**/api/retirement', (route) => route.abort());
  await page.reload();
  await captureScreen('retirement-error', common.loadFailed);
  await page.unroute('**/api/retirement');
  await app.pressButton(common.retry);
  await captureScreen('retirement-nothing-counted', retirement.nothingCounted.title);
});
