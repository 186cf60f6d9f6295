import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { getControl, openTab, pressButton } from '../support/controls';
import { openApp, test } from '../support/fixtures';
import { addPhotos } from '../support/importSteps';
import { choosePhotos, renderPhoto } from '../support/photos';

async function saveItem(page: Page, category: string): Promise<void> {
  await getControl(page, 'button', /^Use (original|cutout)/).waitFor();
  await getControl(page, 'radio', category).click();
  await pressButton(page, 'Save');
}

test('from one item to the first wear', async ({ page, account }) => {
  await openApp(page, account);
  await addPhotos(page, [await renderPhoto()]);
  await saveItem(page, 'Top');
  await page.getByRole('button', { name: 'Add more' }).waitFor();
  await captureScreen(page, 'first-day-1-item-saved');

  await pressButton(page, 'Back');
  await captureScreen(page, 'first-day-2-today-one-item');
  await openTab(page, 'Closet');
  await captureScreen(page, 'first-day-3-closet-one-item');
  await page.getByRole('radio', { name: /^Bottoms/ }).click();
  await captureScreen(page, 'first-day-4-closet-empty-category');

  await pressButton(page, 'Add');
  const jeans = await renderPhoto('garments/indigo-jeans');
  await choosePhotos(page, () => pressButton(page, 'Photos'), [jeans]);
  await saveItem(page, 'Bottom');
  await page.getByText('Your first outfit is ready').waitFor();
  await captureScreen(page, 'first-day-5-outfit-ready');

  await pressButton(page, 'See it');
  await captureScreen(page, 'first-day-6-first-outfit');
  await pressButton(page, 'Wear this');
  await captureScreen(page, 'first-day-7-worn');
  await pressButton(page, 'Calendar');
  await captureScreen(page, 'first-day-8-calendar');
});
