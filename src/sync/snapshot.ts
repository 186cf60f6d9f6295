import type { Item, Outfit, PlannedOutfit, SyncResponse, WearLog } from '../api/generated';

export type ClosetRecords = {
  items: ReadonlyMap<string, Item>;
  outfits: ReadonlyMap<string, Outfit>;
  wearLogs: ReadonlyMap<string, WearLog>;
  plannedOutfits: ReadonlyMap<string, PlannedOutfit>;
};

/** The server's state at `cursor`. Only a pull changes it. */
export type Snapshot = ClosetRecords & {
  cursor: string | null;
  mediaSignature: string | null;
};

export const EMPTY_SNAPSHOT: Snapshot = {
  items: new Map(),
  outfits: new Map(),
  wearLogs: new Map(),
  plannedOutfits: new Map(),
  cursor: null,
  mediaSignature: null,
};

export function applyChanges(snapshot: Snapshot, changes: SyncResponse): Snapshot {
  const base = changes.is_full_snapshot ? EMPTY_SNAPSHOT : snapshot;
  const deletedIds = changes.deletions.map((deletion) => deletion.id);

  return {
    items: mergeRecords(base.items, changes.items, deletedIds),
    outfits: mergeRecords(base.outfits, changes.outfits, deletedIds),
    wearLogs: mergeRecords(base.wearLogs, changes.wear_logs, deletedIds),
    plannedOutfits: mergeRecords(base.plannedOutfits, changes.planned_outfits, deletedIds),
    cursor: changes.cursor,
    mediaSignature: changes.media_signature,
  };
}

function mergeRecords<T extends { id: string }>(
  records: ReadonlyMap<string, T>,
  changedRecords: T[],
  deletedIds: string[],
): ReadonlyMap<string, T> {
  const merged = new Map(records);
  changedRecords.forEach((record) => merged.set(record.id, record));
  deletedIds.forEach((id) => merged.delete(id));
  return merged;
}
