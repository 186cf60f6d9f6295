import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredCloset } from './closetStorage';
import { buildReplica, EMPTY_REPLICA, type Replica } from './replica';
import { EMPTY_SNAPSHOT } from './snapshot';

export type ClosetState = StoredCloset & {
  replica: Replica;
  /** A sequence is never reused: the row of a removed entry may still be in storage. */
  lastSequence: number;
  isOnline: boolean;
  /** Whether the latest sync ended with an error. */
  hasSyncFailed: boolean;
  /** Whether the latest write to the device's storage failed. */
  hasStorageFailed: boolean;
  /** Names of the downloaded thumbnail files. */
  thumbnailFileNames: ReadonlySet<string>;
};

export type ClosetStore = StoreApi<ClosetState>;

export function createClosetStore(): ClosetStore {
  return createStore<ClosetState>(() => ({
    snapshot: EMPTY_SNAPSHOT,
    outbox: [],
    replica: EMPTY_REPLICA,
    lastSequence: 0,
    isOnline: true,
    hasSyncFailed: false,
    hasStorageFailed: false,
    thumbnailFileNames: new Set(),
  }));
}

/** Replaces the snapshot, the outbox or both, and the replica that derives from them. */
export function updateCloset(store: ClosetStore, changes: Partial<StoredCloset>): void {
  store.setState((state) => {
    const { snapshot = state.snapshot, outbox = state.outbox } = changes;
    // Sending an entry changes only its status, which the replica does not depend on.
    const isReplicaCurrent =
      snapshot === state.snapshot &&
      outbox.length === state.outbox.length &&
      outbox.every((entry, index) => entry.operation === state.outbox[index]?.operation);
    if (isReplicaCurrent) {
      return { outbox };
    }
    const operations = outbox.map((entry) => entry.operation);
    return {
      snapshot,
      outbox,
      replica: buildReplica(snapshot, operations, state.replica),
      lastSequence: Math.max(state.lastSequence, outbox[outbox.length - 1]?.sequence ?? 0),
    };
  });
}
