import { getErrorStatus } from '../api/errors';
import type { Clock } from './clock';
import type { ClosetApi } from './closetApi';
import { type ClosetStore, updateCloset } from './closetState';
import { findNextEntry, removeAcknowledgedEntries, requeueAcknowledgedEntries } from './outbox';
import { countServerError, pushOutbox } from './pushOutbox';
import { serializeTask } from './serializeTask';
import { applyChanges } from './snapshot';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** Every pull renews the media signature, so an open app pulls well before it expires. */
const IDLE_SYNC_INTERVAL_MS = 15 * 60_000;

type SyncResult = 'synced' | 'incomplete' | 'failed' | 'unauthorized';

export type SyncLoop = {
  /** Pushes and pulls once. Never rejects: the outcome is in the store. */
  sync: () => Promise<void>;
  /** Syncs after the current tick, so that edits made together share one run. */
  requestSync: () => void;
};

type Dependencies = {
  store: ClosetStore;
  api: ClosetApi;
  clock: Clock;
  signal: AbortSignal;
  onPull: () => void;
};

export function createSyncLoop({ store, api, clock, signal, onPull }: Dependencies): SyncLoop {
  let failureCount = 0;
  let cancelScheduledSync: (() => void) | undefined;
  signal.addEventListener('abort', () => cancelScheduledSync?.());

  const sync = serializeTask(async () => {
    cancelScheduledSync?.();
    if (signal.aborted) {
      return;
    }
    const result = await pushAndPull().catch((error: unknown): SyncResult =>
      getErrorStatus(error) === 401 ? 'unauthorized' : 'failed',
    );
    store.setState({ hasSyncFailed: result === 'failed' || result === 'unauthorized' });
    scheduleNextSync(result);
  });

  async function pushAndPull(): Promise<SyncResult> {
    const deferredEntry = await pushOutbox({ store, api });
    if (deferredEntry?.rejection.status === 401) {
      return 'unauthorized';
    }
    await pullChanges();
    // Counted only after a successful pull: during an outage a 500 says nothing about the entry.
    if (deferredEntry) {
      countServerError(store, deferredEntry);
    }
    return deferredEntry ? 'incomplete' : 'synced';
  }

  async function pullChanges(): Promise<void> {
    const { cursor } = store.getState().snapshot;
    const changes = await api.getChanges(cursor);
    const { snapshot, outbox } = store.getState();
    // A full snapshot in answer to a cursor means a restored backup, which may lack recent writes.
    const isRestored = changes.is_full_snapshot && cursor !== null;
    updateCloset(store, {
      snapshot: applyChanges(snapshot, changes),
      outbox: isRestored ? requeueAcknowledgedEntries(outbox) : removeAcknowledgedEntries(outbox),
    });
    onPull();
  }

  function scheduleNextSync(result: SyncResult): void {
    failureCount = result === 'synced' ? 0 : failureCount + 1;
    if (result === 'synced') {
      const hasWork = findNextEntry(store.getState().outbox) !== undefined;
      scheduleSync(hasWork ? 0 : IDLE_SYNC_INTERVAL_MS);
    } else if (result !== 'unauthorized') {
      scheduleSync(Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS));
    }
  }

  function scheduleSync(delayMs: number): void {
    cancelScheduledSync?.();
    if (!signal.aborted) {
      cancelScheduledSync = clock.schedule(() => void sync(), delayMs);
    }
  }

  return { sync, requestSync: () => scheduleSync(0) };
}
