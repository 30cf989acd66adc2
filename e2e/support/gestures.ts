import type { Locator } from '@playwright/test';

/** Drags from the centre of `target` without releasing. A negative `distancePx` goes left. */
export async function dragHorizontally(target: Locator, distancePx: number): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = await target.evaluate((element) =>
    element.getBoundingClientRect(),
  );
  await mouse.down();
  await mouse.move(x + width / 2 + distancePx, y + height / 2, { steps: 12 });
}

export async function swipeHorizontally(target: Locator, distancePx: number): Promise<void> {
  await dragHorizontally(target, distancePx);
  await target.page().mouse.up();
}
