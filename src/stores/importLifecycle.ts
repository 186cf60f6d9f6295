import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileService } from '../services/types';
import { type ImportQueue, type ImportQueueDependencies, startImportQueue } from './importQueue';
import { deleteStoredDrafts } from './importStorage';
import { createInstanceRegistry } from './instanceRegistry';

const queues = createInstanceRegistry<ImportQueue>();

export function openImportQueue(
  dependencies: Omit<ImportQueueDependencies, 'storage'>,
): Promise<ImportQueue> {
  return queues.startInstance(dependencies.userId, () =>
    startImportQueue({ ...dependencies, storage: AsyncStorage }),
  );
}

/** Stops the uploads and keeps the drafts for the next sign-in. */
export function closeImportQueue(userId: string): Promise<void> {
  return queues.stopInstance(userId);
}

/** Stops the uploads and deletes the user's drafts and their photos from the device. */
export async function clearImportData(userId: string, files: FileService): Promise<void> {
  await closeImportQueue(userId);
  await deleteStoredDrafts(AsyncStorage, userId, files);
}
