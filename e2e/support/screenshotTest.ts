import { resolve } from 'node:path';
import { expect } from '@playwright/test';
import { listAccessibilityViolations } from './accessibility';
import { enlargeText, overrideFontScale } from './largeText';
import { test as base } from './test';

const PHONE_SAFE_AREA_INSETS = { top: 44, bottom: 24 };

/** Waits for `expectedText`, saves the screen as `name` and checks it with axe-core. */
type CaptureScreen = (name: string, expectedText: string | RegExp) => Promise<void>;

export const test = base.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ app, page, hasTouch }, runTest, testInfo) => {
    const configuration = testInfo.project.name;
    const hasLargeText = configuration.endsWith('large-text');
    await page.emulateMedia({ reducedMotion: 'reduce' });
    if (hasLargeText) {
      await overrideFontScale(page);
    }
    if (hasTouch) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_SAFE_AREA_INSETS });
    }

    await runTest(async (name, expectedText) => {
      await expect(app.getText(expectedText)).toBeVisible();
      await page.evaluate(() => document.fonts.ready);
      if (hasLargeText) {
        await enlargeText(page);
      }
      if (hasLargeText && !name.endsWith('-loading')) {
        // Enlarging can push the text off screen. `evaluateAll` does not wait for a toast that has closed.
        await app.getText(expectedText).evaluateAll(([element]) => element?.scrollIntoView({ block: 'nearest' }));
      }
      await page.screenshot({
        path: resolve(__dirname, '../../screenshots', configuration, `${name}.png`),
        animations: 'disabled',
      });
      expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
    });
  },
});

/** Matches a translation whatever values fill its placeholders. */
export function matchTemplate(template: string): RegExp {
  return new RegExp(`^${template.replace(/[.?()]/g, '\\$&').replace(/{{\w+}}/g, '.+')}$`);
}
