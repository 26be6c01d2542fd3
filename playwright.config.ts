import { createRequire } from 'node:module';
import { defineConfig } from '@playwright/test';
import { register } from 'tsx/cjs/api';
import { chromiumOptions } from './tests/support/chromium';

// The server uses `import.meta`, which Playwright's CommonJS compiler cannot load, so tsx loads it first.
const unregister = register();
createRequire(__filename)('./tests/support/server.ts');
unregister();

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  tsconfig: './tsconfig.server.json',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
