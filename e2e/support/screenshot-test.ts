import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

import { test as appTest } from './app-test';
import { waitUntilIdle } from './idle';
import { LARGE_PHONE, SMALL_PHONE, type PhoneScreen } from './phone-screens';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Draws a clock and a home indicator in the safe area insets, so that an overlap is visible. */
const SYSTEM_BARS_CSS = `
  html::before, html::after { position: fixed; z-index: 99999; color-scheme: light dark; }
  html::before {
    content: '9:41'; top: 0; left: 8%; color: CanvasText;
    font: 600 min(15px, env(safe-area-inset-top) * 0.6) / env(safe-area-inset-top) sans-serif;
  }
  html::after {
    content: ''; bottom: 8px; left: 33%; width: 34%; border-radius: 3px; background: CanvasText;
    height: min(5px, env(safe-area-inset-bottom));
  }`;

interface ScreenshotFixtures {
  devToolsSession: CDPSession;
  /** Writes `screenshots/NAME.{light,dark}.{390,320}.png`. `isFullLength` shows all of a scrolling screen. */
  capture: (name: string, options?: { isFullLength?: boolean }) => Promise<void>;
}

async function emulateScreen(page: Page, session: CDPSession, screen: PhoneScreen): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: screen.insets });
  await page.setViewportSize(screen.viewport);
  await waitUntilIdle(page);
}

/** Returns how many pixels the longest visible scroll view hides. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const hiddenHeights = [...document.querySelectorAll('div')]
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .filter((element) => element.closest('[aria-hidden="true"]') === null)
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

export const test = appTest.extend<ScreenshotFixtures>({
  devToolsSession: async ({ page, context }, provide) => {
    const session = await context.newCDPSession(page);
    await emulateScreen(page, session, LARGE_PHONE);
    await provide(session);
  },

  capture: async ({ page, devToolsSession }, provide) => {
    await provide(async (name, { isFullLength = false } = {}) => {
      for (const screen of [LARGE_PHONE, SMALL_PHONE]) {
        const { width, height } = screen.viewport;
        await emulateScreen(page, devToolsSession, screen);
        if (isFullLength) {
          await page.setViewportSize({ width, height: height + (await measureHiddenHeight(page)) });
        }
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitUntilIdle(page);
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${width}.png`),
            style: SYSTEM_BARS_CSS,
          });
        }
      }
      await emulateScreen(page, devToolsSession, LARGE_PHONE);
    });
  },
});

export { expect } from './app-test';
