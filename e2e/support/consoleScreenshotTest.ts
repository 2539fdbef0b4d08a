import { resolve } from 'node:path';
import { expect, type Locator } from '@playwright/test';
import { listAccessibilityViolations } from './accessibility';
import { test as base } from './consoleTest';

/** A browser's "Large" font size setting. */
const LARGE_TEXT_STYLE = ':root { font-size: 125% }';

/** Waits for `expected`, saves the screen as `name` and checks it with axe-core. */
type CaptureScreen = (name: string, expected: string | Locator) => Promise<void>;

export const test = base.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ page, staff }, runTest, testInfo) => {
    await runTest(async (name, expected) => {
      const locator = typeof expected === 'string' ? staff.getText(expected) : expected;
      if (testInfo.project.name.endsWith('large-text')) {
        await page.addStyleTag({ content: LARGE_TEXT_STYLE });
      }
      await expect(locator).toBeVisible();
      await locator.scrollIntoViewIfNeeded();
      if (!name.endsWith('-loading')) {
        await expect(page.getByRole('progressbar')).toHaveCount(0);
      }
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: resolve(__dirname, '../../screenshots', testInfo.project.name, `${name}.png`),
        animations: 'disabled',
      });
      expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
    });
  },
});
