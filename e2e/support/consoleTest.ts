import { en } from '../../console/src/i18n/locales/en';
import { ko } from '../../console/src/i18n/locales/ko';
import { ConsoleCultureDriver } from './ConsoleCultureDriver';
import { ConsoleDriver } from './ConsoleDriver';
import { test as base } from './test';

export const test = base.extend<{ staff: ConsoleDriver; editor: ConsoleCultureDriver }>({
  staff: async ({ page, locale }, runTest) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await runTest(new ConsoleDriver(page, locale === 'ko-KR' ? ko : en));
  },
  editor: ({ staff }, runTest) => runTest(new ConsoleCultureDriver(staff)),
});
