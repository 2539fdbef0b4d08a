import { test as base, expect } from '@playwright/test';
import { en } from '../../app/src/i18n/locales/en';
import { ko } from '../../app/src/i18n/locales/ko';
import { AppDriver } from './AppDriver';

export const test = base.extend<{ app: AppDriver }>({
  baseURL: process.env.TEST_SERVER_URL,

  app: async ({ page, locale }, runTest) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await runTest(new AppDriver(page, locale === 'ko-KR' ? ko : en));
    expect(uncaughtErrors).toEqual([]);
  },
});
