import type { ClosetApi } from './closetApi';
import { type ClosetStore, updateCloset } from './closetState';
import { getLocalPhotoPath, getPhotoPath, isDelete } from './operations';
import {
  acknowledgeEntry,
  findNextEntry,
  type Outbox,
  type OutboxEntry,
  type Rejection,
  replacePhotoPath,
  updateEntry,
} from './outbox';

const MAX_SERVER_ERROR_COUNT = 5;

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** The entry at which a push stopped, and the server's answer to it. */
export type DeferredEntry = { sequence: number; rejection: Rejection };

type PushContext = { store: ClosetStore; api: ClosetApi };

/**
 * Sends the pending entries in order. Returns the entry that must be retried later, or null if
 * none is left to send. Throws if a request gets no response.
 */
export async function pushOutbox({ store, api }: PushContext): Promise<DeferredEntry | null> {
  for (;;) {
    const entry = findNextEntry(store.getState().outbox);
    if (!entry) {
      return null;
    }
    const { sequence, operation } = entry;
    const rejection = await sendEntry({ store, api }, entry);

    // A record that the server never had needs no deletion.
    if (rejection === null || (rejection.code === 'not_found' && isDelete(operation))) {
      changeOutbox(store, (outbox) => acknowledgeEntry(outbox, entry));
    } else if (rejection.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(rejection.status)) {
      return { sequence, rejection };
    } else {
      changeOutbox(store, (outbox) =>
        updateEntry(outbox, sequence, { status: 'rejected', rejection }),
      );
    }
  }
}

/** Counts a 500 against its entry, which is rejected at `MAX_SERVER_ERROR_COUNT`. */
export function countServerError(store: ClosetStore, { sequence, rejection }: DeferredEntry): void {
  const entry = findEntry(store, sequence);
  if (entry && rejection.status === 500) {
    const serverErrorCount = entry.serverErrorCount + 1;
    const changes: Partial<OutboxEntry> =
      serverErrorCount < MAX_SERVER_ERROR_COUNT
        ? { serverErrorCount }
        : { serverErrorCount, status: 'rejected', rejection };
    changeOutbox(store, (outbox) => updateEntry(outbox, sequence, changes));
  }
}

/** The server clears uploads that stay unused, which a long time offline can outlast. */
async function sendEntry(context: PushContext, entry: OutboxEntry): Promise<Rejection | null> {
  const { store, api } = context;
  const { operation, sequence } = entry;
  const rejection = await api.sendOperation(operation);

  const localPhotoPath = getLocalPhotoPath(operation);
  const expiredPath = getPhotoPath(operation);
  if (rejection?.code !== 'media_not_found' || !localPhotoPath || !expiredPath) {
    return rejection;
  }
  const upload = await api.uploadLocalPhoto(localPhotoPath);
  if ('rejection' in upload) {
    return upload.rejection;
  }
  changeOutbox(store, (outbox) => replacePhotoPath(outbox, expiredPath, upload.path));
  return api.sendOperation(findEntry(store, sequence)?.operation ?? operation);
}

function findEntry(store: ClosetStore, sequence: number): OutboxEntry | undefined {
  return store.getState().outbox.find((entry) => entry.sequence === sequence);
}

function changeOutbox(store: ClosetStore, change: (outbox: Outbox) => Outbox): void {
  updateCloset(store, { outbox: change(store.getState().outbox) });
}
