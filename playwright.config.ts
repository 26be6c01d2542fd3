import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { register } from 'tsx/cjs/api';

// The server uses `import.meta`, which Playwright's CommonJS compiler cannot load, so tsx loads it first.
const unregister = register();
createRequire(__filename)('./tests/support/server.ts');
unregister();

function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((folder) =>
        ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
      )
      .find((file) => fs.existsSync(file));
  if (!found)
    throw new Error('The browser tests need Chromium: put it on PATH, or set CHROMIUM_PATH');
  return found;
}

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  tsconfig: './tsconfig.server.json',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
