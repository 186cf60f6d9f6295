import { attempt } from 'es-toolkit';

import type { ItemDraft } from '../domain/itemDraft';
import type { FileService } from '../services/types';
import type { KeyValueStorage } from '../sync/closetStorage';

function getStorageKey(userId: string): string {
  return `import/${userId}/drafts`;
}

function getPhotoDirectory(userId: string): string {
  return `imports/${userId}`;
}

/** Returns the path of a compressed photo, relative to the document directory. */
export function getImportPhotoPath(userId: string, photoId: string): string {
  return `${getPhotoDirectory(userId)}/${photoId}.jpg`;
}

export async function readDrafts(storage: KeyValueStorage, userId: string): Promise<ItemDraft[]> {
  const [row] = await storage.multiGet([getStorageKey(userId)]);
  // An unreadable row must not stop the app from starting.
  const [, drafts] = attempt<ItemDraft[], Error>(() => JSON.parse(row?.[1] ?? '[]'));
  return drafts ?? [];
}

export function writeDrafts(
  storage: KeyValueStorage,
  userId: string,
  drafts: readonly ItemDraft[],
): Promise<void> {
  return storage.multiSet([[getStorageKey(userId), JSON.stringify(drafts)]]);
}

export async function deleteStoredDrafts(
  storage: KeyValueStorage,
  userId: string,
  files: FileService,
): Promise<void> {
  await storage.multiRemove([getStorageKey(userId)]);
  await files.deleteDirectory(getPhotoDirectory(userId));
}
