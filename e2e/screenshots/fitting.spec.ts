import type { Item } from '../../src/api/generated';
import { type Account, callApi, getDemoAccount } from '../support/api';
import { captureScreen } from '../support/capture';
import { createItem } from '../support/closetApi';
import { pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import {
  addBodyPhoto,
  createFitting,
  disableImageModel,
  getServerFittings,
  openFittingTab,
} from '../support/fittingSteps';
import { expect, openApp, test } from '../support/fixtures';
import { setOffline } from '../support/network';
import { setFittingMode } from '../support/serverSwitches';

const OVERLAY_OUTFITS = {
  separates: ['Blue oxford shirt', 'Indigo jeans', 'White trainers', 'Tan leather tote'],
  shorts: ['Rust pocket T-shirt', 'Linen shorts', 'Tan sandals', 'Tortoiseshell sunglasses'],
  dress: ['Floral midi dress', 'Brown Chelsea boots', 'Denim jacket'],
  coat: ['Cream cable knit', 'Olive pleated skirt', 'Camel wool coat', 'Green wellies'],
};

async function findItemIds(account: Account, names: string[]): Promise<string[]> {
  const { items } = await callApi<{ items: Item[] }>('GET', '/sync', { account });
  const lowerCaseNames = names.map((name) => name.toLowerCase());
  return items
    .filter(({ name }) => lowerCaseNames.includes(name.toLowerCase()))
    .map(({ id }) => id);
}

async function createGarments(account: Account): Promise<string[]> {
  return [
    await createItem(account),
    await createItem(account, {
      name: 'Indigo jeans with a rather long name',
      category: 'bottom',
      drawing: 'garments/indigo-jeans',
    }),
  ];
}

test('a new account', async ({ page, account }) => {
  await createItem(account);
  await openApp(page, account, '/try-on');
  await expect(page.getByText('Your try-ons will appear here')).toBeVisible();
  await captureScreen(page, 'fitting-empty');

  await pressButton(page, 'Photo tips');
  await pressButton(page, 'Choose clothes');
  await captureScreen(page, 'fitting-sources');
});

test('the demo closet', async ({ page }) => {
  const account = await getDemoAccount();
  await openFittingTab(page, account, await findItemIds(account, OVERLAY_OUTFITS.separates));
  await captureScreen(page, 'fitting');

  await disableImageModel(page);
  await page.reload();
  await expect(page.getByText('AI try-on is unavailable')).toBeVisible();
  await captureScreen(page, 'fitting-unavailable');
});

for (const [name, itemNames] of Object.entries(OVERLAY_OUTFITS)) {
  test(`the quick preview of ${name}`, async ({ page }) => {
    const account = await getDemoAccount();
    await openFittingTab(page, account, await findItemIds(account, itemNames));
    await pressButton(page, 'Quick preview');
    await expect(page.getByRole('button', { name: 'Share' })).toBeEnabled();
    await captureScreen(page, `fitting-overlay-${name}`);
  });
}

test('a fitting from start to result', async ({ page, account }) => {
  await addBodyPhoto(account);
  await openFittingTab(page, account, await createGarments(account));
  await setFittingMode('hang');
  await pressButton(page, 'Generate');
  await expect(page.getByText('Creating your look')).toBeVisible();
  await captureScreen(page, 'fitting-pending');

  await setFittingMode('fail');
  await expect(page.getByText('This try-on didn’t finish')).toBeVisible();
  await captureScreen(page, 'fitting-failed');

  await setFittingMode('succeed');
  await pressButton(page, 'Retry');
  await page.getByRole('radio', { name: 'Compare' }).click();
  await captureScreen(page, 'fitting-result');
});

test('the daily limit and the history', async ({ page, account }) => {
  await addBodyPhoto(account);
  const itemIds = await createGarments(account);
  await setFittingMode('succeed');
  for (let index = 0; index < 9; index++) {
    await createFitting(account, itemIds);
  }
  await expect.poll(async () => (await getServerFittings(account)).items[0]?.status).toBe('done');
  await setFittingMode('fail');
  await createFitting(account, itemIds);
  await openFittingTab(page, account, itemIds);
  await expect(page.getByText('Daily limit reached')).toBeVisible();
  await captureScreen(page, 'fitting-limit');
  await page
    .getByRole('button', { name: /Today$/ })
    .nth(2)
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'fitting-history');

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByText('We couldn’t load your results')).toBeVisible();
  await captureScreen(page, 'fitting-offline');
});

test('loading the history', async ({ page, account }) => {
  await page.route(`${API_URL}/fittings*`, () => {});
  await openApp(page, account, '/try-on');
  await page.getByText('Photo tips').waitFor();
  await captureScreen(page, 'fitting-loading');
});
