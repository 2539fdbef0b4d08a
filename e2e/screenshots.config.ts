import { defineConfig } from '@playwright/test';
import testConfig, { CONSOLE_SPECS, PC, PHONE, STAFF_PC } from './playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: 'screenshots',
  // The development entry point, whose fakes reach the states that only a phone has.
  metadata: { webAppDirectory: 'dev/dist' },
  projects: [
    { name: 'ko-light', testIgnore: CONSOLE_SPECS, use: { ...PHONE, locale: 'ko-KR' } },
    { name: 'en-dark', testIgnore: CONSOLE_SPECS, use: { ...PHONE, colorScheme: 'dark' } },
    {
      name: 'en-large-text',
      testIgnore: CONSOLE_SPECS,
      use: { ...PHONE, viewport: { width: 320, height: 694 } },
    },
    { name: 'ko-pc', testIgnore: CONSOLE_SPECS, use: { ...PC, locale: 'ko-KR' } },
    { name: 'console-ko-light', testMatch: CONSOLE_SPECS, use: { ...STAFF_PC, locale: 'ko-KR' } },
    { name: 'console-en-dark', testMatch: CONSOLE_SPECS, use: { ...PC, colorScheme: 'dark' } },
  ],
});
