import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  globalSetup: './test/browser/support/global-setup.ts',
  reporter: 'list',
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'canned', testMatch: 'test/browser/*.spec.ts' },
    {
      name: 'real',
      testMatch: ['test/browser/acceptance.spec.ts', 'test/models/*.spec.ts'],
      workers: 1,
      timeout: 600_000,
      expect: { timeout: 180_000 },
    },
  ],
  testDir: './test',
});
