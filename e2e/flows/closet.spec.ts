import type { Page } from '@playwright/test';

import { uploadDrawing } from '../support/api';
import {
  createItem,
  createOutfit,
  fetchItems,
  getServerCloset,
  updateRecord,
} from '../support/closetApi';
import { answerDialog, getControl, pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';
import { holdRequests } from '../support/network';
import { choosePhotos, renderPhoto } from '../support/photos';

function getPhotoSize(page: Page, mediaPath: string): Promise<number[]> {
  return page
    .locator(`img[src*="${mediaPath}"]:not([src*="thumbnail"])`)
    .evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]);
}

test('acceptance check 8: searching "wool" shows only the wool coat', async ({ page, account }) => {
  await createItem(account, { name: 'linen shirt' });
  await createItem(account, { name: 'wool coat', category: 'outerwear' });
  await openApp(page, account, '/closet');

  await getControl(page, 'searchbox', 'Search your closet').fill('wool');

  await expect(getControl(page, 'button', 'linen shirt')).toBeHidden();
  await expect(getControl(page, 'button', 'wool coat')).toBeVisible();
});

test('acceptance check 12: deleting an item warns, then deletes its two-item outfit', async ({
  page,
  account,
}) => {
  const shirtId = await createItem(account, { name: 'Shirt' });
  const jeansId = await createItem(account, { name: 'Jeans', category: 'bottom' });
  await createOutfit(account, [shirtId, jeansId], 'Weekend');
  await openApp(page, account, `/items/${shirtId}`);

  const warning = answerDialog(page, 'accept');
  await pressButton(page, 'Delete');

  expect(await warning).toContain('This also deletes “Weekend”');
  await expect
    .poll(() => getServerCloset(account))
    .toMatchObject({ items: [{ name: 'Jeans' }], outfits: [] });
});

test('a sync while a name is being typed keeps the text and the synced field', async ({
  page,
  account,
}) => {
  const itemId = await createItem(account);
  await openApp(page, account, `/items/${itemId}`);
  await pressButton(page, 'Edit');
  await getControl(page, 'textbox', 'Name').fill('Half-typed na');

  await updateRecord(account, `/items/${itemId}`, { name: 'Other name', brand: 'Acme' });
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await expect(getControl(page, 'textbox', 'Brand')).toHaveValue('Acme');
  await pressButton(page, 'Save');

  await expect
    .poll(() => fetchItems(account))
    .toMatchObject([{ name: 'Half-typed na', brand: 'Acme' }]);
});

test('a price typed as "49,90" is the cost of the first wear', async ({ page, account }) => {
  await openApp(page, account, `/items/${await createItem(account)}`);
  await pressButton(page, 'Edit');

  await getControl(page, 'textbox', /^Price/).fill('49,90');
  await pressButton(page, 'Save');
  await pressButton(page, 'Mark worn today');

  await expect(page.getByLabel(/^Cost per wear: \D+49\.90$/)).toBeVisible();
});

test('a rotated photo shows at once', async ({ page, account }) => {
  await openApp(page, account, `/items/${await createItem(account)}`);

  await pressButton(page, 'Change photo');
  await pressButton(page, 'Rotate');

  await expect(async () => {
    const [item] = await fetchItems(account);
    expect(await getPhotoSize(page, item!.photo_path)).toEqual([800, 600]);
  }).toPass();
});

test('a replaced photo shows at once, and one tap restores its original', async ({
  page,
  account,
}) => {
  // The model's confidence in a drawing changes with its weights, so the response is fixed.
  const cutout = { cutout_path: await uploadDrawing(account, 'item'), is_confident: true };
  await page.route('**/ai/cutouts', async (route) =>
    route.fulfill({ response: await route.fetch(), json: cutout }),
  );
  await openApp(page, account, `/items/${await createItem(account)}`);
  await pressButton(page, 'Change photo');

  const photo = await renderPhoto('garments/navy-blazer');
  await choosePhotos(page, () => pressButton(page, 'Choose from Photos'), [photo]);
  await expect.poll(() => fetchItems(account)).toMatchObject([{ use_cutout: true }]);
  await pressButton(page, 'Use original photo');

  const [item] = await fetchItems(account);
  await expect.poll(() => getPhotoSize(page, item!.photo_path)).toEqual([600, 800]);
});

test('a photo change that fails after leaving the item is reported', async ({ page, account }) => {
  await page.route('**/media', (route) => route.abort());
  const releaseUpload = await holdRequests(page, '**/media');
  await openApp(page, account, `/items/${await createItem(account)}`);
  await pressButton(page, 'Change photo');
  await Promise.all([page.waitForRequest('**/media'), pressButton(page, 'Rotate')]);
  await pressButton(page, 'Back');

  releaseUpload();

  await expect(page.getByText('We couldn’t change the photo')).toBeVisible();
});

test('a long press selects several items to archive, with Undo', async ({ page, account }) => {
  await createItem(account, { name: 'Shirt' });
  await createItem(account, { name: 'Jumper' });
  await createItem(account, { name: 'Hoodie' });
  await openApp(page, account, '/closet');

  await getControl(page, 'button', 'Shirt').click({ delay: 800 });
  await getControl(page, 'checkbox', 'Jumper').click();
  await pressButton(page, 'Archive');
  await expect(getControl(page, 'radio', 'All, 1')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(getControl(page, 'radio', 'All, 3')).toBeVisible();
});
