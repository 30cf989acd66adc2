import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';
import { LARGE_PHONE } from './e2e/support/phone-screens';

const BUILT_PREVIEW_PORT = 8089;
const previewUrl = process.env.PREVIEW_URL ?? `http://localhost:${BUILT_PREVIEW_PORT}`;

// Playwright empties `outputDir` at start, so each run has its own. Workers inherit the value.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  forbidOnly: true,
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: LARGE_PHONE.viewport,
    // British spelling and dates, with euros and kilometres.
    locale: 'en-IE',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', testMatch: '*.flow.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        cwd: 'mobile/dev',
        command: `npm run build && npm run serve -- --port ${BUILT_PREVIEW_PORT}`,
        env: { EXPO_OFFLINE: '1' },
        url: previewUrl,
        timeout: 900_000,
      },
});
