import { useImportQueue } from '../stores/importHooks';
import { showToast } from '../stores/toastStore';
import { useIsOnline } from './useIsOnline';
import { type PhotoSource, usePhotoPicker } from './usePhotoPicker';

export const MAX_IMPORT_PHOTOS = 100;

/** Resolves to the IDs of the new drafts; to none on cancel, or when offline. */
type PhotoQueuer = (source: PhotoSource, maxCameraShots?: number) => Promise<string[]>;

/** Returns a function that picks photos into the import queue. The camera reopens after a shot. */
export function useQueuePhotos(): PhotoQueuer {
  const { addPhotos } = useImportQueue();
  const pickPhotos = usePhotoPicker();
  const isOnline = useIsOnline();

  async function takePhotos(maxShots: number): Promise<string[]> {
    const draftIds: string[] = [];
    while (draftIds.length < maxShots) {
      const uris = await pickPhotos('camera');
      if (uris.length === 0) {
        break;
      }
      // Queued at once, because the system can kill the app while the camera is open.
      draftIds.push(...addPhotos(uris));
    }
    return draftIds;
  }

  return async function queuePhotos(source, maxCameraShots = MAX_IMPORT_PHOTOS) {
    if (!isOnline) {
      showToast('Adding items needs a connection. Try again when you’re online.');
      return [];
    }
    return source === 'camera'
      ? takePhotos(maxCameraShots)
      : addPhotos(await pickPhotos('library', MAX_IMPORT_PHOTOS));
  };
}
