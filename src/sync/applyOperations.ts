import type {
  Item,
  ItemUpdate,
  Outfit,
  OutfitUpdate,
  PlannedOutfit,
  WearLog,
} from '../api/generated';
import type { Operation } from './operations';
import { pruneDatedRecord, pruneOutfit } from './references';
import type { ClosetRecords } from './snapshot';

type Draft = {
  items: Map<string, Item>;
  outfits: Map<string, Outfit>;
  wearLogs: Map<string, WearLog>;
  plannedOutfits: Map<string, PlannedOutfit>;
  /** Items whose wear logs differ from the snapshot's. */
  recountedItemIds: Set<string>;
};

/**
 * Predicts the server's records after `operations`. An operation whose result `records` already
 * contains changes nothing, because a response can be lost after the server has committed.
 */
export function applyOperations(records: ClosetRecords, operations: Operation[]): ClosetRecords {
  if (operations.length === 0) {
    return records;
  }
  const draft: Draft = {
    items: new Map(records.items),
    outfits: new Map(records.outfits),
    wearLogs: new Map(records.wearLogs),
    plannedOutfits: new Map(records.plannedOutfits),
    recountedItemIds: new Set(),
  };
  operations.forEach((operation) => applyOperation(draft, operation));
  cascadeDeletions(draft);
  recountWears(draft);
  return draft;
}

function applyOperation(draft: Draft, operation: Operation): void {
  const { id } = operation;
  switch (operation.type) {
    case 'create_item':
      insertRecord(draft.items, { ...operation.body, id, wear_count: 0, last_worn_on: null });
      return;
    case 'update_item':
      updateRecord(draft.items, id, (item) => {
        const updated = mergeUpdate(item, operation.body);
        return { ...updated, use_cutout: updated.use_cutout && updated.cutout_path !== null };
      });
      return;
    case 'delete_item':
      draft.items.delete(id);
      return;
    case 'create_outfit':
      insertRecord(draft.outfits, { ...operation.body, id });
      return;
    case 'update_outfit':
      updateRecord(draft.outfits, id, (outfit) => mergeUpdate(outfit, operation.body));
      return;
    case 'delete_outfit':
      draft.outfits.delete(id);
      return;
    case 'create_wear_log':
      insertWearLog(draft, { ...operation.body, id });
      return;
    case 'delete_wear_log':
      draft.wearLogs.get(id)?.item_ids.forEach((itemId) => draft.recountedItemIds.add(itemId));
      draft.wearLogs.delete(id);
      return;
    case 'create_planned_outfit':
      insertPlannedOutfit(draft, { ...operation.body, id });
      return;
    case 'delete_planned_outfit':
      draft.plannedOutfits.delete(id);
      return;
  }
}

function insertRecord<T extends { id: string }>(records: Map<string, T>, record: T): void {
  if (!records.has(record.id)) {
    records.set(record.id, record);
  }
}

function updateRecord<T>(records: Map<string, T>, id: string, update: (record: T) => T): void {
  const record = records.get(id);
  if (record) {
    records.set(id, update(record));
  }
}

function mergeUpdate<T extends Item | Outfit>(record: T, update: ItemUpdate | OutfitUpdate): T {
  const isLatest = Date.parse(update.updated_at) > Date.parse(record.updated_at);
  return { ...record, ...update, updated_at: isLatest ? update.updated_at : record.updated_at };
}

function insertWearLog(draft: Draft, wearLog: WearLog): void {
  if (draft.wearLogs.has(wearLog.id)) {
    return;
  }
  draft.wearLogs.set(wearLog.id, wearLog);
  for (const itemId of wearLog.item_ids) {
    draft.recountedItemIds.add(itemId);
    updateRecord(draft.items, itemId, (item) => ({ ...item, is_prioritized: false }));
  }
}

function insertPlannedOutfit(draft: Draft, plan: PlannedOutfit): void {
  if (draft.plannedOutfits.has(plan.id)) {
    return;
  }
  pruneRecords(draft.plannedOutfits, (other) =>
    other.planned_on === plan.planned_on ? null : other,
  );
  draft.plannedOutfits.set(plan.id, plan);
}

function cascadeDeletions(draft: Draft): void {
  const exists = (id: string) => draft.items.has(id) || draft.outfits.has(id);
  pruneRecords(draft.outfits, (outfit) => pruneOutfit(outfit, exists));
  pruneRecords(draft.wearLogs, (wearLog) => pruneDatedRecord(wearLog, exists));
  pruneRecords(draft.plannedOutfits, (plan) => pruneDatedRecord(plan, exists));
}

function pruneRecords<T>(records: Map<string, T>, prune: (record: T) => T | null): void {
  records.forEach((record, id) => {
    const pruned = prune(record);
    if (pruned === null) {
      records.delete(id);
    } else {
      records.set(id, pruned);
    }
  });
}

function recountWears({ items, wearLogs, recountedItemIds }: Draft): void {
  for (const itemId of recountedItemIds) {
    updateRecord(items, itemId, (item) => ({ ...item, wear_count: 0, last_worn_on: null }));
  }
  for (const { item_ids, worn_on } of wearLogs.values()) {
    for (const itemId of item_ids.filter((id) => recountedItemIds.has(id))) {
      updateRecord(items, itemId, (item) => ({
        ...item,
        wear_count: item.wear_count + 1,
        last_worn_on:
          item.last_worn_on !== null && item.last_worn_on > worn_on ? item.last_worn_on : worn_on,
      }));
    }
  }
}
