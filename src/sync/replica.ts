import { isEqual } from 'es-toolkit';

import type { Item, Outfit, PlannedOutfit, WearLog } from '../api/generated';
import { applyOperations } from './applyOperations';
import type { Operation } from './operations';
import type { ClosetRecords } from './snapshot';

type ClosetRecord = { id: string; created_at: string };

type Collection<T> = {
  /** Newest first; the ID breaks ties, so that an edit never changes the order. */
  list: T[];
  byId: ReadonlyMap<string, T>;
};

/** What the screens show: the snapshot with the outbox applied on top. */
export type Replica = {
  items: Collection<Item>;
  outfits: Collection<Outfit>;
  wearLogs: Collection<WearLog>;
  plannedOutfits: Collection<PlannedOutfit>;
};

const EMPTY_COLLECTION: Collection<never> = { list: [], byId: new Map<string, never>() };

export const EMPTY_REPLICA: Replica = {
  items: EMPTY_COLLECTION,
  outfits: EMPTY_COLLECTION,
  wearLogs: EMPTY_COLLECTION,
  plannedOutfits: EMPTY_COLLECTION,
};

/** Records and collections equal to those of `previous` keep their identity, to limit renders. */
export function buildReplica(
  snapshot: ClosetRecords,
  operations: Operation[],
  previous: Replica,
): Replica {
  const records = applyOperations(snapshot, operations);
  return {
    items: buildCollection(records.items, previous.items),
    outfits: buildCollection(records.outfits, previous.outfits),
    wearLogs: buildCollection(records.wearLogs, previous.wearLogs),
    plannedOutfits: buildCollection(records.plannedOutfits, previous.plannedOutfits),
  };
}

function buildCollection<T extends ClosetRecord>(
  records: ReadonlyMap<string, T>,
  previous: Collection<T>,
): Collection<T> {
  const byId = new Map<string, T>();
  let hasChanged = records.size !== previous.byId.size;

  records.forEach((record, id) => {
    const previousRecord = previous.byId.get(id);
    if (previousRecord && isEqual(previousRecord, record)) {
      byId.set(id, previousRecord);
    } else {
      byId.set(id, record);
      hasChanged = true;
    }
  });

  return hasChanged ? { list: sortNewestFirst([...byId.values()]), byId } : previous;
}

function sortNewestFirst<T extends ClosetRecord>(records: T[]): T[] {
  // The app and the server format fractional seconds differently, so the strings do not compare.
  return records
    .map((record) => ({ record, createdAt: Date.parse(record.created_at) }))
    .sort((a, b) => b.createdAt - a.createdAt || (a.record.id < b.record.id ? -1 : 1))
    .map(({ record }) => record);
}
