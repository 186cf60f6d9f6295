import { chunk } from 'es-toolkit';

import type { Item } from '../api/generated';
import type { FileService } from '../services/types';
import type { ClosetStore } from './closetState';
import {
  getDisplayedPath,
  getSignedUrl,
  getThumbnailDirectory,
  getThumbnailFileName,
} from './itemImages';
import { serializeTask } from './serializeTask';

const MAX_CONCURRENT_DOWNLOADS = 4;

export type ThumbnailCacheDependencies = {
  userId: string;
  files: FileService;
  /** Makes a URL that is relative to the API's base URL absolute. */
  getMediaUrl: (relativeUrl: string) => string;
};

export type ThumbnailCache = {
  load: () => Promise<void>;
  /** Downloads missing thumbnails and deletes unused ones. A failed download is left for later. */
  update: () => Promise<void>;
};

/** Keeps thumbnails in the document directory, because the system can evict an image cache. */
export function createThumbnailCache(
  { userId, files, getMediaUrl }: ThumbnailCacheDependencies,
  store: ClosetStore,
  signal: AbortSignal,
): ThumbnailCache {
  const directory = getThumbnailDirectory(userId);

  async function load(): Promise<void> {
    store.setState({ thumbnailFileNames: new Set(await files.listFiles(directory)) });
  }

  async function update(): Promise<void> {
    const mediaPaths = listMediaPaths(store.getState().replica.items.list);
    await deleteUnusedFiles(new Set(mediaPaths.map(getThumbnailFileName)));

    const { thumbnailFileNames } = store.getState();
    const missingPaths = mediaPaths.filter(
      (path) => !thumbnailFileNames.has(getThumbnailFileName(path)),
    );
    for (const batch of chunk(missingPaths, MAX_CONCURRENT_DOWNLOADS)) {
      const { isOnline, snapshot } = store.getState();
      const signature = snapshot.mediaSignature;
      if (signal.aborted || !isOnline || signature === null) {
        return;
      }
      await Promise.allSettled(batch.map((path) => downloadThumbnail(path, signature)));
    }
  }

  async function deleteUnusedFiles(usedNames: Set<string>): Promise<void> {
    const names = [...store.getState().thumbnailFileNames];
    const unusedNames = names.filter((name) => !usedNames.has(name));
    if (unusedNames.length > 0) {
      store.setState({ thumbnailFileNames: new Set(names.filter((name) => usedNames.has(name))) });
      await Promise.allSettled(unusedNames.map((name) => files.deleteFile(`${directory}/${name}`)));
    }
  }

  async function downloadThumbnail(mediaPath: string, signature: string): Promise<void> {
    const fileName = getThumbnailFileName(mediaPath);
    const filePath = `${directory}/${fileName}`;
    const url = getMediaUrl(getSignedUrl(mediaPath, signature, 'thumbnail'));
    await files.downloadFile(url, filePath);
    if (signal.aborted) {
      // A sign-out may have cleared the directory during the download.
      await files.deleteFile(filePath);
      return;
    }
    store.setState(({ thumbnailFileNames }) => ({
      thumbnailFileNames: new Set(thumbnailFileNames).add(fileName),
    }));
  }

  return { load, update: serializeTask(update) };
}

/** Displayed images come first. The others let `use_cutout` be switched offline. */
function listMediaPaths(items: Item[]): string[] {
  const allPaths = items.flatMap((item) => [item.photo_path, item.cutout_path ?? item.photo_path]);
  return [...new Set([...items.map(getDisplayedPath), ...allPaths])];
}
