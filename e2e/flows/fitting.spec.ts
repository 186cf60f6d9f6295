import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { Account } from '../support/api';
import { createItem, createOutfit, getServerCloset } from '../support/closetApi';
import { answerDialog, openTab, pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import {
  addBodyPhoto,
  createFitting,
  disableImageModel,
  getServerFittings,
  openFittingTab,
} from '../support/fittingSteps';
import { expect, openApp, test } from '../support/fixtures';
import { choosePhotos, renderPhoto } from '../support/photos';
import { setFittingMode } from '../support/serverSwitches';

const getResult = (page: Page) => page.getByRole('img', { name: 'Try-on result' });

async function openWithShirt(page: Page, account: Account): Promise<void> {
  await addBodyPhoto(account);
  await openFittingTab(page, account, [await createItem(account)]);
}

async function generateResult(page: Page, account: Account): Promise<void> {
  await openWithShirt(page, account);
  await pressButton(page, 'Generate');
  await expect(getResult(page)).toBeVisible();
}

async function readSharedImageFormat(page: Page): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  return (await sharp(await download.path()).metadata()).format;
}

test.beforeEach(() => setFittingMode('succeed'));

test('acceptance check 9: after 10 fittings, Generate shows the limit and sends no request', async ({
  page,
  account,
}) => {
  await addBodyPhoto(account);
  const itemIds = [await createItem(account)];
  for (let index = 0; index < 10; index++) {
    await createFitting(account, itemIds);
  }
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openFittingTab(page, account, itemIds);
  await expect(page.getByText('Daily limit reached. More tries at')).toBeVisible();

  await pressButton(page, 'Generate');

  await expect(page.getByText('Daily limit reached', { exact: true })).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith('/ai/fitting'))).toEqual([]);
});

test('Generate asks for a missing body photo, and works once it is added', async ({
  page,
  account,
}) => {
  await openFittingTab(page, account, [await createItem(account)]);

  await pressButton(page, 'Generate');
  await choosePhotos(page, () => pressButton(page, 'Choose from Photos'), [
    await renderPhoto('body'),
  ]);
  await expect(page.getByText('10 tries left today')).toBeVisible();
  await pressButton(page, 'Generate');

  await expect(getResult(page)).toBeVisible();
});

test('a saved outfit is tried on whole', async ({ page, account }) => {
  await addBodyPhoto(account);
  const itemIds = [await createItem(account), await createItem(account, { category: 'bottom' })];
  const outfitId = await createOutfit(account, itemIds, 'Weekend');
  await openApp(page, account, '/try-on');

  await pressButton(page, 'Choose clothes');
  await pressButton(page, 'A saved outfit');
  await pressButton(page, /^Weekend/);
  await pressButton(page, 'Generate');

  await expect(getResult(page)).toBeVisible();
  expect((await getServerFittings(account)).items).toMatchObject([{ outfit_id: outfitId }]);
});

test('several pieces are tried on together', async ({ page, account }) => {
  await addBodyPhoto(account);
  const shirtId = await createItem(account, { name: 'Shirt' });
  const jeansId = await createItem(account, { name: 'Jeans', category: 'bottom' });
  await openFittingTab(page, account, [shirtId]);

  await pressButton(page, 'Change clothes: Shirt');
  await pressButton(page, 'Mix and match');
  await page.getByRole('checkbox', { name: 'Jeans' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Generate');

  await expect(getResult(page)).toBeVisible();
  expect((await getServerFittings(account)).items[0]?.item_ids).toEqual([shirtId, jeansId]);
});

test('a suggestion from Today is tried on without saving an outfit', async ({ page, account }) => {
  await addBodyPhoto(account);
  await createItem(account);
  await createItem(account, { category: 'bottom' });
  await openApp(page, account);

  await pressButton(page, 'Try on');
  await pressButton(page, 'Generate');

  await expect(getResult(page)).toBeVisible();
  expect((await getServerCloset(account)).outfits).toEqual([]);
});

test('a result that arrives over the socket reaches the user on another tab', async ({
  page,
  account,
}) => {
  const frames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
  await setFittingMode('hang');
  await openWithShirt(page, account);
  await pressButton(page, 'Generate');
  await pressButton(page, 'Back');
  await openTab(page, 'Closet');

  await setFittingMode('succeed');
  await pressButton(page, 'View');

  await expect(getResult(page)).toBeVisible();
  expect(frames).toContainEqual(expect.stringContaining('"status":"done"'));
});

test('Retry replaces a failed fitting with a result', async ({ page, account }) => {
  await setFittingMode('fail');
  await openWithShirt(page, account);
  await pressButton(page, 'Generate');
  await expect(page.getByText('This try-on didn’t finish')).toBeVisible();

  await setFittingMode('succeed');
  await pressButton(page, 'Retry');

  await expect(getResult(page)).toBeVisible();
  await expect
    .poll(async () => (await getServerFittings(account)).items.map(({ status }) => status))
    .toEqual(['done']);
});

test('deleting a result gives no try back', async ({ page, account }) => {
  await generateResult(page, account);

  void answerDialog(page, 'accept');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Your try-ons will appear here')).toBeVisible();
  await expect(page.getByText('9 tries left today')).toBeVisible();
});

test('dragging across the comparison moves its divider', async ({ page, account }) => {
  await generateResult(page, account);
  await page.getByRole('radio', { name: 'Compare' }).click();
  const slider = page.getByRole('slider', { name: 'Before and after' });
  const box = (await slider.boundingBox())!;
  const divider = slider.locator('> div').last();

  await page.mouse.move(box.x + box.width / 2, box.y + 100);
  await page.mouse.down();
  await page.mouse.move(box.x + 40, box.y + 100, { steps: 8 });
  await page.mouse.up();

  await expect.poll(async () => (await divider.boundingBox())!.x - box.x).toBeCloseTo(39, -1);
});

test('removing the body photo keeps a result but not its comparison', async ({ page, account }) => {
  await generateResult(page, account);
  await pressButton(page, 'Back');

  await pressButton(page, 'Change your photo');
  await pressButton(page, 'Remove photo');
  await expect(page.getByRole('button', { name: 'Add your photo' })).toBeVisible();
  await pressButton(page, 'Blue shirt, Today');

  await expect(getResult(page)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Compare' })).toBeHidden();
});

test('a result is shared as a JPEG', async ({ page, account }) => {
  await generateResult(page, account);

  expect(await readSharedImageFormat(page)).toBe('jpeg');
});

test('without an image model, the quick preview is offered and can be shared', async ({
  page,
  account,
}) => {
  await disableImageModel(page);
  await openWithShirt(page, account);
  await expect(page.getByText('AI try-on is unavailable')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Generate' })).toBeHidden();

  await pressButton(page, 'Quick preview');

  expect(await readSharedImageFormat(page)).toBe('jpeg');
});

test('Retry loads a body photo whose stored URL has expired', async ({ page, account }) => {
  await addBodyPhoto(account);
  account.profile.body_photo_url = `/media/${account.profile.body_photo_path}?signature=expired`;
  await page.route(`${API_URL}/profile`, (route) => route.abort());
  await openFittingTab(page, account, [await createItem(account)]);
  await pressButton(page, 'Quick preview');
  await expect(page.getByText('We couldn’t load your photo.')).toBeVisible();
  await page.unroute(`${API_URL}/profile`);

  await pressButton(page, 'Retry');

  await expect(page.getByRole('button', { name: 'Share' })).toBeEnabled();
  await expect(page.getByText('We couldn’t load your photo.')).toBeHidden();
});
