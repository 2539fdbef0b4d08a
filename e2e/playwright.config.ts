import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
const PC = { viewport: { width: 1280, height: 800 } };

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { locale: 'en-US', actionTimeout: 15_000, launchOptions: { executablePath: findChromium() } },
  projects: [
    { name: 'test-mobile', testDir: 'tests', use: PHONE },
    { name: 'test-pc', testDir: 'tests', grep: /@pc/, use: PC },
    { name: 'screenshots-ko-light', testDir: 'screenshots', use: { ...PHONE, locale: 'ko-KR' } },
    { name: 'screenshots-en-dark', testDir: 'screenshots', use: { ...PHONE, colorScheme: 'dark' } },
    {
      name: 'screenshots-en-large-text',
      testDir: 'screenshots',
      use: { ...PHONE, viewport: { width: 320, height: 694 } },
    },
    { name: 'screenshots-ko-pc', testDir: 'screenshots', use: { ...PC, locale: 'ko-KR' } },
  ],
});
