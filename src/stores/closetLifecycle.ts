import AsyncStorage from '@react-native-async-storage/async-storage';

import { getMediaUrl } from '../api/client';
import { client } from '../api/generated/client.gen';
import type { FileService } from '../services/types';
import { systemClock } from '../sync/clock';
import { deleteStoredCloset, startSyncEngine, type SyncEngine } from '../sync/syncEngine';

// Two engines must never write one user's rows at once, so each waits for its predecessor.
const enginesByUserId = new Map<string, Promise<SyncEngine>>();

export function openCloset(userId: string, files: FileService): Promise<SyncEngine> {
  const engine = closeCloset(userId).then(() =>
    startSyncEngine({
      userId,
      files,
      client,
      getMediaUrl,
      storage: AsyncStorage,
      clock: systemClock,
    }),
  );
  enginesByUserId.set(userId, engine);
  return engine;
}

/** Stops syncing and keeps the stored closet, with its unsent edits, for the next sign-in. */
export async function closeCloset(userId: string): Promise<void> {
  const engine = enginesByUserId.get(userId);
  // An engine that failed to start has nothing to stop; `openCloset` reported its error.
  await Promise.allSettled([engine?.then(({ stop }) => stop())]);
  if (enginesByUserId.get(userId) === engine) {
    enginesByUserId.delete(userId);
  }
}

/** Stops syncing and deletes the user's records, unsent edits and images from the device. */
export async function clearClosetData(userId: string, files: FileService): Promise<void> {
  await closeCloset(userId);
  await deleteStoredCloset({ userId, files, storage: AsyncStorage });
}
