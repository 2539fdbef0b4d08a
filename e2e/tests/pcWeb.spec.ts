import { expect, type Locator, type Page } from '@playwright/test';
import { addSampleAssets } from '../../dev/testing/assets';
import { PIN } from '../../dev/testing/backend';
import { PC } from '../playwright.config';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/test';

// Set here instead of by the @pc tag, which would also run these tests at a phone's size.
test.use({ ...PC, hasTouch: false });

function getLink(page: Page, name: string): Locator {
  return page.getByRole('navigation').getByRole('link', { name });
}

/** Unlike `page.goBack`, it does not wait for a navigation, which the app may cancel. */
async function pressBrowserBack(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  const previousEntry = entries[currentIndex - 1];
  if (!previousEntry) {
    throw new Error(`No history entry precedes currentIndex ${currentIndex}`);
  }
  await session.send('Page.navigateToHistoryEntry', { entryId: previousEntry.id });
}

async function openEmptyAssetHub(app: AppDriver) {
  const customer = await app.signInNewMember('empty');
  await app.page.goto('/asset-hub');
  await expect(app.getText(app.text.assets.empty.title)).toBeVisible();
  return customer;
}

test.describe('sidebar', () => {
  test('a page that it opened survives a reload', async ({ page }) => {
    await page.goto('/');
    await getLink(page, 'Schedule').click();
    await expect(page).toHaveURL('/schedule');

    await page.reload();

    await expect(page).toHaveTitle('Schedule · Ondam');
    await expect(getLink(page, 'Schedule')).toHaveAttribute('aria-current', 'page');
  });

  test("the browser's back button returns through the visited pages", async ({ page }) => {
    const visits = {
      Contracts: '/contracts',
      Assets: '/asset-hub',
      Retirement: '/retirement',
      Claims: '/claims',
      Culture: '/culture',
    };
    await page.goto('/');
    for (const [name, path] of Object.entries(visits)) {
      await getLink(page, name).click();
      await expect(page).toHaveURL(path);
    }

    for (const name of ['Claims', 'Retirement', 'Assets', 'Contracts', 'Home']) {
      await page.goBack();
      await expect(getLink(page, name)).toHaveAttribute('aria-current', 'page');
    }
  });
});

test.describe('a half-filled form', () => {
  test.beforeEach(async ({ page, app }) => {
    await page.goto('/');
    await getLink(page, 'Contracts').click();
    await page.waitForURL('/contracts');
    await app.pressButton(app.text.auth.join);
    await app.fillField(app.text.auth.name.label, '김서연');
  });

  test("asks before the browser's back button skips pages", async ({ page }) => {
    await page.evaluate(() => history.go(-2));

    await expect(page.getByRole('dialog', { name: 'Leave without finishing?' })).toBeVisible();
    await expect(page).toHaveURL('/join');
  });

  test('keeps its URL when the back button is canceled after a reload', async ({ page, app }) => {
    page.once('dialog', (dialog) => void dialog.accept());
    await page.reload();
    await app.fillField(app.text.auth.name.label, '김서연');
    await pressBrowserBack(page);

    await app.pressButton(app.text.common.discard.cancel);

    await expect(page).toHaveURL('/join');
    await expect(page.getByRole('textbox', { name: app.text.auth.name.label })).toHaveValue('김서연');
  });

  test('keeps its URL when the back button is canceled', async ({ page, app }) => {
    await pressBrowserBack(page);

    await app.pressButton(app.text.common.discard.cancel);

    await expect(page).toHaveURL('/join');
  });

  test('asks before the tab closes', async ({ page }) => {
    const dialog = page.waitForEvent('dialog');

    await page.close({ runBeforeUnload: true });

    expect((await dialog).type()).toBe('beforeunload');
  });

  test('asks before the sidebar leaves it', async ({ page, app }) => {
    await getLink(page, 'Culture').click();

    await expect(page.getByRole('dialog', { name: 'Leave without finishing?' })).toBeVisible();
    await app.pressButton('Leave');
    await expect(page).toHaveURL('/culture');
  });
});

test.describe("the browser's back button over a dialog", () => {
  async function openAssetForm(app: AppDriver): Promise<void> {
    await app.signInNewMember('empty');
    await app.page.goto('/');
    await getLink(app.page, 'Assets').click();
    await app.pressButton(app.text.assets.addManualAsset);
    await expect(app.page.getByRole('dialog')).toBeVisible();
  }

  test('closes an empty form and stays on its tab', async ({ page, app }) => {
    await openAssetForm(app);

    await pressBrowserBack(page);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL('/asset-hub');
  });

  test('asks before it discards a half-filled form', async ({ page, app }) => {
    await openAssetForm(app);
    await app.fillField(app.text.assets.form.name, 'Apartment');

    await pressBrowserBack(page);

    await expect(app.getText('Leave without finishing?')).toBeVisible();
    await expect(page).toHaveURL('/asset-hub');
  });

  test('closes a list of options and stays on its page', async ({ page, app }) => {
    await page.goto('/');
    await getLink(page, 'Settings').click();
    await page.getByRole('button', { name: app.text.settings.appearance.title }).click();
    await expect(page.getByRole('dialog')).toBeVisible();

    await pressBrowserBack(page);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL('/settings');
  });
});

test('the second column of Terms opens another document', async ({ page, app }) => {
  await page.goto('/terms/service');

  await page.getByRole('radio', { name: app.text.terms.privacy.title }).click();

  await expect(page).toHaveURL('/terms/privacy');
});

test('the sidebar asks before it discards an edited goal', async ({ page, app }) => {
  await app.signInNewMember('empty');
  await page.goto('/retirement');
  await app.fillField('Retire at', '67');

  await getLink(page, 'Home').click();

  await expect(page.getByRole('dialog', { name: 'Leave without finishing?' })).toBeVisible();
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

  test('appears as soon as a mounted tab regains focus', async ({ page, app }) => {
    const customer = await openEmptyAssetHub(app);
    await getLink(page, 'Culture').click();
    await addSampleAssets(customer);

    await getLink(page, 'Assets').click();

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
