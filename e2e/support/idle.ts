import type { Page } from '@playwright/test';

/** Resolves after 8 frames without a DOM change, or after 120 frames if an animation never ends. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => {
      idleFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frameCount = 0; frameCount < 120 && idleFrameCount < 8; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      idleFrameCount += 1;
    }
    observer.disconnect();
  });
}
