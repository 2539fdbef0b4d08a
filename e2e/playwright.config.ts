import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const PC = { viewport: { width: 1280, height: 800 } };
export const STAFF_PC = { viewport: { width: 1440, height: 900 } };
export const CONSOLE_SPECS = 'console*.spec.ts';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  testDir: 'tests',
  metadata: { webAppDirectory: 'app/dist/web' },
  outputDir: '../test-results',
  fullyParallel: true,
  // The default leaves half of the cores idle.
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { locale: 'en-US', actionTimeout: 15_000, launchOptions: { executablePath: findChromium() } },
  projects: [
    { name: 'mobile', testIgnore: CONSOLE_SPECS, use: PHONE },
    { name: 'pc', grep: /@pc/, use: PC },
    { name: 'console', testMatch: CONSOLE_SPECS, use: STAFF_PC },
  ],
});
