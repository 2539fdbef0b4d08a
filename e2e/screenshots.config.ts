import { defineConfig } from '@playwright/test';
import testConfig, { CONSOLE_SPECS, PC, PHONE } from './playwright.config';

const CONFIGURATIONS = [
  { name: 'ko-light', use: { ...PHONE, locale: 'ko-KR' } },
  { name: 'en-dark', use: { ...PHONE, colorScheme: 'dark' } },
  { name: 'en-large-text', use: { ...PHONE, viewport: { width: 320, height: 694 } } },
  { name: 'ko-pc', use: { ...PC, locale: 'ko-KR' } },
] as const;
const CONSOLE_CONFIGURATIONS = [
  ...CONFIGURATIONS,
  { name: 'en-dark-pc', use: { ...PC, colorScheme: 'dark' } },
] as const;

export default defineConfig({
  ...testConfig,
  testDir: 'screenshots',
  // The development entry point, whose fakes reach the states that only a phone has.
  metadata: { webAppDirectory: 'dev/dist' },
  // The console comes last, because its scenarios publish culture items that the app would show.
  projects: [
    ...CONFIGURATIONS.map(({ name, use }) => ({ name, use, testIgnore: CONSOLE_SPECS })),
    ...CONSOLE_CONFIGURATIONS.map(({ name, use }) => ({ name: `console-${name}`, use, testMatch: CONSOLE_SPECS })),
  ],
});
