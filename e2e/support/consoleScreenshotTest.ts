import { resolve } from 'node:path';
import { expect, type Locator } from '@playwright/test';
import { test as base } from './consoleTest';

/** Waits for `expected`, saves the screen as `name` and checks it with axe-core. */
type CaptureScreen = (name: string, expected: string | Locator) => Promise<void>;

export const test = base.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ staff, page }, runTest, testInfo) => {
    await runTest(async (name, expected) => {
      await expect(typeof expected === 'string' ? staff.getText(expected) : expected).toBeVisible();
      if (!name.endsWith('-loading')) {
        await expect(page.getByRole('progressbar')).toHaveCount(0);
      }
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: resolve(__dirname, '../../screenshots', testInfo.project.name, `${name}.png`),
        animations: 'disabled',
      });
      expect.soft(await staff.listAccessibilityViolations(), name).toEqual([]);
    });
  },
});
