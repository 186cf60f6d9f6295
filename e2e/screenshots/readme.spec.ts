import type { Page } from '@playwright/test';
import { dropWhile } from 'es-toolkit';
import sharp from 'sharp';

import type { Weather } from '../../src/api/generated';
import { getDemoAccount } from '../support/api';
import { captureVariant, joinImages } from '../support/capture';
import { API_URL } from '../support/environment';
import { openApp, test } from '../support/fixtures';

/** Each screen's path, and a text that shows once its data has loaded. */
const SCREENS = {
  '/today': 'Wear this',
  '/closet': 'Tops',
  '/outfits': 'Rainy commute',
  '/stats': 'of your closet worn',
  '/feed': '#casual',
};

/** Rounds the corners of `image` and outlines it, so that it stands out from a white page. */
async function frameImage(image: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(image).metadata();
  const drawRectangle = (attributes: string): Buffer =>
    Buffer.from(
      `<svg width="${width}" height="${height}">
        <rect x="2" y="2" width="${width - 4}" height="${height - 4}" rx="64" ${attributes}/>
      </svg>`,
    );
  return sharp(image)
    .composite([
      { input: drawRectangle('fill="black"'), blend: 'dest-in' },
      { input: drawRectangle('fill="none" stroke="#CFCABE" stroke-width="4"') },
    ])
    .png()
    .toBuffer();
}

/** Makes the hourly forecast start in the morning, whenever the picture is taken. */
async function showMorningWeather(page: Page): Promise<void> {
  await page.route(`${API_URL}/weather*`, async (route) => {
    const weather: Weather = await (await route.fetch()).json();
    const hourly_forecast = dropWhile(
      weather.hourly_forecast,
      ({ time }) => !time.endsWith('07:00'),
    );
    await route.fulfill({ json: { ...weather, hourly_forecast } });
  });
}

test('the picture in the README', async ({ page }) => {
  const account = await getDemoAccount();
  await showMorningWeather(page);
  const images = [];
  for (const [path, text] of Object.entries(SCREENS)) {
    await openApp(page, account, path);
    await page.getByText(text).first().waitFor();
    await page.waitForLoadState('networkidle');
    images.push(await frameImage(await captureVariant(page)));
  }
  const picture = await joinImages(images, { scale: 0.5, gap: 16, background: 'transparent' });
  await picture.webp({ quality: 92, smartSubsample: true }).toFile('docs/screens.webp');
});
