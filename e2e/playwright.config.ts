import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const PC = { viewport: { width: 1280, height: 800 } };

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  testDir: 'tests',
  metadata: { webAppDirectory: 'app/dist/web' },
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { locale: 'en-US', actionTimeout: 15_000, launchOptions: { executablePath: findChromium() } },
  projects: [
    { name: 'mobile', use: PHONE },
    { name: 'pc', grep: /@pc/, use: PC },
  ],
});
