import { useMemo } from 'react';

import { getMediaSource } from '../api/client';
import type { ItemPhoto } from '../domain/itemFields';
import { useServices } from '../services/ServicesContext';
import type { ClosetState } from '../sync/closetState';
import {
  getDisplayedPath,
  getSignedUrl,
  getThumbnailDirectory,
  getThumbnailFileName,
  type ImageSize,
} from '../sync/itemImages';
import { getLocalPhotoPath, getPhotoPath } from '../sync/operations';
import { useClosetState, useSyncEngine } from './closetContext';

export type ItemImageSource = { uri: string; cacheKey?: string };

/**
 * Returns the expo-image source of an item's cutout or photo, or undefined before the first sync.
 * A full-size image may be unavailable offline, so pass the thumbnail as its `placeholder`.
 */
export function useItemImageSource(item: ItemPhoto, size: ImageSize): ItemImageSource | undefined {
  const { files } = useServices();
  const { userId } = useSyncEngine();

  const mediaPath = getDisplayedPath(item);
  const filePath = useClosetState((state) =>
    size === 'thumbnail' ? findLocalImagePath(state, userId, item) : undefined,
  );
  const signature = useClosetState((state) => (filePath ? null : state.snapshot.mediaSignature));

  // Not in a selector, which runs on every store change: `getUri` calls native code.
  return useMemo(() => {
    if (filePath) {
      return { uri: files.getUri(filePath) };
    }
    return signature === null
      ? undefined
      : getMediaSource(getSignedUrl(mediaPath, signature, size));
  }, [files, filePath, mediaPath, signature, size]);
}

function findLocalImagePath(
  { thumbnailFileNames, isOnline, outbox }: ClosetState,
  userId: string,
  item: ItemPhoto,
): string | undefined {
  const fileName = getThumbnailFileName(getDisplayedPath(item));
  if (thumbnailFileNames.has(fileName)) {
    return `${getThumbnailDirectory(userId)}/${fileName}`;
  }
  if (isOnline) {
    return undefined;
  }
  // An import that was saved offline has no thumbnail yet, but the outbox holds its photo.
  const entry = outbox.find(({ operation }) => getPhotoPath(operation) === item.photo_path);
  return entry && getLocalPhotoPath(entry.operation);
}
