import { matchTemplate, test } from '../support/screenshotTest';

test('settings', async ({ page, app, captureScreen }) => {
  const { common, settings } = app.text;
  await app.signInNewMember('empty');
  await page.goto('/settings');
  await captureScreen('settings', settings.language.title);
  await app.getText(settings.appearance.title).click();
  await captureScreen('settings-appearance', settings.appearance.dark);
  await app.pressButton(common.close);
  await app.pressButton(settings.signOut.action);
  await captureScreen('settings-sign-out', settings.signOut.title);
});

test('payment accounts', async ({ page, app, captureScreen }) => {
  const { common, errors, paymentAccounts } = app.text;
  const customer = await app.signInNewMember('empty');
  await page.goto('/accounts');
  await captureScreen('accounts-1-empty', paymentAccounts.empty.title);
  await app.pressButton(paymentAccounts.add);
  await captureScreen('accounts-2-bank', /한빛은행|Hanbit Bank/);
  await app.pressButton(/한빛은행|Hanbit Bank/);
  await app.submitField(paymentAccounts.number.label, '110-234-569999');
  await captureScreen('accounts-3-number-error', errors.ACCOUNT_HOLDER_MISMATCH);
  await app.submitField(paymentAccounts.number.label, '110-234-564821');
  await captureScreen('accounts-4-code', paymentAccounts.code.question);
  await app.enterReceivedCode(paymentAccounts.code.label, customer);
  await captureScreen('accounts-5-added', paymentAccounts.added);
  await app.pressButton(common.done);
  await captureScreen('accounts-6-list', paymentAccounts.title);
});

test('daily literature', async ({ page, app, captureScreen }) => {
  const { dailyLiterature, notifications } = app.text;
  const toggle = page.getByRole('switch', { name: dailyLiterature.title });
  await page.goto('/settings?fakes=phone');
  await captureScreen('daily-literature-off', dailyLiterature.off);
  await toggle.click();
  await captureScreen('daily-literature-on', dailyLiterature.on);
  await app.getText(dailyLiterature.time).click();
  await captureScreen('daily-literature-hour', dailyLiterature.timeTitle);
  // The fake's permission is not kept across a reload.
  await page.reload();
  await captureScreen('daily-literature-blocked', notifications.blocked);
});

test('due-date reminders', async ({ page, app, captureScreen }) => {
  const { dueReminders, notifications } = app.text;
  await app.signInOnFakePhone('full');
  await page.goto('/schedule', { waitUntil: 'networkidle' });
  await app.scrollToCenter(app.getText(dueReminders.off));
  await captureScreen('due-reminders-off', dueReminders.off);
  await page.getByRole('switch', { name: dueReminders.title }).click();
  await captureScreen('due-reminders-on', matchTemplate(dueReminders.on));
  // The fake's permission is not kept across a page load.
  await page.goto('/settings');
  await captureScreen('due-reminders-blocked', notifications.blocked);
});

test('due-date reminders in a browser', async ({ page, app, captureScreen }) => {
  await app.signInNewMember('full');
  await page.goto('/schedule', { waitUntil: 'networkidle' });
  await app.scrollToCenter(app.getText(app.text.notifications.appOnly));
  await captureScreen('due-reminders-web', app.text.notifications.appOnly);
});
