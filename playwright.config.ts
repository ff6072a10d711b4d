import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium.mjs';

export default defineConfig({
  testDir: 'tests/browser',
  testIgnore: process.env.FULL_RUN ? [] : '**/*.full.spec.ts',
  globalSetup: './tests/browser/support/serveSite.ts',
  fullyParallel: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
