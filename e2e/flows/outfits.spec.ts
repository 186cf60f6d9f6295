import type { Page } from '@playwright/test';

import type { Outfit } from '../../src/api/generated';
import type { Account } from '../support/api';
import {
  BASIC_CLOSET,
  createItems,
  createOutfit,
  getServerCloset,
  updateRecord,
} from '../support/closetApi';
import { answerDialog, fillField, getControl, pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';
import { setOffline } from '../support/network';

async function fetchOutfits(account: Account): Promise<Outfit[]> {
  return (await getServerCloset(account)).outfits;
}

/** Opens a saved outfit named Weekend, of a shirt, jeans and trainers. */
async function openOutfit(page: Page, account: Account) {
  const itemIds = await createItems(account, BASIC_CLOSET);
  const outfitId = await createOutfit(account, itemIds);
  await openApp(page, account, `/outfits/${outfitId}`);
  return { itemIds, outfitId };
}

async function openBuilder(page: Page, account: Account): Promise<void> {
  await openApp(page, account, '/outfits');
  await pressButton(page, 'Create an outfit');
}

async function pickItem(page: Page, slot: string, name: string): Promise<void> {
  await getControl(page, 'radio', slot).click();
  await getControl(page, 'checkbox', name).click();
}

async function saveOutfit(page: Page): Promise<void> {
  await pressButton(page, 'Next');
  await pressButton(page, 'Save outfit');
}

async function getCenter(page: Page, itemName: string) {
  const box = (await getControl(page, 'button', `Arrange ${itemName}`).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger on each start point, moves it to its end point and lifts it. */
async function moveTouches(
  page: Page,
  paths: { x: number; y: number; deltaX: number; deltaY: number }[],
): Promise<void> {
  const stepCount = 10;
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = paths.map(({ x, y, deltaX, deltaY }, id) => ({
      id,
      x: x + (deltaX * step) / stepCount,
      y: y + (deltaY * step) / stepCount,
    }));
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function fetchPlacement(account: Account, itemId: string) {
  await expect.poll(async () => (await fetchOutfits(account))[0]?.layout).toHaveLength(3);
  return (await fetchOutfits(account))[0]!.layout!.find(({ item_id }) => item_id === itemId)!;
}

test('an outfit built offline reaches the server after reconnecting', async ({ page, account }) => {
  const [shirtId, jeansId] = await createItems(account, BASIC_CLOSET);
  await openBuilder(page, account);
  await setOffline(page, true);

  await pickItem(page, 'Tops', 'Shirt');
  await pickItem(page, 'Bottoms', 'Jeans');
  await pressButton(page, 'Next');
  await fillField(page, 'Name', 'Monday');
  await getControl(page, 'radio', 'Work').click();
  await pressButton(page, 'Save outfit');
  await expect(getControl(page, 'heading', 'Monday')).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(() => fetchOutfits(account))
    .toMatchObject([
      { name: 'Monday', occasion: 'Work', item_ids: [shirtId, jeansId], source: 'manual' },
    ]);
});

test('a dress found by search replaces the top and the bottom', async ({ page, account }) => {
  await createItems(account, { ...BASIC_CLOSET, 'Slip dress': { category: 'dress' } });
  await openBuilder(page, account);
  await pickItem(page, 'Tops', 'Shirt');
  await pickItem(page, 'Bottoms', 'Jeans');

  await pressButton(page, 'Search your closet');
  await getControl(page, 'searchbox', 'Search your closet').fill('slip');
  await getControl(page, 'checkbox', 'Slip dress').click();
  await pressButton(page, 'Done');

  await expect(getControl(page, 'button', /^Arrange/)).toHaveAccessibleName('Arrange Slip dress');
  await expect(getControl(page, 'button', 'Next')).toBeDisabled();
});

test('an item dragged past the edge is saved on the canvas', async ({ page, account }) => {
  const { itemIds } = await openOutfit(page, account);
  await pressButton(page, 'Edit');

  await moveTouches(page, [{ ...(await getCenter(page, 'Shirt')), deltaX: 0, deltaY: 500 }]);
  await saveOutfit(page);

  expect(await fetchPlacement(account, itemIds[0]!)).toMatchObject({
    x: expect.closeTo(0.315),
    y: 0.95,
  });
});

test('two fingers enlarge and rotate an item', async ({ page, account }) => {
  const { itemIds } = await openOutfit(page, account);
  await pressButton(page, 'Edit');
  const { x, y } = await getCenter(page, 'Shirt');

  await moveTouches(page, [
    { x: x - 30, y, deltaX: -40, deltaY: -70 },
    { x: x + 30, y, deltaX: 40, deltaY: 70 },
  ]);
  await saveOutfit(page);

  const placement = await fetchPlacement(account, itemIds[0]!);
  expect(placement.width).toBeGreaterThan(0.8);
  expect(placement.rotation).toBeGreaterThan(0.3);
});

test('Reset puts a dragged item back', async ({ page, account }) => {
  await openOutfit(page, account);
  await pressButton(page, 'Edit');
  const center = await getCenter(page, 'Shirt');
  await moveTouches(page, [{ ...center, deltaX: 0, deltaY: 120 }]);

  await pressButton(page, 'Reset arrangement');

  await expect.poll(() => getCenter(page, 'Shirt')).toEqual(center);
});

test('an edit keeps a name that another device set meanwhile', async ({ page, account }) => {
  const { itemIds, outfitId } = await openOutfit(page, account);
  await pressButton(page, 'Edit');
  await updateRecord(account, `/outfits/${outfitId}`, { name: 'Sunday' });

  await getControl(page, 'button', 'Arrange Trainers').click();
  await pressButton(page, 'Remove');
  await saveOutfit(page);

  await expect
    .poll(() => fetchOutfits(account))
    .toMatchObject([{ name: 'Sunday', item_ids: itemIds.slice(0, 2) }]);
});

test('an outfit whose item changed category opens and saves', async ({ page, account }) => {
  const itemIds = await createItems(account, BASIC_CLOSET);
  const outfitId = await createOutfit(account, itemIds);
  await updateRecord(account, `/items/${itemIds[1]}`, { category: 'top' });
  await openApp(page, account, `/outfits/${outfitId}`);

  await pressButton(page, 'Edit');
  await pressButton(page, 'Next');
  await fillField(page, 'Name', 'Layers');
  await pressButton(page, 'Save outfit');

  await expect
    .poll(() => fetchOutfits(account))
    .toMatchObject([{ name: 'Layers', item_ids: itemIds }]);
});

test('closing the builder asks before it discards picked items', async ({ page, account }) => {
  await createItems(account, BASIC_CLOSET);
  await openBuilder(page, account);
  await pickItem(page, 'Tops', 'Shirt');

  const dialogText = answerDialog(page, 'dismiss');
  await pressButton(page, 'Close');

  expect(await dialogText).toBe('Discard your changes?');
  await expect(getControl(page, 'button', 'Arrange Shirt')).toBeVisible();
});

test('deleting a duplicate leaves the original', async ({ page, account }) => {
  await openOutfit(page, account);
  await pressButton(page, 'Duplicate');
  await expect.poll(() => fetchOutfits(account)).toHaveLength(2);

  const dialogText = answerDialog(page, 'accept');
  await pressButton(page, 'Delete');

  expect(await dialogText).toContain('Delete “Weekend copy”?');
  await expect.poll(() => fetchOutfits(account)).toMatchObject([{ name: 'Weekend' }]);
});

test('wearing an outfit raises its count', async ({ page, account }) => {
  await openOutfit(page, account);

  await pressButton(page, 'Wear this');

  await expect(page.getByLabel('Times worn: 1')).toBeVisible();
});

test('an outfit is planned for tomorrow', async ({ page, account }) => {
  await page.clock.install({ time: new Date('2026-05-20T09:00:00Z') });
  const { outfitId } = await openOutfit(page, account);

  await pressButton(page, 'Plan');
  await pressButton(page, 'Tomorrow');

  await expect
    .poll(async () => (await getServerCloset(account)).planned_outfits)
    .toMatchObject([{ planned_on: '2026-05-21', outfit_id: outfitId }]);
});

test('an occasion chip filters the outfits', async ({ page, account }) => {
  const itemIds = await createItems(account, BASIC_CLOSET);
  await createOutfit(account, itemIds);
  const outfitId = await createOutfit(account, itemIds, 'Monday');
  await updateRecord(account, `/outfits/${outfitId}`, { occasion: 'Work' });
  await openApp(page, account, '/outfits');

  await getControl(page, 'radio', 'Work, 1').click();

  await expect(getControl(page, 'button', /3 items$/)).toHaveText([/^Monday/]);
});
