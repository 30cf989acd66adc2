import type { Page } from '@playwright/test';

import {
  DIRECTION_STORAGE_KEY,
  TOKEN_STORAGE_KEY,
  type PreviewOptions,
} from '../../mobile/dev/browser/preview-options';
import type { DatabaseFaults } from '../../mobile/dev/database-faults';
import { createSeededDataContext, type AppSeed } from '../../mobile/test/fixtures/app-seed';

const LAUNCH_TIMEOUT_MS = 90_000;

export interface AppScenario extends AppSeed {
  route?: string;
  /** Null by default: a build without a server. */
  apiUrl?: string | null;
  /** The stored session token. */
  token?: string;
  showsAd?: boolean;
  showsNotifications?: boolean;
  /** By default the app's clock stands still at `now`. */
  usesSystemClock?: boolean;
  /** Set `rtl` with a right-to-left language; the app would otherwise reload to apply it. */
  layoutDirection?: 'ltr' | 'rtl';
  faults?: DatabaseFaults;
}

export async function openPreview(page: Page, scenario: AppScenario): Promise<void> {
  const { sqliteClient, clock } = await createSeededDataContext(scenario);
  const options: PreviewOptions = {
    initialDatabase: Buffer.from(sqliteClient.export()).toString('base64'),
    now: scenario.usesSystemClock ? undefined : clock.now().toISOString(),
    apiUrl: scenario.apiUrl ?? null,
    showsAd: scenario.showsAd ?? false,
    faults: scenario.faults,
  };
  const storageItems = {
    [DIRECTION_STORAGE_KEY]: scenario.layoutDirection ?? 'ltr',
    ...(scenario.token && { [TOKEN_STORAGE_KEY]: scenario.token }),
  };

  await page.addInitScript(
    ([previewOptions, initialItems]) => {
      window.previewOptions = previewOptions;
      // The script runs again after a reload, which must keep what the app has stored.
      if (localStorage.length === 0) Object.assign(localStorage, initialItems);
    },
    [options, storageItems] as const,
  );

  await page.goto(scenario.route ?? '/', { timeout: LAUNCH_TIMEOUT_MS });
  if (!scenario.showsNotifications) {
    await page.addStyleTag({ content: '.preview-notification { display: none !important; }' });
  }
  await page.locator('body[data-ready]').waitFor({ state: 'attached', timeout: 30_000 });
}

/** Replaces the active faults; `{}` makes the database work again. */
export async function setFaults(page: Page, faults: DatabaseFaults): Promise<void> {
  await page.evaluate((activeFaults) => {
    window.previewOptions = { ...window.previewOptions, faults: activeFaults };
  }, faults);
}
