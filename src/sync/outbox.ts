import type { ErrorCode } from '../api/generated';
import { getReferencedIds, isCreate, isDelete, isUpdate, type Operation } from './operations';
import { pruneDatedRecord, pruneOutfit } from './references';

/** The server's answer to an entry that it did not accept. A proxy's answer has no `code`. */
export type Rejection = { status: number; code?: ErrorCode };

export type OutboxEntry = {
  /** Position in the send order, and the entry's identifier. */
  sequence: number;
  operation: Operation;
  /** An acknowledged entry stays applied until a pull has delivered its result. */
  status: 'pending' | 'acknowledged' | 'rejected';
  serverErrorCount: number;
  rejection: Rejection | null;
};

export type Outbox = readonly OutboxEntry[];

const RESET_DELIVERY_STATE = { status: 'pending', serverErrorCount: 0, rejection: null } as const;

export function createEntries(operations: Operation[], firstSequence: number): OutboxEntry[] {
  return operations.map((operation, index) => ({
    sequence: firstSequence + index,
    operation,
    ...RESET_DELIVERY_STATE,
  }));
}

export function updateEntry(
  outbox: Outbox,
  sequence: number,
  changes: Partial<OutboxEntry>,
): Outbox {
  return outbox.map((entry) => (entry.sequence === sequence ? { ...entry, ...changes } : entry));
}

/**
 * Returns the oldest pending entry that can be sent. An entry that needs a record whose creation
 * was rejected waits for Retry or Discard, because the server could only reject it too.
 */
export function findNextEntry(outbox: Outbox): OutboxEntry | undefined {
  const uncreatedIds = new Set<string>();

  for (const entry of outbox) {
    const { operation, status } = entry;
    if (status === 'acknowledged') {
      continue;
    }
    const requiredIds = isDelete(operation) ? [] : [operation.id, ...getReferencedIds(operation)];
    if (status === 'pending' && !requiredIds.some((id) => uncreatedIds.has(id))) {
      return entry;
    }
    if (isCreate(operation)) {
      uncreatedIds.add(operation.id);
    }
  }
  return undefined;
}

/**
 * Marks an entry as accepted. Older entries of the same record that it overtook lose whatever it
 * supersedes, so that they cannot mask its result or revive a deleted record on Retry.
 */
export function acknowledgeEntry(outbox: Outbox, { sequence, operation }: OutboxEntry): Outbox {
  const overtakenEntries = outbox.filter(
    (entry) =>
      entry.sequence < sequence &&
      entry.status !== 'acknowledged' &&
      entry.operation.id === operation.id,
  );
  return overtakenEntries.reduce(
    (result, entry) => supersedeEntry(result, entry, operation),
    updateEntry(outbox, sequence, { status: 'acknowledged' }),
  );
}

function supersedeEntry(outbox: Outbox, entry: OutboxEntry, newerOperation: Operation): Outbox {
  if (isDelete(newerOperation)) {
    return discardEntry(outbox, entry.sequence);
  }
  if (isUpdate(newerOperation) && isUpdate(entry.operation)) {
    const operation = omitFields(entry.operation, Object.keys(newerOperation.body));
    return operation
      ? updateEntry(outbox, entry.sequence, { operation })
      : discardEntry(outbox, entry.sequence);
  }
  return outbox;
}

export function retryEntry(outbox: Outbox, sequence: number): Outbox {
  return updateEntry(outbox, sequence, RESET_DELIVERY_STATE);
}

/** Removes an entry. Without its creation a record also leaves the unsent entries that use it. */
export function discardEntry(outbox: Outbox, sequence: number): Outbox {
  const uncreatedIds = new Set<string>();

  return outbox.flatMap((entry) => {
    const isDiscarded = entry.sequence === sequence;
    if (!isDiscarded && entry.status === 'acknowledged') {
      return [entry];
    }
    const operation = isDiscarded ? null : removeReferences(entry.operation, uncreatedIds);
    if (operation === null && isCreate(entry.operation)) {
      uncreatedIds.add(entry.operation.id);
    }
    if (operation === null) {
      return [];
    }
    return [operation === entry.operation ? entry : { ...entry, operation }];
  });
}

function removeReferences(operation: Operation, ids: Set<string>): Operation | null {
  const exists = (id: string) => !ids.has(id);
  if (!exists(operation.id)) {
    return null;
  }
  if (getReferencedIds(operation).every(exists)) {
    return operation;
  }
  switch (operation.type) {
    case 'create_outfit':
      return replaceBody(operation, pruneOutfit(operation.body, exists));
    case 'update_outfit': {
      const body = { ...operation.body, item_ids: getReferencedIds(operation) };
      return (
        replaceBody(operation, pruneOutfit(body, exists)) ??
        omitFields(operation, ['item_ids', 'layout'])
      );
    }
    case 'create_wear_log':
    case 'create_planned_outfit':
      return replaceBody(operation, pruneDatedRecord(operation.body, exists));
    default:
      return operation;
  }
}

function replaceBody<T extends { body: object }>(operation: T, body: T['body'] | null): T | null {
  return body && { ...operation, body };
}

/** Returns an update without `fieldNames`, or null if it would change nothing. */
function omitFields<T extends { body: { updated_at: string } }>(
  operation: T,
  fieldNames: string[],
): T | null {
  const { updated_at, ...changes } = operation.body;
  const fields = Object.entries(changes).filter(([name]) => !fieldNames.includes(name));
  return fields.length > 0
    ? { ...operation, body: { ...Object.fromEntries(fields), updated_at } }
    : null;
}

/** Points the entries that use `oldPath` at a new upload. The cutout expired with the old one. */
export function replacePhotoPath(outbox: Outbox, oldPath: string, newPath: string): Outbox {
  const photo = { photo_path: newPath, cutout_path: null, use_cutout: false };

  return outbox.map((entry) => {
    const { operation } = entry;
    if (operation.type === 'create_item' && operation.body.photo_path === oldPath) {
      return { ...entry, operation: { ...operation, body: { ...operation.body, ...photo } } };
    }
    if (operation.type === 'update_item' && operation.body.photo_path === oldPath) {
      return { ...entry, operation: { ...operation, body: { ...operation.body, ...photo } } };
    }
    return entry;
  });
}

export function removeAcknowledgedEntries(outbox: Outbox): Outbox {
  return outbox.filter((entry) => entry.status !== 'acknowledged');
}

export function requeueAcknowledgedEntries(outbox: Outbox): Outbox {
  return outbox.map((entry) =>
    entry.status === 'acknowledged' ? { ...entry, ...RESET_DELIVERY_STATE } : entry,
  );
}

export function countUnsentEntries(outbox: Outbox): number {
  return outbox.filter((entry) => entry.status !== 'acknowledged').length;
}
