import { test as baseTest, expect, type Page } from '@playwright/test';

import type { DatabaseFaults } from '../../mobile/dev/database-faults';
import { openPreview, setFaults, type AppScenario } from './preview-page';

interface AppFixtures {
  /** The test fails unless this list is empty when it ends. */
  consoleErrors: string[];
  openApp: (scenario?: AppScenario) => Promise<void>;
  /** Opens the app in another page with its own storage. */
  openSecondDevice: (scenario?: AppScenario) => Promise<Page>;
  setFaults: (faults: DatabaseFaults) => Promise<void>;
}

function collectConsoleErrors(page: Page, errors: string[]): void {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() !== 'error') return;
    const text = message.text();
    const { url } = message.location();
    // Chromium itself logs each refused API request, although the app handles it.
    const isApiFailure =
      text.startsWith('Failed to load resource') && !url.startsWith(new URL(page.url()).origin);
    const isInjectedFault = text.includes('Simulated');
    if (!isApiFailure && !isInjectedFault) errors.push(`${text} (${url})`);
  });
}

/** Without Metro's sockets, a source edit cannot reload the page during a test. */
async function blockHotReload(page: Page): Promise<void> {
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
}

export const test = baseTest.extend<AppFixtures>({
  page: async ({ page }, provide) => {
    await blockHotReload(page);
    await provide(page);
  },

  consoleErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      collectConsoleErrors(page, errors);
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  openApp: async ({ page }, provide) => {
    await provide((scenario = {}) => openPreview(page, scenario));
  },

  openSecondDevice: async ({ browser, consoleErrors }, provide) => {
    const page = await browser.newPage();
    await blockHotReload(page);
    collectConsoleErrors(page, consoleErrors);
    await provide(async (scenario = {}) => {
      await openPreview(page, scenario);
      return page;
    });
    await page.close();
  },

  setFaults: async ({ page }, provide) => {
    await provide((faults) => setFaults(page, faults));
  },
});

export { expect };
