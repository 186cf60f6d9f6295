import { mkdir } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'screenshots';
const SCALE = 1.25;
const GAP = 12;
/** Covers a layout pass, a sheet's animation and image decoding. */
const SETTLE_DELAY_MS = 600;

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

// The last variant is the default, in which the test continues.
const VARIANTS = [
  { ...SMALL_PHONE, colorScheme: 'light' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...LARGE_PHONE, colorScheme: 'dark' },
  { ...LARGE_PHONE, colorScheme: 'light' },
] as const;

/** Saves the current screen in both themes and phone sizes, side by side, as `<name>.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  const layers = [];
  let right = VARIANTS.reduce((sum, { width }) => sum + Math.round(width * SCALE) + GAP, 0);
  const sheetWidth = right - GAP;

  for (const { width, height, insets, colorScheme } of VARIANTS) {
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const scaledWidth = Math.round(width * SCALE);
    const input = await sharp(await page.screenshot())
      .resize(scaledWidth)
      .toBuffer();
    right -= scaledWidth + GAP;
    layers.push({ input, left: right, top: 0 });
  }

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const height = Math.ceil(LARGE_PHONE.height * SCALE) + 1;
  await sharp({ create: { width: sheetWidth, height, channels: 3, background: '#808080' } })
    .composite(layers)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
