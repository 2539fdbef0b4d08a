import { test as base, expect } from '@playwright/test';
import { en } from '../../app/src/i18n/locales/en';
import { ko } from '../../app/src/i18n/locales/ko';
import { AppDriver } from './AppDriver';

export const test = base.extend<{ app: AppDriver }>({
  baseURL: process.env.TEST_SERVER_URL,

  // Fails a test whose pages throw or violate the Content Security Policy, even where a script catches the refusal.
  context: async ({ context }, runTest) => {
    const pageErrors: string[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().message));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) {
        pageErrors.push(message.text());
      }
    });
    await context.addInitScript(() => {
      document.addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI, sourceFile }) =>
        console.error(`Content Security Policy: ${effectiveDirective} blocked ${blockedURI} in ${sourceFile}`),
      );
    });
    await runTest(context);
    expect(pageErrors).toEqual([]);
  },

  app: ({ page, locale }, runTest) => runTest(new AppDriver(page, locale === 'ko-KR' ? ko : en)),
});
