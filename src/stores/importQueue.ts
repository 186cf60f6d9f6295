import { v4 as generateId } from 'uuid';

import {
  canRetryDraft,
  createDraft,
  isDraftPending,
  isDraftReady,
  type ItemDraft,
  toItemFields,
} from '../domain/itemDraft';
import type { ItemFormValues } from '../domain/itemForm';
import type { ClosetActions } from '../sync/closetActions';
import type { KeyValueStorage } from '../sync/closetStorage';
import { serializeTask } from '../sync/serializeTask';
import { createImportStore, findDraft, type ImportStore, updateDraft } from './importState';
import { getImportPhotoPath, readDrafts, writeDrafts } from './importStorage';
import { createImportWorker, type ImportWorkerDependencies } from './importWorker';

export type ImportQueueDependencies = ImportWorkerDependencies & {
  storage: KeyValueStorage;
  closet: Pick<ClosetActions, 'createItem' | 'persistEdits'> & { hasItem: (id: string) => boolean };
  onStorageError: (error: unknown) => void;
};

export type ImportQueue = {
  userId: string;
  store: ImportStore;
  /** Queues the photos at `sourceUris`, and returns the IDs of their drafts. */
  addPhotos: (sourceUris: readonly string[]) => string[];
  editDraft: (id: string, edits: Partial<ItemFormValues>) => void;
  setPrefersCutout: (id: string, prefersCutout: boolean) => void;
  retryDraft: (id: string) => void;
  removeDrafts: (ids: readonly string[]) => void;
  /** Moves the valid drafts among `ids` to the closet, and resolves to their IDs. */
  saveDrafts: (ids: readonly string[]) => Promise<string[]>;
  /** Reports the device's connectivity. A reconnection retries the drafts that failed. */
  setOnline: (isOnline: boolean) => void;
  /** Ends all requests. Nothing is written to storage once the promise resolves. */
  stop: () => Promise<void>;
};

/** Loads one user's drafts from the device. Uploads start with the first `setOnline(true)`. */
export async function startImportQueue(
  dependencies: ImportQueueDependencies,
): Promise<ImportQueue> {
  const { userId, storage, files, closet, onStorageError } = dependencies;
  const storedDrafts = await readDrafts(storage, userId);
  const store = createImportStore(
    storedDrafts
      // The app can be killed after it stores an item and before it removes the draft.
      .filter((draft) => !closet.hasItem(draft.id))
      .map((draft): ItemDraft => (isDraftPending(draft) ? { ...draft, stage: 'queued' } : draft)),
  );
  const worker = createImportWorker(dependencies, store);
  let wasOnline = false;

  const persistDrafts = serializeTask(() =>
    writeDrafts(storage, userId, store.getState().drafts).catch(onStorageError),
  );
  let lastWrite = persistDrafts();
  const unsubscribe = store.subscribe((state, previous) => {
    if (state.drafts !== previous.drafts) {
      lastWrite = persistDrafts();
    }
  });

  function dropDrafts(ids: readonly string[]): void {
    store.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => !ids.includes(id)) }));
    worker.scheduleWork();
  }

  function retryDraft(id: string): void {
    const draft = findDraft(store.getState(), id);
    if (draft && canRetryDraft(draft)) {
      updateDraft(store, id, { stage: 'queued', errorMessage: null, tagging: null });
      worker.scheduleWork();
    }
  }

  async function saveDrafts(ids: readonly string[]): Promise<string[]> {
    const savedIds: string[] = [];
    for (const id of ids) {
      const draft = findDraft(store.getState(), id);
      const fields = draft && toItemFields(draft);
      if (fields) {
        // The outbox now owns the photo file, and deletes it when the server has the item.
        closet.createItem(fields, { id, localPhotoPath: getImportPhotoPath(userId, id) });
        savedIds.push(id);
      }
    }
    await closet.persistEdits();
    dropDrafts(savedIds);
    return savedIds;
  }

  return {
    userId,
    store,
    retryDraft,
    saveDrafts,
    addPhotos(sourceUris) {
      const newDrafts = sourceUris.map((uri) => createDraft(generateId(), uri));
      store.setState(({ drafts }) => ({ drafts: [...newDrafts, ...drafts] }));
      worker.scheduleWork();
      return newDrafts.map((draft) => draft.id);
    },
    editDraft(id, edits) {
      updateDraft(store, id, { edits: { ...findDraft(store.getState(), id)?.edits, ...edits } });
    },
    setPrefersCutout: (id, prefersCutout) => updateDraft(store, id, { prefersCutout }),
    removeDrafts(ids) {
      dropDrafts(ids);
      void Promise.allSettled(ids.map((id) => files.deleteFile(getImportPhotoPath(userId, id))));
    },
    setOnline(isOnline) {
      worker.setOnline(isOnline);
      if (isOnline && !wasOnline) {
        const unfinishedDrafts = store.getState().drafts.filter((draft) => !isDraftReady(draft));
        unfinishedDrafts.forEach((draft) => retryDraft(draft.id));
      }
      wasOnline = isOnline;
    },
    async stop() {
      unsubscribe();
      worker.stop();
      await lastWrite;
    },
  };
}
