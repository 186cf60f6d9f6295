import type { Page } from '@playwright/test';

import { type Account, createAccount } from '../support/api';
import { BASIC_CLOSET, createItems, getServerCloset, updateRecord } from '../support/closetApi';
import { fillField, openTab, pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';
import { setWeather } from '../support/serverSwitches';
import { getOutfitItemNames, getOutfitPages } from '../support/todaySteps';

const VARIED_CLOSET = {
  ...BASIC_CLOSET,
  Jumper: { category: 'top' },
  Hoodie: { category: 'top' },
  Cardigan: { category: 'top' },
  Chinos: { category: 'bottom' },
  Skirt: { category: 'bottom' },
} as const;

async function openWithThreeOutfits(page: Page, account: Account): Promise<string[][]> {
  await openApp(page, account);
  await expect.poll(async () => (await getOutfitItemNames(page))[2]?.length).toBeGreaterThan(0);
  return getOutfitItemNames(page);
}

test('acceptance check 1: an empty closet shows the message and Add, and no outfits', async ({
  page,
  account,
}) => {
  await openApp(page, account);

  await expect(page.getByText('Add at least one top and one bottom to get outfits')).toBeVisible();
  await expect(getOutfitPages(page)).toHaveCount(0);
  await pressButton(page, 'Add');
  await expect(page.getByRole('button', { name: 'Camera' })).toBeVisible();
});

test('acceptance check 4: every outfit has the coat at a feels-like of 2 °C', async ({
  page,
  account,
}) => {
  await setWeather({ feels_c: 2, precip_prob: 0, code: 0 });
  await createItems(account, { ...VARIED_CLOSET, Coat: { category: 'outerwear', warmth: 5 } });

  const outfits = await openWithThreeOutfits(page, account);

  expect(outfits.map((names) => names.includes('Coat'))).toEqual([true, true, true]);
  await expect(page.getByText('Warm enough for 2°')).toBeVisible();
});

test('acceptance check 5: every outfit has the waterproof shoes at 70% rain', async ({
  page,
  account,
}) => {
  await setWeather({ feels_c: 15, precip_prob: 70 });
  await createItems(account, {
    ...VARIED_CLOSET,
    Wellies: { category: 'shoes', waterproof: true },
  });

  const outfits = await openWithThreeOutfits(page, account);

  expect(outfits.map((names) => names.includes('Wellies'))).toEqual([true, true, true]);
});

test('acceptance check 6: a wear raises each count by 1, also after a restart', async ({
  page,
  account,
}) => {
  await createItems(account, BASIC_CLOSET);
  await page.clock.install({ time: new Date('2026-05-20T09:00:00Z') });
  await openApp(page, account);

  await pressButton(page, 'Wear this');

  await expect
    .poll(async () =>
      (await getServerCloset(account)).items.map((item) => [item.wear_count, item.last_worn_on]),
    )
    .toEqual([
      [1, '2026-05-20'],
      [1, '2026-05-20'],
      [1, '2026-05-20'],
    ]);
  await page.reload();
  await expect(page.getByText('You’re wearing')).toBeVisible();
  await openTab(page, 'Closet');
  await pressButton(page, 'Stats');
  await expect(page.getByLabel('100% of your closet worn, 3 of 3 items')).toBeVisible();
});

test('acceptance check 11: without a location, choosing a city loads the weather', async ({
  page,
}) => {
  const account = await createAccount({ has_city: false });
  await createItems(account, BASIC_CLOSET);
  await openApp(page, account);
  await expect(page.getByRole('heading', { name: 'Set your city' })).toBeVisible();
  await expect(getOutfitPages(page)).toHaveCount(0);

  await pressButton(page, 'Choose a city');
  await fillField(page, 'Search cities', 'oslo');
  await pressButton(page, /^Oslo, .*Norway/);

  await expect(page.getByText('Light rain, feels like 2°')).toBeVisible();
  await expect(page.getByText(/· Oslo$/)).toBeVisible();
  await expect(getOutfitPages(page)).toHaveCount(1);
});

test('the outfit in view is worn, and stays one tap from the other suggestions', async ({
  page,
  account,
}) => {
  await createItems(account, VARIED_CLOSET);
  const [, secondOutfit] = await openWithThreeOutfits(page, account);

  await pressButton(page, 'Show outfit 2 of 3');
  await expect(page.getByRole('button', { name: 'Show outfit 1 of 3' })).toBeVisible();
  await pressButton(page, 'Wear this');
  await pressButton(page, 'See other outfits');
  await expect(getOutfitPages(page)).toHaveCount(3);
  await pressButton(page, 'Wearing');

  await expect.poll(() => getOutfitItemNames(page)).toEqual([secondOutfit]);
});

test('Another keeps a locked piece, and its outfits survive a restart', async ({
  page,
  account,
}) => {
  await createItems(account, VARIED_CLOSET);
  const [firstOutfit] = await openWithThreeOutfits(page, account);
  const bottom = firstOutfit!.find((name) => ['Jeans', 'Chinos', 'Skirt'].includes(name))!;

  await pressButton(page, bottom);
  await page.getByRole('switch', { name: 'Lock this piece' }).click();
  await pressButton(page, 'Close');
  await pressButton(page, 'Another');

  await expect(page.getByLabel(`${bottom}, locked`)).toHaveCount(3);
  const outfits = await getOutfitItemNames(page);
  await page.reload();
  await expect.poll(() => getOutfitItemNames(page)).toEqual(outfits);
});

test('a suggestion is saved with its swapped piece and its extra layer', async ({
  page,
  account,
}) => {
  await setWeather({ feels_c: 15, precip_prob: 80 });
  const [, jeans, trainers, vest, raincoat] = await createItems(account, {
    ...BASIC_CLOSET,
    Vest: { category: 'top', warmth: 1 },
    Raincoat: { category: 'outerwear', warmth: 3, waterproof: true },
  });
  await openApp(page, account);

  await pressButton(page, 'Shirt');
  await page.getByRole('dialog').getByRole('button', { name: 'Vest' }).click();
  await pressButton(page, /^Take along Raincoat/);
  await pressButton(page, 'Save outfit');

  await expect
    .poll(async () => (await getServerCloset(account)).outfits)
    .toMatchObject([
      {
        name: 'Vest and Jeans',
        source: 'recommended',
        item_ids: [vest, jeans, trainers, raincoat],
      },
    ]);
});

test('Style this builds every outfit around the item', async ({ page, account }) => {
  const [shirt] = await createItems(account, VARIED_CLOSET);
  await openApp(page, account, `/items/${shirt}`);

  await pressButton(page, 'Style this');

  await expect(page.getByLabel('Shirt, locked')).toHaveCount(3);
});

test('an item archived on another device leaves the suggestions', async ({ page, account }) => {
  const [shirt] = await createItems(account, { ...BASIC_CLOSET, Jumper: { category: 'top' } });
  await openApp(page, account);
  await expect(getOutfitPages(page)).toHaveCount(2);

  await updateRecord(account, `/items/${shirt}`, { status: 'archived' });
  await page.reload();

  await expect.poll(() => getOutfitItemNames(page)).toEqual([['Jeans', 'Jumper', 'Trainers']]);
});

test('a press on the morning reminder opens Today', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await page.getByRole('switch', { name: 'Morning reminder' }).click();
  await expect(page.getByLabel('Reminder time')).toHaveValue('07:30');

  await page.evaluate(() => window.dispatchEvent(new Event('reminderpress')));

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
