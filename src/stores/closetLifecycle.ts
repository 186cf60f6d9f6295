import AsyncStorage from '@react-native-async-storage/async-storage';

import { getMediaUrl } from '../api/client';
import { client } from '../api/generated/client.gen';
import type { FileService } from '../services/types';
import { systemClock } from '../sync/clock';
import { deleteStoredCloset, startSyncEngine, type SyncEngine } from '../sync/syncEngine';
import { createInstanceRegistry } from './instanceRegistry';

const engines = createInstanceRegistry<SyncEngine>();

export function openCloset(userId: string, files: FileService): Promise<SyncEngine> {
  return engines.startInstance(userId, () =>
    startSyncEngine({
      userId,
      files,
      client,
      getMediaUrl,
      storage: AsyncStorage,
      clock: systemClock,
    }),
  );
}

/** Stops syncing and keeps the stored closet, with its unsent edits, for the next sign-in. */
export function closeCloset(userId: string): Promise<void> {
  return engines.stopInstance(userId);
}

/** Stops syncing and deletes the user's records, unsent edits and images from the device. */
export async function clearClosetData(userId: string, files: FileService): Promise<void> {
  await closeCloset(userId);
  await deleteStoredCloset({ userId, files, storage: AsyncStorage });
}
