import { mkdir } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

const OUTPUT_DIRECTORY = 'screenshots';
const SCALE = 0.625;
const GAP = 12;
/** Covers a layout pass, a sheet's animation and image decoding. */
const SETTLE_DELAY_MS = 600;

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

type Variant = typeof LARGE_PHONE & { colorScheme: 'light' | 'dark' };

const DEFAULT_VARIANT: Variant = { ...LARGE_PHONE, colorScheme: 'light' };

// The default comes last, because the test continues in it.
const VARIANTS: Variant[] = [
  { ...SMALL_PHONE, colorScheme: 'light' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...LARGE_PHONE, colorScheme: 'dark' },
  DEFAULT_VARIANT,
];

/** Switches the page to `variant` and returns a PNG of it at the device's pixel density. */
export async function captureVariant(
  page: Page,
  variant = DEFAULT_VARIANT,
  scrollTarget?: Locator,
): Promise<Buffer> {
  const { width, height, insets, colorScheme } = variant;
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // An open sheet positions itself before the new insets arrive, and again on a second resize.
  if ((await page.getByRole('dialog').count()) > 0) {
    await page.setViewportSize({ width, height: height + 1 });
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (scrollTarget) {
    await scrollTarget.evaluate((element) => element.scrollIntoView());
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }
  return page.screenshot();
}

/** Scales `images` and joins them side by side. The first one must be the tallest. */
export async function joinImages(
  images: Buffer[],
  { scale, gap, background }: { scale: number; gap: number; background: string },
): Promise<Sharp> {
  const layers = [];
  let left = 0;
  for (const image of images) {
    const width = Math.round((await sharp(image).metadata()).width * scale);
    layers.push({ input: await sharp(image).resize(width).toBuffer(), left, top: 0 });
    left += width + gap;
  }
  const { height } = await sharp(layers[0]!.input).metadata();
  return sharp({ create: { width: left - gap, height, channels: 4, background } }).composite(
    layers,
  );
}

/**
 * Saves the current screen in both themes and phone sizes, side by side, as `<name>.png`.
 * `scrollTarget` is scrolled to the top in each of them.
 */
export async function captureScreen(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  const images = [];
  for (const variant of VARIANTS) {
    images.unshift(await captureVariant(page, variant, scrollTarget));
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const sheet = await joinImages(images, { scale: SCALE, gap: GAP, background: '#808080' });
  await sheet.toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
