import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '50%',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 600_000,
    },
  ],
});
