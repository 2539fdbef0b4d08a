import { expect, type Page } from '@playwright/test';
import { PC } from '../playwright.config';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/test';

// Set here instead of by the @pc tag, which would also run these tests at a phone's size.
test.use({ ...PC, hasTouch: false });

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

test.describe('sidebar', () => {
  test('a page that it opened survives a reload', async ({ page, app }) => {
    await page.goto('/');
    await app.getSidebarLink('Schedule').click();
    await expect(page).toHaveURL('/schedule');

    await page.reload();

    await expect(page).toHaveTitle('Schedule · Ondam');
    await expect(app.getSidebarLink('Schedule')).toHaveAttribute('aria-current', 'page');
  });

  test("the browser's back button returns through the visited pages", async ({ page, app }) => {
    const visits = {
      Contracts: '/contracts',
      Assets: '/asset-hub',
      Retirement: '/retirement',
      Claims: '/claims',
      Culture: '/culture',
    };
    await page.goto('/');
    for (const [name, path] of Object.entries(visits)) {
      await app.getSidebarLink(name).click();
      await expect(page).toHaveURL(path);
    }

    for (const name of ['Claims', 'Retirement', 'Assets', 'Contracts', 'Home']) {
      await page.goBack();
      await expect(app.getSidebarLink(name)).toHaveAttribute('aria-current', 'page');
    }
  });
});

test.describe('a half-filled form', () => {
  test.beforeEach(async ({ page, app }) => {
    await page.goto('/');
    await app.getSidebarLink('Contracts').click();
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
    await app.getSidebarLink('Culture').click();

    await expect(page.getByRole('dialog', { name: 'Leave without finishing?' })).toBeVisible();
    await app.pressButton('Leave');
    await expect(page).toHaveURL('/culture');
  });
});

test.describe("the browser's back button over a dialog", () => {
  async function openAssetForm(app: AppDriver): Promise<void> {
    await app.signInNewMember('empty');
    await app.page.goto('/');
    await app.getSidebarLink('Assets').click();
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
    await app.getSidebarLink('Settings').click();
    await page.getByRole('button', { name: app.text.settings.appearance.title }).click();
    await expect(page.getByRole('dialog')).toBeVisible();

    await pressBrowserBack(page);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL('/settings');
  });
});

test('the sidebar asks before it discards an edited goal', async ({ page, app }) => {
  await app.signInNewMember('empty');
  await page.goto('/retirement');
  await app.fillField('Retire at', '67');

  await app.getSidebarLink('Home').click();

  await expect(page.getByRole('dialog', { name: 'Leave without finishing?' })).toBeVisible();
});
