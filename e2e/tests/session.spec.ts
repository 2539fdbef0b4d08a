import { expect } from '@playwright/test';
import { PIN, WRONG_PIN } from '../../dev/testing/backend';
import { test } from '../support/test';

test('the PIN signs in again with the device cookie', async ({ app }) => {
  await app.signInNewMember('loan');
  await app.signOut();
  await app.pressButton('Sign in');

  await app.pressDigits(PIN);

  await expect(app.getText('Hello, 서연')).toBeVisible();
});

test('five wrong PINs open re-verification', async ({ page, app }) => {
  await app.signInNewMember('loan');
  await app.signOut();
  await app.pressButton('Sign in');

  await app.pressDigits(WRONG_PIN.repeat(5));

  await expect(page).toHaveURL('/reset-password?reason=locked');
});

test('scripts can read no token and no member data from storage', async ({ page, app }) => {
  await app.signInNewMember('full');
  await page.goto('/contracts');
  await expect(app.getText('Ondam Whole Life')).toBeVisible();

  const storage = await page.evaluate(() => ({
    cookie: document.cookie,
    // The public cache holds no member data, and may not be written yet.
    keys: Object.keys({ ...localStorage, ...sessionStorage })
      .filter((key) => key !== 'ondam.publicCache')
      .sort(),
  }));

  expect(storage).toEqual({ cookie: '', keys: ['ondam.isDeviceRegistered', 'ondam.lastActivityTime', 'ondam.userId'] });
});

test('an offline sign-out revokes the refresh cookie on reconnection', async ({ page, context, app }) => {
  await app.signInNewMember('loan');
  await page.goto('/settings');
  await app.pressButton('Sign out');
  await context.setOffline(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getButton('Join')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(async () => (await context.cookies()).map(({ name }) => name)).toEqual(['ondam_device_token']);
});
