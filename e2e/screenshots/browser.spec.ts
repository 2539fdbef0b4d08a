import { matchTemplate, test } from '../support/screenshotTest';

test('idle sign-out', async ({ page, app, captureScreen }) => {
  const { common, assets } = app.text;
  await page.clock.install();
  await app.signInNewMember('full');
  await page.goto('/');
  await app.getText(assets.netWorth).waitFor();
  await page.clock.fastForward('09:05');
  await captureScreen('idle-warning', matchTemplate(common.idle.warningMessage));
  await page.clock.fastForward('01:00');
  await captureScreen('idle-signed-out', common.idle.signedOutTitle);
});

test('focus ring and hover', async ({ page, app, captureScreen }) => {
  const { retirement } = app.text;
  await app.signInNewMember('full');
  await page.goto('/retirement');
  await page.getByRole('textbox', { name: retirement.fields.targetAge }).press('Tab');
  await page.getByRole('button').filter({ hasText: /\d/ }).first().hover();
  await captureScreen('focus-and-hover', retirement.fields.targetAge);
});
