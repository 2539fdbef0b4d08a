import { expect } from '@playwright/test';
import { en } from '../../console/src/i18n/locales/en';
import { ko } from '../../console/src/i18n/locales/ko';
import { ConsoleCultureDriver } from './ConsoleCultureDriver';
import { ConsoleDriver } from './ConsoleDriver';
import { test as base } from './test';

export const test = base.extend<{ staff: ConsoleDriver; editor: ConsoleCultureDriver }>({
  staff: async ({ page, locale }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) {
        pageErrors.push(message.text());
      }
    });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await runTest(new ConsoleDriver(page, locale === 'ko-KR' ? ko : en));
    expect(pageErrors).toEqual([]);
  },
  editor: ({ staff }, runTest) => runTest(new ConsoleCultureDriver(staff)),
});
