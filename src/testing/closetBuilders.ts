import { omit } from 'es-toolkit';

import type { Item, Outfit, PlannedOutfit, SyncResponse, WearLog } from '../api/generated';
import type { ItemFields } from '../domain/itemFields';
import type { Operation } from '../sync/operations';
import { applyChanges, EMPTY_SNAPSHOT, type Snapshot } from '../sync/snapshot';
import { buildItem } from './builders';

const EDITED_AT = '2026-02-01T12:00:00.000Z';

export function buildSyncResponse(overrides: Partial<SyncResponse> = {}): SyncResponse {
  return {
    cursor: 'cursor-1',
    is_full_snapshot: false,
    items: [],
    outfits: [],
    wear_logs: [],
    planned_outfits: [],
    deletions: [],
    media_signature: 'signature-1',
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<SyncResponse> = {}): Snapshot {
  return applyChanges(EMPTY_SNAPSHOT, buildSyncResponse(overrides));
}

export function buildItemFields(overrides: Partial<Item> = {}): ItemFields {
  return omit(buildItem(overrides), [
    'id',
    'wear_count',
    'last_worn_on',
    'created_at',
    'updated_at',
  ]);
}

export function buildCreateItem({ id, wear_count, last_worn_on, ...body }: Item): Operation {
  return { type: 'create_item', id, body };
}

export function buildUpdateItem(id: string, changes: Partial<Item>): Operation {
  return { type: 'update_item', id, body: { updated_at: EDITED_AT, ...changes } };
}

export function buildCreateOutfit({ id, ...body }: Outfit): Operation {
  return { type: 'create_outfit', id, body };
}

export function buildUpdateOutfit(id: string, changes: Partial<Outfit>): Operation {
  return { type: 'update_outfit', id, body: { updated_at: EDITED_AT, ...changes } };
}

export function buildCreateWearLog({ id, ...body }: WearLog): Operation {
  return { type: 'create_wear_log', id, body };
}

export function buildCreatePlannedOutfit({ id, ...body }: PlannedOutfit): Operation {
  return { type: 'create_planned_outfit', id, body };
}
