import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from '../e2e/support/chromium';

interface IconVariant {
  name: string;
  sizePx: number;
  /** The logo's width as a fraction of the image's. */
  scale: number;
  css?: string;
}

const ASSETS_DIRECTORY = path.join(__dirname, '../mobile/assets');
const LOGO_SVG = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');

// The logo's paths are the shadow, the drop and the bolt, in that order.
const [, dropPath, boltPath] = [...LOGO_SVG.matchAll(/ d="([^"]+)"/g)].map((match) => match[1]);
const SILHOUETTE_CSS = `
  path:not(:last-child) { display: none }
  path { d: path('${dropPath}${boltPath}'); fill: white; fill-rule: evenodd; stroke: none; translate: 1px 3px }`;
const DARK_OUTLINE_CSS = `
  path:nth-child(1) { fill: #79705d; stroke: #79705d }
  path:nth-child(2) { stroke: #f0e8d8 }`;

const VARIANTS: IconVariant[] = [
  { name: 'icon', sizePx: 1024, scale: 0.76, css: 'html { background: #f8f2e7 }' },
  // Android's masks keep only a central circle of 61% of the width.
  { name: 'adaptive-icon', sizePx: 1024, scale: 0.52 },
  { name: 'adaptive-icon-monochrome', sizePx: 1024, scale: 0.52, css: SILHOUETTE_CSS },
  { name: 'notification-icon', sizePx: 96, scale: 1, css: SILHOUETTE_CSS },
  { name: 'splash-light', sizePx: 1024, scale: 1 },
  { name: 'splash-dark', sizePx: 1024, scale: 1, css: DARK_OUTLINE_CSS },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  const page = await browser.newPage();
  for (const { name, sizePx, scale, css = '' } of VARIANTS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center }
      svg { width: ${sizePx * scale}px; height: ${sizePx * scale}px }
      ${css}
    </style>${LOGO_SVG}`);
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
