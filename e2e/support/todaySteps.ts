import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { ItemCreate, SyncResponse, Weather } from '../../src/api/generated';
import { type Account, callApi, createItem } from './api';

/** The items of exactly one outfit. */
export const BASIC_CLOSET = {
  Shirt: { category: 'top' },
  Jeans: { category: 'bottom' },
  Trainers: { category: 'shoes' },
} as const;

export function setWeather(body: Partial<Weather> | { fail: true }): Promise<void> {
  return callApi('PUT', '/dev/weather', { body });
}

/** Creates items by name and returns their IDs in the same order. */
export function createItems(
  account: Account,
  fieldsByName: Record<string, Partial<ItemCreate> & { drawing?: string }>,
): Promise<string[]> {
  return Promise.all(
    Object.entries(fieldsByName).map(([name, fields]) => createItem(account, { name, ...fields })),
  );
}

export function createPlan(
  account: Account,
  planned_on: string,
  item_ids: string[],
): Promise<void> {
  const body = { planned_on, item_ids, outfit_id: null, created_at: new Date().toISOString() };
  return callApi('PUT', `/planned-outfits/${randomUUID()}`, { account, body });
}

export function getServerCloset(account: Account): Promise<SyncResponse> {
  return callApi('GET', '/sync', { account });
}

export function getOutfitPages(page: Page): Locator {
  return page.getByTestId('outfit-page');
}

/** Returns the sorted item names of each outfit on Today, including those off the screen. */
export function getOutfitItemNames(page: Page): Promise<string[][]> {
  return getOutfitPages(page).evaluateAll((pages) =>
    pages.map((outfit) =>
      [...outfit.querySelectorAll('[aria-label]:has(img)')]
        .map((button) => button.getAttribute('aria-label')!)
        .sort(),
    ),
  );
}
