import { difference } from 'es-toolkit';

import type { FileService } from '../services/types';
import type { Clock } from './clock';
import { type ClosetActions, createClosetActions } from './closetActions';
import { type ClosetApiDependencies, createClosetApi } from './closetApi';
import { type ClosetStore, createClosetStore, updateCloset } from './closetState';
import { clearClosetStorage, createClosetStorage, type KeyValueStorage } from './closetStorage';
import { getThumbnailDirectory } from './itemImages';
import { getLocalPhotoPath } from './operations';
import type { Outbox } from './outbox';
import { serializeTask } from './serializeTask';
import { createSyncLoop } from './syncLoop';
import { createThumbnailCache, type ThumbnailCacheDependencies } from './thumbnailCache';

export type SyncEngineDependencies = ClosetApiDependencies &
  ThumbnailCacheDependencies & { storage: KeyValueStorage; clock: Clock };

export type SyncEngine = {
  userId: string;
  store: ClosetStore;
  actions: ClosetActions;
  /** Pushes and pulls once. Never rejects: the outcome is in the store. */
  sync: () => Promise<void>;
  /** Resolves when the downloads that follow a pull have ended. */
  updateThumbnails: () => Promise<void>;
  /** Reports the device's connectivity. A reconnection starts a sync. */
  setOnline: (isOnline: boolean) => void;
  /** Ends all requests and timers. Nothing is written to storage once the promise resolves. */
  stop: () => Promise<void>;
};

/** Loads one user's closet from the device, without any request, and schedules the first sync. */
export async function startSyncEngine(dependencies: SyncEngineDependencies): Promise<SyncEngine> {
  const { userId, storage, files, clock } = dependencies;
  const abortController = new AbortController();
  const { signal } = abortController;
  const store = createClosetStore();
  const closetStorage = createClosetStorage(storage, userId);
  const thumbnailCache = createThumbnailCache(dependencies, store, signal);

  const [storedCloset] = await Promise.all([closetStorage.load(), thumbnailCache.load()]);
  updateCloset(store, storedCloset);

  const saveCloset = serializeTask(async () => {
    try {
      await closetStorage.save(store.getState());
      store.setState({ hasStorageFailed: false });
    } catch (error) {
      store.setState({ hasStorageFailed: true });
      throw error;
    }
  });

  // A failed save shows as `hasStorageFailed`, and the next change saves whatever it left out.
  const unsubscribe = store.subscribe((state, previous) => {
    if (state.outbox !== previous.outbox || state.snapshot !== previous.snapshot) {
      const releasedPaths = difference(
        listLocalPhotoPaths(previous.outbox),
        listLocalPhotoPaths(state.outbox),
      );
      void Promise.allSettled([saveCloset(), deleteFiles(files, releasedPaths)]);
    }
  });

  const { sync, requestSync } = createSyncLoop({
    store,
    api: createClosetApi(dependencies, signal),
    clock,
    signal,
    onPull: () => void thumbnailCache.update(),
  });
  requestSync();

  async function persistEdits(): Promise<void> {
    if (signal.aborted) {
      throw new Error(`The sync engine of userId ${userId} has stopped`);
    }
    await saveCloset();
  }

  function setOnline(isOnline: boolean): void {
    const hasReconnected = isOnline && !store.getState().isOnline;
    store.setState({ isOnline });
    if (hasReconnected) {
      requestSync();
    }
  }

  let finalSave: Promise<unknown> | undefined;

  async function stop(): Promise<void> {
    abortController.abort();
    unsubscribe();
    finalSave ??= Promise.allSettled([saveCloset()]);
    await finalSave;
  }

  return {
    userId,
    store,
    actions: createClosetActions({ store, clock, persistEdits, onEdit: requestSync }),
    sync,
    updateThumbnails: thumbnailCache.update,
    setOnline,
    stop,
  };
}

/** Deletes one user's records, unsent edits and images. That user's engine must have stopped. */
export async function deleteStoredCloset({
  userId,
  storage,
  files,
}: Pick<SyncEngineDependencies, 'userId' | 'storage' | 'files'>): Promise<void> {
  const { outbox } = await createClosetStorage(storage, userId).load();
  await deleteFiles(files, listLocalPhotoPaths(outbox));
  await files.deleteDirectory(getThumbnailDirectory(userId));
  await clearClosetStorage(storage, userId);
}

function listLocalPhotoPaths(outbox: Outbox): string[] {
  return outbox.flatMap((entry) => getLocalPhotoPath(entry.operation) ?? []);
}

async function deleteFiles(files: FileService, paths: string[]): Promise<void> {
  await Promise.all(paths.map((path) => files.deleteFile(path)));
}
