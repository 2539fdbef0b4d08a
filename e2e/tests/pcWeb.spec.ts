import { expect } from '@playwright/test';
import { addSampleAssets } from '../../dev/testing/assets';
import { PIN } from '../../dev/testing/backend';
import { PC } from '../playwright.config';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/test';

// Set here instead of by the @pc tag, which would also run these tests at a phone's size.
test.use({ ...PC, hasTouch: false });

async function openEmptyAssetHub(app: AppDriver) {
  const customer = await app.signInNewMember('empty');
  await app.page.goto('/asset-hub');
  await expect(app.getText(app.text.assets.empty.title)).toBeVisible();
  return customer;
}

test('the second column of Terms opens another document', async ({ page, app }) => {
  await page.goto('/terms/service');

  await page.getByRole('radio', { name: app.text.terms.privacy.title }).click();

  await expect(page).toHaveURL('/terms/privacy');
});

test('an edited goal survives a resize to the phone layout', async ({ page, app }) => {
  await app.signInNewMember('empty');
  await page.goto('/retirement');
  await app.fillField('Retire at', '67');

  await page.setViewportSize({ width: 800, height: 800 });

  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Retire at' })).toHaveValue('67');
});

test('a repayment needs only the keyboard', async ({ page, app }) => {
  await app.signInNewMember('loan');
  await page.goto('/contracts');

  await app.getButton(/^Repay, /).press('Enter');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
  await page.keyboard.type('2000000');
  await page.keyboard.press('Backspace');
  await expect(app.getButton('Next')).toBeEnabled();
  await page.keyboard.press('Enter');
  await app.getButton(/^Repay ₩/).press('Space');
  await expect(app.getButton('Delete last digit')).toBeVisible();
  await page.keyboard.type(PIN);

  await expect(app.getText('₩200,000 repaid')).toBeVisible();
});

test('Escape returns the focus to the row that opened a dialog', async ({ page, app }) => {
  await page.goto('/settings');
  const row = page.getByRole('button', { name: app.text.settings.appearance.title });
  await row.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(row).toBeFocused();
});

test.describe("another channel's change", () => {
  test('appears when the refresh button is pressed', async ({ app }) => {
    await addSampleAssets(await openEmptyAssetHub(app));

    await app.pressButton('Refresh');

    await expect(app.getText(app.text.assets.categories.real_estate)).toBeVisible();
  });

  test('appears as soon as the window regains focus', async ({ page, app }) => {
    await addSampleAssets(await openEmptyAssetHub(app));

    await page.evaluate(() => window.dispatchEvent(new Event('focus')));

    await expect(app.getText(app.text.assets.categories.real_estate)).toBeVisible();
  });

  test('appears as soon as a mounted tab regains focus', async ({ app }) => {
    const customer = await openEmptyAssetHub(app);
    await app.getSidebarLink('Culture').click();
    await addSampleAssets(customer);

    await app.getSidebarLink('Assets').click();

    await expect(app.getText(app.text.assets.categories.real_estate)).toBeVisible();
  });
});

test.describe('idle sign-out', () => {
  test.beforeEach(async ({ page, app }) => {
    await page.clock.install();
    await openEmptyAssetHub(app);
  });

  test('the warning extends the sign-in', async ({ page, app }) => {
    await page.clock.fastForward('09:10');

    await app.pressButton('Stay signed in');

    await page.clock.fastForward('05:00');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.getText(app.text.assets.empty.title)).toBeVisible();
  });

  test('ten idle minutes revoke the refresh cookie', async ({ page, context, app }) => {
    await page.clock.fastForward('10:00');

    await expect(app.getText('You’ve been signed out')).toBeVisible();
    await expect.poll(async () => (await context.cookies()).map(({ name }) => name)).toEqual(['ondam_device_token']);
  });
});
