import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { v4 as generateId } from 'uuid';

import { getMediaUrl } from '../api/client';
import type { Item } from '../api/generated';
import { useServices } from '../services/ServicesContext';
import { useSyncEngine } from '../stores/closetContext';
import { getImportPhotoPath } from '../stores/importStorage';
import { getSignedUrl } from '../sync/itemImages';
import { processItemPhoto } from './vision';

export type PhotoChange = { type: 'rotate' } | { type: 'replace'; sourceUri: string };

/** Gives `item` a new photo and cutout. Their paths are new, so no cache shows the old ones. */
export function useChangeItemPhoto(item: Item): UseMutationResult<void, Error, PhotoChange> {
  const { files, photos } = useServices();
  const { userId, actions, store, sync } = useSyncEngine();

  async function rotateCurrentPhoto(localPhotoPath: string): Promise<string> {
    // A sync renews the signature, which expires when the app stays open for a day.
    await sync();
    const signature = store.getState().snapshot.mediaSignature ?? '';
    const url = getMediaUrl(getSignedUrl(item.photo_path, signature, 'full'));
    await files.downloadFile(url, localPhotoPath);
    return photos.rotatePhoto(files.getUri(localPhotoPath));
  }

  async function changePhoto(change: PhotoChange): Promise<void> {
    const localPhotoPath = getImportPhotoPath(userId, generateId());
    try {
      const uri = await (change.type === 'rotate'
        ? rotateCurrentPhoto(localPhotoPath)
        : photos.compressPhoto(change.sourceUri));
      await files.copyFile(uri, localPhotoPath);
      const photo = await processItemPhoto({ files, localPhotoPath });
      // A rotation keeps the user's choice between cutout and original.
      const use_cutout =
        change.type === 'rotate' ? item.use_cutout && photo.cutout_path !== null : photo.use_cutout;
      actions.updateItem(item.id, { ...photo, use_cutout }, { localPhotoPath });
    } catch (error) {
      await files.deleteFile(localPhotoPath);
      throw error;
    }
  }

  return useMutation({ mutationFn: changePhoto });
}
