import { isEqual } from 'es-toolkit';
import { v4 as generateId } from 'uuid';

import type { Item, Outfit, PlannedOutfit, WearLog } from '../api/generated';
import type { ItemFields } from '../domain/itemFields';
import type { Clock } from './clock';
import { type ClosetStore, updateCloset } from './closetState';
import type { Operation } from './operations';
import { createEntries, discardEntry, retryEntry } from './outbox';

type OutfitFields = Omit<Outfit, 'id' | 'created_at' | 'updated_at'>;
type WearLogFields = Pick<WearLog, 'worn_on' | 'item_ids'> &
  Partial<Pick<WearLog, 'outfit_id' | 'temp_c'>>;
type PlannedOutfitFields = Pick<PlannedOutfit, 'planned_on' | 'item_ids'> &
  Partial<Pick<PlannedOutfit, 'outfit_id'>>;

type PhotoOptions = {
  /**
   * The uploaded photo's file, relative to the document directory. The outbox takes ownership: it
   * uploads the file again if the server has cleared `photo_path`, and deletes it afterwards.
   */
  localPhotoPath?: string;
};

/** Every edit shows in the replica when the call returns, and is stored and sent afterwards. */
export type ClosetActions = {
  /** Returns the item's ID. A repeated call with the same `options.id` creates one item. */
  createItem: (fields: ItemFields, options?: PhotoOptions & { id?: string }) => string;
  updateItem: (id: string, changes: Partial<ItemFields>, options?: PhotoOptions) => void;
  updateItems: (ids: readonly string[], changes: Partial<ItemFields>) => void;
  deleteItem: (id: string) => void;
  deleteItems: (ids: readonly string[]) => void;
  createOutfit: (fields: OutfitFields) => string;
  updateOutfit: (id: string, changes: Partial<OutfitFields>) => void;
  deleteOutfit: (id: string) => void;
  /** Returns the wear log's ID. */
  logWear: (fields: WearLogFields) => string;
  deleteWearLog: (id: string) => void;
  /** Replaces any other plan for the same date, and returns the new plan's ID. */
  createPlannedOutfit: (fields: PlannedOutfitFields) => string;
  deletePlannedOutfit: (id: string) => void;
  retryRejectedEntry: (sequence: number) => void;
  discardRejectedEntry: (sequence: number) => void;
  /** Resolves once every edit so far is in the device's storage; rejects if the write fails. */
  persistEdits: () => Promise<void>;
};

type Dependencies = {
  store: ClosetStore;
  clock: Clock;
  persistEdits: () => Promise<void>;
  onEdit: () => void;
};

export function createClosetActions(dependencies: Dependencies): ClosetActions {
  const { store, clock, persistEdits, onEdit } = dependencies;
  const getReplica = () => store.getState().replica;
  const getOutbox = () => store.getState().outbox;
  const getTimestamp = () => new Date(clock.getTime()).toISOString();

  /** An edit must win over the version that it edits, even if the device's clock is behind. */
  function getEditTimestamp(record: Item | Outfit): string {
    return new Date(Math.max(clock.getTime(), Date.parse(record.updated_at) + 1)).toISOString();
  }

  function enqueueOperations(operations: Operation[]): void {
    if (operations.length > 0) {
      const { outbox, lastSequence } = store.getState();
      updateCloset(store, { outbox: [...outbox, ...createEntries(operations, lastSequence + 1)] });
      onEdit();
    }
  }

  function buildItemUpdate(
    id: string,
    changes: Partial<ItemFields>,
    options?: PhotoOptions,
  ): Operation[] {
    const item = getReplica().items.byId.get(id);
    const changedFields = item && pickChangedFields(item, changes);
    if (!item || !changedFields) {
      return [];
    }
    const fields = pairPhotoFields(item, changes, changedFields);
    const body = { ...fields, updated_at: getEditTimestamp(item) };
    return [{ type: 'update_item', id, body, ...options }];
  }

  return {
    createItem(fields, { id = generateId(), localPhotoPath } = {}) {
      if (!getReplica().items.byId.has(id)) {
        const timestamp = getTimestamp();
        const body = { ...fields, created_at: timestamp, updated_at: timestamp };
        enqueueOperations([{ type: 'create_item', id, body, localPhotoPath }]);
      }
      return id;
    },
    updateItem: (id, changes, options) => enqueueOperations(buildItemUpdate(id, changes, options)),
    updateItems: (ids, changes) =>
      enqueueOperations(ids.flatMap((id) => buildItemUpdate(id, changes))),
    deleteItem: (id) => enqueueOperations([{ type: 'delete_item', id }]),
    deleteItems: (ids) => enqueueOperations(ids.map((id) => ({ type: 'delete_item', id }))),

    createOutfit(fields) {
      const id = generateId();
      const timestamp = getTimestamp();
      const body = { ...fields, created_at: timestamp, updated_at: timestamp };
      enqueueOperations([{ type: 'create_outfit', id, body }]);
      return id;
    },
    updateOutfit(id, changes) {
      const outfit = getReplica().outfits.byId.get(id);
      const changedFields = outfit && pickChangedFields(outfit, changes);
      if (outfit && changedFields) {
        const body = { ...changedFields, updated_at: getEditTimestamp(outfit) };
        enqueueOperations([{ type: 'update_outfit', id, body }]);
      }
    },
    deleteOutfit: (id) => enqueueOperations([{ type: 'delete_outfit', id }]),

    logWear({ worn_on, item_ids, outfit_id = null, temp_c = null }) {
      const id = generateId();
      const body = { worn_on, item_ids, outfit_id, temp_c, created_at: getTimestamp() };
      enqueueOperations([{ type: 'create_wear_log', id, body }]);
      return id;
    },
    deleteWearLog: (id) => enqueueOperations([{ type: 'delete_wear_log', id }]),

    createPlannedOutfit({ planned_on, item_ids, outfit_id = null }) {
      const id = generateId();
      const body = { planned_on, item_ids, outfit_id, created_at: getTimestamp() };
      enqueueOperations([{ type: 'create_planned_outfit', id, body }]);
      return id;
    },
    deletePlannedOutfit: (id) => enqueueOperations([{ type: 'delete_planned_outfit', id }]),

    retryRejectedEntry(sequence) {
      updateCloset(store, { outbox: retryEntry(getOutbox(), sequence) });
      onEdit();
    },
    discardRejectedEntry(sequence) {
      updateCloset(store, { outbox: discardEntry(getOutbox(), sequence) });
      onEdit();
    },
    persistEdits,
  };
}

/** An unchanged field must not be sent: it would overwrite another device's edit of that field. */
function pickChangedFields<T extends object>(record: T, changes: Partial<T>): Partial<T> | null {
  const fields = Object.entries(changes).filter(
    ([name, value]) => value !== undefined && !isEqual(value, record[name as keyof T]),
  );
  return fields.length > 0 ? (Object.fromEntries(fields) as Partial<T>) : null;
}

/** The server merges `photo_path` and `cutout_path` as one unit, so an update carries both. */
function pairPhotoFields(
  item: Item,
  changes: Partial<ItemFields>,
  changedFields: Partial<ItemFields>,
): Partial<ItemFields> {
  if (!('photo_path' in changedFields) && !('cutout_path' in changedFields)) {
    return changedFields;
  }
  return {
    ...changedFields,
    photo_path: changes.photo_path ?? item.photo_path,
    cutout_path: changes.cutout_path ?? null,
    use_cutout: changes.use_cutout ?? item.use_cutout,
  };
}
