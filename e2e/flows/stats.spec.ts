import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { callApi } from '../support/api';
import { createItem, fetchItems } from '../support/closetApi';
import { getControl, pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';

function getTimestamp(daysAgo: number): string {
  return dayjs().subtract(daysAgo, 'day').toISOString();
}

test('acceptance check 7: an item added 40 days ago and never worn is unworn', async ({
  page,
  account,
}) => {
  await createItem(account, { name: 'Old shirt', created_at: getTimestamp(40) });
  await createItem(account, { name: 'New shirt', created_at: getTimestamp(20) });
  await openApp(page, account, '/stats');

  await pressButton(page, 'Review');

  const unwornRow = getControl(page, 'button', /Never worn/);
  await expect(unwornRow).toHaveAccessibleName('Old shirt, Never worn, added 5 weeks ago');
  await expect(unwornRow).toBeInViewport();
});

test('Undo returns an archived item to the unworn list', async ({ page, account }) => {
  await createItem(account, { name: 'Old shirt', created_at: getTimestamp(40) });
  await createItem(account);
  await openApp(page, account, '/stats');
  await pressButton(page, 'Archive: Old shirt');
  await expect(page.getByText('Nothing is going unworn.')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getControl(page, 'button', /^Old shirt/)).toBeVisible();
});

test('Wear soon prioritises an unworn item', async ({ page, account }) => {
  await createItem(account, { name: 'Old shirt', created_at: getTimestamp(40) });
  await openApp(page, account, '/stats');

  await pressButton(page, 'Wear soon: Old shirt');

  await expect.poll(() => fetchItems(account)).toMatchObject([{ is_prioritized: true }]);
});

test('a wear 60 days ago counts for 90 days and not for 30', async ({ page, account }) => {
  const item_ids = [await createItem(account)];
  const created_at = getTimestamp(60);
  const body = {
    worn_on: created_at.slice(0, 10),
    item_ids,
    outfit_id: null,
    temp_c: null,
    created_at,
  };
  await callApi('PUT', `/wear-logs/${randomUUID()}`, { account, body });
  await openApp(page, account, '/stats');
  await expect(page.getByLabel('Wears: 0')).toBeVisible();

  await getControl(page, 'radio', '90 days').click();

  await expect(page.getByLabel('Wears: 1')).toBeVisible();
});
