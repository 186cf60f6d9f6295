import { randomUUID } from 'node:crypto';

import type { Item, ItemCreate, SyncResponse } from '../../src/api/generated';
import { buildItemFields } from '../../src/testing/closetBuilders';
import { type Account, callApi, uploadDrawing } from './api';

/** The items of exactly one outfit. */
export const BASIC_CLOSET = {
  Shirt: { category: 'top' },
  Jeans: { category: 'bottom' },
  Trainers: { category: 'shoes' },
} as const;

/** Creates an item on the server and returns its ID. `drawing` selects its photo. */
export async function createItem(
  account: Account,
  { drawing, ...fields }: Partial<ItemCreate> & { drawing?: string } = {},
): Promise<string> {
  const id = randomUUID();
  const timestamp = new Date().toISOString();
  const photo_path = fields.photo_path ?? (await uploadDrawing(account, 'item', drawing));
  const body: ItemCreate = {
    ...buildItemFields({ photo_path, name: 'Blue shirt', warmth: 4 }),
    created_at: timestamp,
    updated_at: timestamp,
    ...fields,
  };
  await callApi('PUT', `/items/${id}`, { account, body });
  return id;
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

/** Creates an outfit of `itemIds` on the server and returns its ID. */
export async function createOutfit(
  account: Account,
  itemIds: string[],
  name = 'Weekend',
): Promise<string> {
  const id = randomUUID();
  const timestamp = new Date().toISOString();
  const body = {
    name,
    item_ids: itemIds,
    occasion: null,
    source: 'manual',
    layout: null,
    created_at: timestamp,
    updated_at: timestamp,
  };
  await callApi('PUT', `/outfits/${id}`, { account, body });
  return id;
}

export function createPlan(
  account: Account,
  planned_on: string,
  item_ids: string[],
): Promise<void> {
  const body = { planned_on, item_ids, outfit_id: null, created_at: new Date().toISOString() };
  return callApi('PUT', `/planned-outfits/${randomUUID()}`, { account, body });
}

/** Edits the item or outfit at `path`, as another device would. */
export async function updateRecord(account: Account, path: string, changes: object): Promise<void> {
  const body = { ...changes, updated_at: new Date().toISOString() };
  await callApi('PATCH', path, { account, body });
}

export function getServerCloset(account: Account): Promise<SyncResponse> {
  return callApi('GET', '/sync', { account });
}

export async function fetchItems(account: Account): Promise<Item[]> {
  return (await getServerCloset(account)).items;
}
