import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/scripts/prerequisites.mjs';

export default defineConfig({
  testDir: 'e2e',
  // Playwright runs the teardown of each completed step, also when a later step fails.
  globalSetup: [
    './e2e/support/createTemporaryDatabase.mjs',
    './e2e/support/startApiServer.mjs',
    './e2e/support/startPreview.mjs',
  ],
  // The tests of one run share a database, and some of them modify it.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  projects: [
    {
      name: 'real-server',
      testDir: 'e2e/contract',
      use: { serverType: 'real' },
    },
    {
      name: 'fake-server',
      testDir: 'e2e/contract',
      use: { serverType: 'fake' },
    },
    {
      name: 'chromium',
      testIgnore: 'contract/**',
      use: {
        viewport: { width: 390, height: 844 },
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
      },
    },
  ],
});
