import { expect } from '@playwright/test';
import { createStaffLogin, enqueueClaim } from '../../dev/testing/staff';
import { test } from '../support/consoleTest';

const TOTP_PERIOD_MS = 30_000;

test('opens the requested claim after sign-in', async ({ page, staff }) => {
  const { id, claimNo } = await enqueueClaim();
  await page.goto(`/console/claims/${id}`);

  await staff.submitCredentials(await createStaffLogin(['reviewer']));

  await expect(staff.getHeading(claimNo)).toBeVisible();
});

test('refuses an outdated authenticator code', async ({ page, staff }) => {
  await page.goto('/console/');

  await staff.submitCredentials(await createStaffLogin(['reviewer']), Date.now() - 10 * TOTP_PERIOD_MS);

  await expect(page.getByRole('alert')).toContainText('The email, password or code is incorrect.');
});

test('refuses the right password after five failures', async ({ page, staff }) => {
  const login = await createStaffLogin(['reviewer']);
  await page.goto('/console/');
  for (let attempt = 0; attempt < 5; attempt++) {
    await staff.submitCredentials({ ...login, password: 'incorrect password' });
  }

  await staff.submitCredentials(login);

  await expect(page.getByRole('alert')).toHaveText('Too many failed attempts. Try again in 15 min.');
});

test('stays signed out after signing out', async ({ page, staff }) => {
  await staff.signInNewReviewer();

  await staff.pressButton(/^Account menu/);
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await expect(staff.getHeading('Staff sign-in')).toBeVisible();
  await page.goto('/console/claims');
  await expect(staff.getHeading('Staff sign-in')).toBeVisible();
});

test('keeps a typed message across an expired session', async ({ page, context, staff }) => {
  const { id, claimNo } = await enqueueClaim();
  const login = await staff.signInNewReviewer(`claims/${id}`);
  await staff.startReview();
  await staff.pressButton('Ask for more');
  await staff.getField('What should the member send?').fill('Please send the itemized bill.');

  await context.clearCookies();
  await staff.pressButton('Send request');
  await expect(page.getByRole('dialog', { name: 'Your session has ended' })).toBeVisible();
  await staff.submitCredentials(login, Date.now() + TOTP_PERIOD_MS);

  await expect(staff.getField('What should the member send?')).toHaveValue('Please send the itemized bill.');
  await staff.pressButton('Send request');
  await expect(staff.getText(`${claimNo}: request sent`)).toBeVisible();
});

test('keeps a reviewer out of the admin pages', async ({ page, staff }) => {
  await staff.signInNewReviewer('staff');

  await expect(staff.getText('Your role can’t open this page')).toBeVisible();
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText(['Claims', 'IRP applications']);
});

test('keeps an admin without the reviewer role out of claims', async ({ page, staff }) => {
  await staff.signInNewStaff(['admin'], 'claims');

  await expect(staff.getText('Your role can’t open this page')).toBeVisible();
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText(['Operations', 'Audit log', 'Staff']);
});

test('opens the culture section for an editor', async ({ staff }) => {
  await staff.signInNewStaff(['editor']);

  await expect(staff.getHeading('Culture')).toBeVisible();
});

test('remembers the chosen language', async ({ page, staff }) => {
  await staff.signInNewReviewer();

  await staff.pressButton(/^Account menu/);
  await page.getByRole('menuitemradio', { name: '한국어' }).click();
  await page.reload();

  await expect(staff.getHeading('보험금 청구')).toBeVisible();
  await expect(page).toHaveTitle('보험금 청구 · 온담 업무 콘솔');
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
});
