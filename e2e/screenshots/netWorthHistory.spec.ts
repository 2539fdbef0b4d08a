import { addNetWorthHistory, addSampleAssets } from '../../dev/testing/assets';
import type { AppDriver } from '../support/AppDriver';
import { matchTemplate, test } from '../support/screenshotTest';

function selectRange(app: AppDriver, name: string): Promise<void> {
  return app.page.getByRole('tab', { name }).click();
}

test('a year of history', async ({ page, app, captureScreen }) => {
  const { assets, common, settings } = app.text;
  const { title, ranges, summary, since } = assets.history;
  const chart = page.getByRole('img', { name: matchTemplate(summary) });
  const customer = await app.signInNewMember('full');
  await addSampleAssets(customer);
  await addNetWorthHistory(customer, 400);
  await page.goto('/');
  await captureScreen('history-home', new RegExp(since.month));
  await page.goto('/asset-hub');
  await app.scrollToCenter(chart);
  await captureScreen('history-month', title);
  await selectRange(app, ranges.year);
  await chart.click({ position: { x: 100, y: 60 } });
  await captureScreen('history-year-selected', new RegExp(since.year));
  await page.route('**/api/assets/history*', () => undefined);
  await selectRange(app, ranges.quarter);
  await captureScreen('history-loading', title);
  await page.route('**/api/assets/history*', (route) => route.fulfill({ status: 500, json: {} }));
  await selectRange(app, ranges.all);
  await captureScreen('history-error', common.retry);
  await selectRange(app, ranges.month);
  await app.pressButton(settings.hideAmounts.title);
  await captureScreen('hidden-amounts-hub', assets.netWorth);
  await page.goto('/');
  await captureScreen('hidden-amounts-home', new RegExp(since.month));
  await page.goto('/settings');
  await app.scrollToCenter(app.getText(settings.hideAmounts.title));
  await captureScreen('hidden-amounts-settings', settings.hideAmounts.title);
  await page.goto('/retirement');
  await captureScreen('hidden-amounts-retirement', app.text.retirement.fields.targetMonthlyKrw);
});

test('no history, then three days', async ({ page, app, captureScreen }) => {
  const { assets } = app.text;
  const customer = await app.signInNewMember('loan');
  await page.goto('/');
  await captureScreen('history-home-empty', assets.history.empty);
  await addNetWorthHistory(customer, 3);
  await page.goto('/asset-hub');
  await page.reload();
  await app.scrollToCenter(app.getText(assets.history.title));
  await captureScreen('history-short', assets.history.ranges.month);
});
