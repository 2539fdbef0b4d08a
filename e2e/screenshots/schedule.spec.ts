import { addSampleAssets } from '../../dev/testing/assets';
import { matchTemplate, test } from '../support/screenshotTest';

test('month and day', async ({ page, context, app, captureScreen }) => {
  const { common, schedule } = app.text;
  await addSampleAssets(await app.signInNewMember('full'));
  await page.goto('/schedule');
  await captureScreen('schedule-month', matchTemplate(schedule.total));
  await app.pressButton(schedule.calendar.next);
  await app.getText(schedule.contractKinds.loan).scrollIntoViewIfNeeded();
  await captureScreen('schedule-next-month', schedule.contractKinds.loan);
  await app.pressButton(new RegExp(`${schedule.calendar.sources.contract}$`));
  await captureScreen('schedule-day', schedule.wholeMonth);
  await app.pressButton(schedule.calendar.today);
  await context.setOffline(true);
  await app.getText(common.offline.disconnected).scrollIntoViewIfNeeded();
  await captureScreen('schedule-offline', common.offline.disconnected);
});

test('own item', async ({ page, app, captureScreen }) => {
  const { common, schedule } = app.text;
  const { form } = schedule;
  await app.signInNewMember('empty');
  await page.goto('/schedule?action=add');
  await captureScreen('schedule-add', form.amount);
  await app.fillField(form.amount, '70만');
  await app.pressButton(form.save);
  await captureScreen('schedule-add-errors', form.titleMissing);
  await app.fillField(form.title, '월세');
  await app.fillField(form.amount, '700000');
  await page.getByLabel(form.date, { exact: true }).fill('2026-01-31');
  await page.getByRole('radio', { name: schedule.ownKinds.monthly }).click();
  // A press on the backdrop.
  await page.mouse.click(10, 10);
  await captureScreen('schedule-discard', common.discard.title);
  await app.pressButton(common.discard.cancel);
  await app.pressButton(form.save);
  await app.pressButton(/월세/);
  await captureScreen('schedule-edit', form.changesEveryRepeat);
  await app.pressButton(form.delete);
  await captureScreen('schedule-delete', form.deleteTitle);
});

test('empty, failed and loading', async ({ page, app, captureScreen }) => {
  const { common, schedule } = app.text;
  await app.signInNewMember('empty');
  await page.goto('/schedule');
  await captureScreen('schedule-empty', schedule.empty.month);
  await page.route('**/api/schedule?*', (route) => route.abort());
  await app.pressButton(schedule.calendar.next);
  await app.getButton(common.retry).scrollIntoViewIfNeeded();
  await captureScreen('schedule-error', common.loadFailed);
  await page.route('**/api/schedule?*', () => undefined);
  await app.pressButton(schedule.calendar.next);
  await captureScreen('schedule-loading', schedule.calendar.today);
});
