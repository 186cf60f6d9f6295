import type { Page } from '@playwright/test';

import type { Fitting, FittingPage } from '../../src/api/generated';
import { type Account, callApi, uploadDrawing } from './api';
import { API_URL } from './environment';
import { expect, openApp } from './fixtures';

export async function addBodyPhoto(account: Account): Promise<void> {
  const body = { body_photo_path: await uploadDrawing(account, 'body', 'body') };
  account.profile = await callApi('PATCH', '/profile', { account, body });
}

export function createFitting(account: Account, itemIds: string[]): Promise<Fitting> {
  return callApi('POST', '/ai/fitting', { account, body: { item_ids: itemIds } });
}

export function getServerFittings(account: Account): Promise<FittingPage> {
  return callApi('GET', '/fittings', { account });
}

/** Opens the Try-On tab with `itemIds` chosen. */
export async function openFittingTab(
  page: Page,
  account: Account,
  itemIds: string[],
): Promise<void> {
  await openApp(page, account, `/try-on?itemIds=${itemIds.join(',')}`);
  await expect(page.getByRole('button', { name: /^Change clothes/ })).toBeVisible();
}

/** Makes the history answer as a server without FITTING_MODEL_URL does. */
export async function disableImageModel(page: Page): Promise<void> {
  await page.route(`${API_URL}/fittings`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), is_available: false } });
  });
}
