import type { Page } from '@playwright/test';

import {
  BASIC_CLOSET,
  createItems,
  createOutfit,
  createPlan,
  getServerCloset,
} from '../support/closetApi';
import { pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';

async function selectDay(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

test.describe('on 20 May', () => {
  test.beforeEach(({ page }) => page.clock.install({ time: new Date('2026-05-20T09:00:00Z') }));

  test('a past day is logged from picked items', async ({ page, account }) => {
    const [shirt, jeans] = await createItems(account, BASIC_CLOSET);
    await openApp(page, account, '/calendar');

    await selectDay(page, 'Tuesday 5 May');
    await pressButton(page, 'From closet');
    await page.getByRole('checkbox', { name: 'Shirt' }).click();
    await page.getByRole('checkbox', { name: 'Jeans' }).click();
    await pressButton(page, 'Log 2 items');

    await expect
      .poll(async () => (await getServerCloset(account)).wear_logs)
      .toMatchObject([{ worn_on: '2026-05-05', item_ids: [shirt, jeans], temp_c: null }]);
  });

  test('Undo restores a deleted wear of a saved outfit', async ({ page, account }) => {
    const outfitId = await createOutfit(account, await createItems(account, BASIC_CLOSET));
    await openApp(page, account, '/calendar');
    await selectDay(page, 'Tuesday 5 May');
    await pressButton(page, 'Saved outfit');
    await pressButton(page, /^Weekend/);

    await pressButton(page, 'Delete wear');
    await expect(page.getByRole('button', { name: 'Delete wear' })).toBeHidden();
    await pressButton(page, 'Undo');

    await expect(page.getByRole('radio', { name: 'Tuesday 5 May, 1 outfit worn' })).toBeVisible();
    await expect
      .poll(async () => (await getServerCloset(account)).wear_logs)
      .toMatchObject([{ worn_on: '2026-05-05', outfit_id: outfitId }]);
  });

  test('an unconfirmed past plan can be removed, restored and confirmed', async ({
    page,
    account,
  }) => {
    await createPlan(account, '2026-05-18', await createItems(account, BASIC_CLOSET));
    await openApp(page, account, '/calendar?date=2026-05-18');

    await pressButton(page, 'Remove plan');
    await pressButton(page, 'Undo');
    await pressButton(page, 'I wore this');

    await expect
      .poll(async () => (await getServerCloset(account)).wear_logs)
      .toMatchObject([{ worn_on: '2026-05-18' }]);
  });

  test('a plan leads Today with a weather note, and is a wear once confirmed', async ({
    page,
    account,
  }) => {
    await createPlan(account, '2026-05-20', await createItems(account, BASIC_CLOSET));
    await openApp(page, account);
    await expect(page.getByText('Planned for today')).toBeVisible();
    await expect(page.getByText(/It feels like 2°, so you’ll want a coat/)).toBeVisible();

    await pressButton(page, 'Wear this');
    await pressButton(page, 'Calendar');

    await expect(page.getByText('Worn at 3°')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Remove plan' })).toBeHidden();
  });
});

test('a suggestion for a forecast day becomes a plan, not a wear', async ({ page, account }) => {
  const itemIds = await createItems(account, BASIC_CLOSET);
  await openApp(page, account);

  await pressButton(page, /Plan an outfit$/);
  await pressButton(page, /^Plan Shirt, Jeans, Trainers/);

  await expect
    .poll(() => getServerCloset(account))
    .toMatchObject({ planned_outfits: [{ item_ids: itemIds }], wear_logs: [] });
});
