/** Renders every image in assets/. Run from the repository root. */
import { chromium } from '@playwright/test';

import { drawMark, type Artwork } from './artwork';
import playwrightConfig from '../../playwright.config';

const IMAGES: Record<string, Artwork & { size: number }> = {
  icon: { size: 1024, bubbleScale: 1.05, backgroundRadius: 0 },
  // Android launchers may crop everything outside the central 61% of an adaptive icon.
  'adaptive-icon': { size: 1024, bubbleScale: 0.68 },
  'splash-icon': { size: 1024, bubbleScale: 0.92, backgroundRadius: 50 },
  // Android draws only the alpha channel of a notification icon.
  'notification-icon': { size: 96, bubbleScale: 1.45 },
  mark: { size: 312, bubbleScale: 0.92, backgroundRadius: 50 },
};

async function generateAssets(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);

  for (const [name, { size, ...artwork }] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0">${drawMark(artwork)}</body>`);
    // The App Store rejects an icon that has an alpha channel.
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }

  await browser.close();
}

void generateAssets();
