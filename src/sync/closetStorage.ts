import { chunk } from 'es-toolkit';

import type { Item, Outfit, PlannedOutfit, WearLog } from '../api/generated';
import type { Outbox, OutboxEntry } from './outbox';
import { EMPTY_SNAPSHOT, type Snapshot } from './snapshot';

/** The part of AsyncStorage that the closet uses. */
export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
};

export type StoredCloset = { snapshot: Snapshot; outbox: Outbox };

export type ClosetStorage = {
  load: () => Promise<StoredCloset>;
  /** Writes what differs from the last load or save. Calls must not overlap. */
  save: (closet: StoredCloset) => Promise<void>;
};

type Metadata = Pick<Snapshot, 'cursor' | 'mediaSignature'> & { formatVersion: number };

const FORMAT_VERSION = 1;
/** AsyncStorage's `multiGet` takes time quadratic in its key count, to remove duplicates. */
const READ_BATCH_SIZE = 250;
const COLLECTION_NAMES = ['items', 'outfits', 'wearLogs', 'plannedOutfits'] as const;

export function createClosetStorage(storage: KeyValueStorage, userId: string): ClosetStorage {
  const prefix = getKeyPrefix(userId);
  const metadataKey = `${prefix}metadata`;
  const outboxTable = createTable<OutboxEntry>(storage, `${prefix}outbox/`);
  const recordTables = {
    items: createTable<Item>(storage, `${prefix}items/`),
    outfits: createTable<Outfit>(storage, `${prefix}outfits/`),
    wearLogs: createTable<WearLog>(storage, `${prefix}wearLogs/`),
    plannedOutfits: createTable<PlannedOutfit>(storage, `${prefix}plannedOutfits/`),
  };
  let savedSnapshot: Snapshot | null = null;

  async function load(): Promise<StoredCloset> {
    const keys = await storage.getAllKeys();
    const entries = await outboxTable.read(keys);
    const outbox = [...entries.values()].sort((a, b) => a.sequence - b.sequence);
    savedSnapshot = await loadSnapshot(keys);
    return { snapshot: savedSnapshot, outbox };
  }

  async function loadSnapshot(keys: readonly string[]): Promise<Snapshot> {
    const records = {
      items: await recordTables.items.read(keys),
      outfits: await recordTables.outfits.read(keys),
      wearLogs: await recordTables.wearLogs.read(keys),
      plannedOutfits: await recordTables.plannedOutfits.read(keys),
    };
    const [metadataPair] = await storage.multiGet([metadataKey]);
    const metadata = parseValue<Metadata>(metadataPair?.[1]);
    if (metadata?.formatVersion !== FORMAT_VERSION) {
      return EMPTY_SNAPSHOT;
    }
    // Without a cursor the next pull is a full snapshot, which restores an unreadable record.
    const isComplete = COLLECTION_NAMES.every(
      (name) => records[name].size === recordTables[name].getRowCount(),
    );
    const cursor = isComplete ? metadata.cursor : null;
    return { ...records, cursor, mediaSignature: metadata.mediaSignature };
  }

  /**
   * The order makes an interruption at any point safe: an edit is stored first and removed last,
   * after the snapshot that contains its result, and the cursor follows the records that it covers.
   */
  async function save({ snapshot, outbox }: StoredCloset): Promise<void> {
    const entries = new Map(outbox.map((entry) => [String(entry.sequence), entry]));
    await outboxTable.writeChangedRows(entries);
    if (snapshot !== savedSnapshot) {
      await saveSnapshot(snapshot);
      savedSnapshot = snapshot;
    }
    await outboxTable.removeOtherRows(entries);
  }

  async function saveSnapshot(snapshot: Snapshot): Promise<void> {
    for (const name of COLLECTION_NAMES) {
      await recordTables[name].writeChangedRows(snapshot[name]);
      await recordTables[name].removeOtherRows(snapshot[name]);
    }
    const { cursor, mediaSignature } = snapshot;
    const metadata: Metadata = { formatVersion: FORMAT_VERSION, cursor, mediaSignature };
    await storage.multiSet([[metadataKey, JSON.stringify(metadata)]]);
  }

  return { load, save };
}

export async function clearClosetStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  const prefix = getKeyPrefix(userId);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) {
    // The cursor goes first: if it outlived its records, no pull would deliver them again.
    await storage.multiRemove([`${prefix}metadata`]);
    await storage.multiRemove(keys);
  }
}

function getKeyPrefix(userId: string): string {
  return `closet/${userId}/`;
}

/** A set of JSON rows under one key prefix, which remembers what each row holds. */
function createTable<T extends object>(storage: KeyValueStorage, prefix: string) {
  // Null marks a row with unknown content: it is unreadable, or a write to it failed.
  const storedRows = new Map<string, object | null>();

  async function read(keys: readonly string[]): Promise<Map<string, T>> {
    const tableKeys = keys.filter((key) => key.startsWith(prefix));
    const pairs = [];
    for (const batch of chunk(tableKeys, READ_BATCH_SIZE)) {
      pairs.push(...(await storage.multiGet(batch)));
    }
    const rows = new Map<string, T>();
    for (const [key, value] of pairs) {
      const id = key.slice(prefix.length);
      const row = parseValue<T>(value);
      storedRows.set(id, row);
      if (row !== null) {
        rows.set(id, row);
      }
    }
    return rows;
  }

  async function writeChangedRows(rows: ReadonlyMap<string, object>): Promise<void> {
    const changedRows = [...rows].filter(([id, row]) => storedRows.get(id) !== row);
    if (changedRows.length > 0) {
      changedRows.forEach(([id]) => storedRows.set(id, null));
      await storage.multiSet(changedRows.map(([id, row]) => [prefix + id, JSON.stringify(row)]));
      changedRows.forEach(([id, row]) => storedRows.set(id, row));
    }
  }

  async function removeOtherRows(rows: ReadonlyMap<string, object>): Promise<void> {
    const removedIds = [...storedRows.keys()].filter((id) => !rows.has(id));
    if (removedIds.length > 0) {
      await storage.multiRemove(removedIds.map((id) => prefix + id));
      removedIds.forEach((id) => storedRows.delete(id));
    }
  }

  return { read, writeChangedRows, removeOtherRows, getRowCount: () => storedRows.size };
}

function parseValue<T>(value: string | null | undefined): T | null {
  try {
    return value ? (JSON.parse(value) as T) : null;
  } catch {
    return null;
  }
}
