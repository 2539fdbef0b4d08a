import { defineConfig } from '@playwright/test';
import testConfig, { PC, PHONE } from './playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: 'screenshots',
  // The development entry point, whose fakes reach the states that only a phone has.
  metadata: { webAppDirectory: 'dev/dist' },
  projects: [
    { name: 'ko-light', use: { ...PHONE, locale: 'ko-KR' } },
    { name: 'en-dark', use: { ...PHONE, colorScheme: 'dark' } },
    {
      name: 'en-large-text',

      use: { ...PHONE, viewport: { width: 320, height: 694 } },
    },
    { name: 'ko-pc', use: { ...PC, locale: 'ko-KR' } },
  ],
});
