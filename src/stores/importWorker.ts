import { getErrorMessage } from '../api/errorMessages';
import type { ItemDraft } from '../domain/itemDraft';
import { processItemPhoto } from '../queries/vision';
import type { FileService, PhotoService } from '../services/types';
import { findDraft, type ImportStore, updateDraft } from './importState';
import { getImportPhotoPath } from './importStorage';

const MAX_CONCURRENT_UPLOADS = 3;
const UNREADABLE_PHOTO_MESSAGE = 'We couldn’t open this photo.';

export type ImportWorkerDependencies = {
  userId: string;
  files: FileService;
  photos: Pick<PhotoService, 'compressPhoto'>;
};

export type ImportWorker = {
  /** Starts whatever work is due. Call it after drafts are added, removed or queued again. */
  scheduleWork: () => void;
  /** Going offline cancels the running uploads and returns them to the queue. */
  setOnline: (isOnline: boolean) => void;
  stop: () => void;
};

/** Takes queued drafts through compression, upload, cutout and tagging. */
export function createImportWorker(
  { userId, files, photos }: ImportWorkerDependencies,
  store: ImportStore,
): ImportWorker {
  const uploadsByDraftId = new Map<string, AbortController>();
  let isCompressing = false;
  let isOnline = false;
  let isStopped = false;

  const isDraftActive = (id: string): boolean =>
    !isStopped && findDraft(store.getState(), id) !== undefined;

  function scheduleWork(): void {
    for (const [id, controller] of uploadsByDraftId) {
      if (!isOnline || !isDraftActive(id)) {
        controller.abort();
        uploadsByDraftId.delete(id);
        updateDraft(store, id, { stage: 'queued' });
      }
    }
    if (isStopped) {
      return;
    }
    for (const { id, stage, sourceUri } of store.getState().drafts) {
      if (stage !== 'queued') {
        continue;
      }
      // A decoded camera photo takes up to several hundred megabytes, so only one is open at once.
      if (sourceUri !== null && !isCompressing) {
        void compressDraft(id, sourceUri);
      } else if (sourceUri === null && isOnline && uploadsByDraftId.size < MAX_CONCURRENT_UPLOADS) {
        void uploadDraft(id);
      }
    }
  }

  async function compressDraft(id: string, sourceUri: string): Promise<void> {
    isCompressing = true;
    const path = getImportPhotoPath(userId, id);
    try {
      await files.copyFile(await photos.compressPhoto(sourceUri), path);
      if (isDraftActive(id)) {
        updateDraft(store, id, { sourceUri: null });
      } else {
        await files.deleteFile(path);
      }
    } catch {
      updateDraft(store, id, { stage: 'failed', errorMessage: UNREADABLE_PHOTO_MESSAGE });
    }
    isCompressing = false;
    scheduleWork();
  }

  async function uploadDraft(id: string): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    uploadsByDraftId.set(id, controller);

    function applyChanges(changes: Partial<ItemDraft>): void {
      if (!signal.aborted) {
        updateDraft(store, id, changes);
      }
    }

    function setUploadProgress(fraction: number): void {
      store.setState((state) => ({ uploadProgress: { ...state.uploadProgress, [id]: fraction } }));
    }

    setUploadProgress(0);
    applyChanges({ stage: 'uploading' });
    try {
      await processItemPhoto({
        files,
        localPhotoPath: getImportPhotoPath(userId, id),
        signal,
        onUploadProgress: setUploadProgress,
        onPhotoChange: (photo) => applyChanges({ stage: 'tagging', photo }),
        onTagged: (tagging) => applyChanges({ tagging }),
      });
      applyChanges({ stage: 'complete' });
    } catch (error) {
      applyChanges({ stage: 'failed', errorMessage: `Upload failed. ${getErrorMessage(error)}` });
    }
    if (!signal.aborted) {
      uploadsByDraftId.delete(id);
      scheduleWork();
    }
  }

  return {
    scheduleWork,
    setOnline(value) {
      isOnline = value;
      scheduleWork();
    },
    stop() {
      isStopped = true;
      scheduleWork();
    },
  };
}
