import {defineConfig} from '@playwright/test';
import {createLaunchOptions} from './test/e2e/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser, an API server and possibly the analyzer.
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 45_000},
  reporter: 'list',
  use: {
    launchOptions: createLaunchOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    permissions: ['camera'],
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
